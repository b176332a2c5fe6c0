import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { AccountEndpoints } from '../../src/api/endpoints/account-endpoints';
import type { InMemoryServer } from './in-memory-server';

export function mockAccountEndpoints(server: InMemoryServer) {
  const { state, mockRequest, mockWrite, mockEmptyWrite } = server;
  return {
    getHealth: mockRequest(() => ({})),
    getAppSettings: mockRequest(() => ({
      bookingFeeKes: 200,
      lockHours: 48,
      mapTileUrl: 'https://tiles.example.com/{z}/{x}/{y}.png',
      supportEmail: 'support@example.com',
    })),
    getPageUrl: (path: string) => `https://api.example.com${path}`,
    getLegalPageUrl: (pageName: string) => `https://api.example.com/legal/${pageName}`,

    sendCode: mockEmptyWrite(),
    verifyCode: mockWrite(() => ({ token: 'new-token', user: state.user })),
    signOut: mockEmptyWrite(),
    getAccount: mockRequest(() => state.user),
    updateAccount: mockWrite((changes: Partial<User>) => {
      state.user = { ...state.user, ...changes };
      return state.user;
    }),
    exportUserData: mockRequest(() => ({ user: state.user })),
    requestDeletion: mockEmptyWrite(),
    listNotifications: mockRequest(() => ({ notifications: [], unreadCount: 0, nextCursor: null })),
    markNotificationsRead: mockEmptyWrite(),
  } satisfies AccountEndpoints;
}
