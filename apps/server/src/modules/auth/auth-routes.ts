import { sendCodeSchema, sessionSchema, verifyCodeSchema } from '@house-hunting/domain/accounts/account-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { getBearerToken } from '../../http/authentication.ts';
import { getRequestLanguage } from '../../http/request-language.ts';
import { noContentResponse } from '../../http/route-schemas.ts';
import type { Server } from '../../http/server.ts';
import { revokeSession } from './session-service.ts';
import { sendCode, verifyCode } from './sign-in-service.ts';

export function registerAuthRoutes(server: Server, dependencies: Dependencies): void {
  server.post(
    '/auth/send-code',
    {
      config: { isPublic: true },
      schema: { operationId: 'sendCode', body: sendCodeSchema, response: noContentResponse },
    },
    async (request, reply) => {
      await sendCode(dependencies, request.body.phone, request.ip, getRequestLanguage(request));
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      config: { isPublic: true },
      schema: { operationId: 'verifyCode', body: verifyCodeSchema, response: { 200: sessionSchema } },
    },
    (request) => verifyCode(dependencies, request.body, request.ip, getRequestLanguage(request)),
  );

  server.post(
    '/auth/sign-out',
    { schema: { operationId: 'signOut', response: noContentResponse } },
    async (request, reply) => {
      await revokeSession(dependencies, getBearerToken(request));
      return reply.code(204).send();
    },
  );
}
