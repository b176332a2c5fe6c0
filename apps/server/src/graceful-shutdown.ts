import closeWithGrace from 'close-with-grace';
import { closeDependencies } from './create-dependencies.ts';
import type { Dependencies } from './dependencies.ts';
import type { Server } from './http/server.ts';

// Longer than a Daraja request, so that the response to an STK push in flight is recorded.
const SHUTDOWN_TIMEOUT_MS = 30_000;
const SIGNALS_FORWARDED_BY_NPM = ['SIGINT', 'SIGTERM'] as const;

/** On a signal or an uncaught error, completes the requests and jobs in flight and then exits. */
export function registerGracefulShutdown(server: Server, dependencies: Dependencies): void {
  const { logger } = dependencies;
  let isShuttingDown = false;

  // `close` ends only the connections that are idle at that time, and waits for the others' keep-alive timeout.
  server.addHook('onSend', async (_request, reply) => {
    if (isShuttingDown) reply.header('connection', 'close');
  });

  const options = { delay: SHUTDOWN_TIMEOUT_MS, logger, skip: [...SIGNALS_FORWARDED_BY_NPM] };
  const shutdown = closeWithGrace(options, async ({ err }) => {
    isShuttingDown = true;
    logger[err ? 'fatal' : 'info']({ err }, 'Shutting down');
    await server.close();
    await closeDependencies(dependencies);
  });

  // Under npm, a signal to the process group arrives twice, and closeWithGrace would exit at once on the second.
  for (const signal of SIGNALS_FORWARDED_BY_NPM) {
    process.on(signal, () => {
      if (!isShuttingDown) shutdown.close();
    });
  }
}
