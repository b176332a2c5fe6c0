import { updateAccountSchema, userSchema } from '@house-hunting/domain/accounts/account-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { updateAccount } from './account-service.ts';

export function registerAccountRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/account',
    { schema: { operationId: 'getAccount', response: { 200: userSchema } } },
    async (request) => request.user,
  );

  server.patch(
    '/account',
    { schema: { operationId: 'updateAccount', body: updateAccountSchema, response: { 200: userSchema } } },
    (request) => updateAccount(dependencies, request.user, request.body),
  );
}
