import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { exportUserData, userDataSchema } from './data-export-service.ts';
import { requestDeletion } from './deletion-service.ts';
import { limitExport } from './export-limits.ts';

export function registerPrivacyRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/account/data',
    { schema: { operationId: 'exportUserData', response: { 200: userDataSchema } } },
    ({ user }) => limitExport(dependencies, user.id, () => exportUserData(dependencies, user)),
  );

  server.post(
    '/account/deletion-request',
    { schema: { operationId: 'requestDeletion', response: { 202: z.undefined() } } },
    async (request, reply) => {
      await requestDeletion(dependencies, request.user);
      return reply.code(202).send();
    },
  );
}
