import { notificationPageSchema } from '@house-hunting/domain/notifications/notification-schemas';
import { pageQuerySchema } from '@house-hunting/domain/paging/page-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { noContentResponse } from '../../http/route-schemas.ts';
import type { Server } from '../../http/server.ts';
import { listNotifications, markNotificationsRead } from './notification-service.ts';

export function registerNotificationRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/notifications',
    {
      schema: {
        operationId: 'listNotifications',
        querystring: pageQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    (request) => listNotifications(dependencies, request.user, request.query),
  );

  server.post(
    '/notifications/mark-read',
    {
      schema: {
        operationId: 'markNotificationsRead',
        body: z.object({ lastId: z.int() }),
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await markNotificationsRead(dependencies, request.user, request.body.lastId);
      return reply.code(204).send();
    },
  );
}
