import { appSettingsSchema } from '@house-hunting/domain/settings/settings-schemas';
import { expect } from '@playwright/test';
import { callApi, createApprovedListing, createUser } from '../../../apps/server/test/support/factories.ts';
import { PHONE, sendCode } from '../../../apps/server/test/support/sign-in-requests.ts';

export const ACCOUNT_CASES = {
  async getHealth(_server, callMethod) {
    expect(await callMethod(null)).toEqual({ status: 'ok' });
  },

  async getAppSettings(server, callMethod) {
    const settings = await callMethod(await createUser(server));
    expect(appSettingsSchema.parse(settings)).toMatchObject({ bookingFeeKes: 200 });
  },

  async getLegalPageUrl(_server, callMethod) {
    const response = await fetch(callMethod(null, 'privacy'));
    expect(await response.text()).toContain('Privacy notice');
  },

  async getPageUrl(_server, callMethod) {
    const response = await fetch(callMethod(null, '/legal/terms'));
    expect(await response.text()).toContain('Terms of use');
  },

  async sendCode(server, callMethod) {
    await callMethod(null, PHONE);
    expect(server.inbox.getSignInCode(PHONE)).toMatch(/^\d{6}$/);
  },

  async verifyCode(server, callMethod) {
    await sendCode(server);
    const session = await callMethod(null, { phone: PHONE, code: server.inbox.getSignInCode(PHONE) });
    expect(session).toMatchObject({ token: expect.any(String), user: { phone: PHONE } });
  },

  async signOut(server, callMethod) {
    const user = await createUser(server);
    await callMethod(null, user.token);
    expect(await server.sendRequest(user, 'GET', '/account')).toMatchObject({ status: 401 });
  },

  async getAccount(server, callMethod) {
    const user = await createUser(server);
    expect(await callMethod(user)).toMatchObject({ id: user.id, role: 'user' });
  },

  async updateAccount(server, callMethod) {
    const user = await callMethod(await createUser(server), { displayName: 'Wanjiku', language: 'sw' });
    expect(user).toMatchObject({ displayName: 'Wanjiku', language: 'sw' });
  },

  async exportUserData(server, callMethod) {
    const user = await createUser(server);
    expect(JSON.stringify(await callMethod(user))).toContain(user.phone);
  },

  async requestDeletion(server, callMethod) {
    const user = await createUser(server);
    await callMethod(user);
    const requests = await server.database.selectFrom('deletionRequests').select('userId').execute();
    expect(requests).toEqual([{ userId: user.id }]);
  },

  async listNotifications(server, callMethod) {
    const { owner } = await createApprovedListing(server);
    expect(await callMethod(owner)).toMatchObject({ notifications: [{ type: 'listing_approved' }], unreadCount: 1 });
  },

  async markNotificationsRead(server, callMethod) {
    const { owner } = await createApprovedListing(server);
    const { notifications } = await callApi(server, owner, 'GET', '/notifications');
    await callMethod(owner, notifications[0].id);
    expect(await callApi(server, owner, 'GET', '/notifications')).toMatchObject({ unreadCount: 0 });
  },
};
