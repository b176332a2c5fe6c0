import { sql } from 'kysely';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import type { Server } from '../../http/server.ts';

export function registerHealthRoutes(server: Server, { database }: Dependencies): void {
  server.get(
    '/health',
    {
      config: { isPublic: true },
      schema: { operationId: 'getHealth', response: { 200: z.object({ status: z.string() }) } },
    },
    async () => {
      await sql`SELECT 1`.execute(database).catch(() => {
        throw new HttpError('database_unavailable', 'PostgreSQL did not answer');
      });
      return { status: 'ok' };
    },
  );
}
