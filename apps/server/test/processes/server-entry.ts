// A server process like src/main.ts, except that its parent supplies the configuration and sets the clock.
import { createDependencies } from '../../src/create-dependencies.ts';
import { createServer } from '../../src/create-server.ts';
import { startJobWorkers } from '../../src/jobs/job-workers.ts';
import { createLogger } from '../../src/logger.ts';
import { createTestClock } from '../support/test-clock.ts';

const { config, startTime } = JSON.parse(process.argv[2]);
const clock = createTestClock(startTime);

process.on('disconnect', () => process.exit());
process.on('message', ({ time }) => {
  clock.setTime(time);
  process.send({ time });
});

const dependencies = await createDependencies(config, clock, createLogger('silent'));
await startJobWorkers(dependencies);
process.send({ url: await createServer(dependencies).listen({ host: '127.0.0.1', port: 0 }) });
