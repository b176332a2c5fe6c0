import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { createHealthCheck } from './health-service.ts';

export function registerHealthRoutes(server: Server, dependencies: Dependencies): void {
  const checkHealth = createHealthCheck(dependencies);

  server.get(
    '/health',
    {
      // Never shed, because a load balancer would remove the busy processes and overload the others.
      config: { isPublic: true, workload: 'unlimited' },
      schema: { operationId: 'getHealth', response: { 200: z.object({ status: z.string() }) } },
    },
    async () => {
      await checkHealth();
      return { status: 'ok' };
    },
  );
}
