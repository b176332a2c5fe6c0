import { mkdir } from 'node:fs/promises';
import cors from '@fastify/cors';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { systemClock } from '../src/clock.ts';
import { createDependencies } from '../src/create-dependencies.ts';
import { createServer } from '../src/create-server.ts';
import { startJobWorkers } from '../src/jobs/job-workers.ts';
import { createLogger } from '../src/logger.ts';
import { registerPaymentUrls } from '../src/modules/bookings/payments/payment-registration-service.ts';
import { runCommand } from '../src/run-command.ts';
import { refreshDemoVacancies } from './demo-data/refresh-demo-vacancies.ts';
import { seedDemoData } from './demo-data/seed-demo-data.ts';
import { seedIfEmpty } from './demo-data/seed-if-empty.ts';
import { getDevelopmentConfig } from './development-config.ts';
import { prepareDevelopmentDatabase } from './development-database.ts';
import { startSimulatedServices } from './simulated-services.ts';
import { createSimulatorPageServer } from './simulator-page/create-simulator-page-server.ts';
import { startSimulatedPayer } from './simulator-page/simulated-payer.ts';

const ORGANIZATION_PHONE = '+254700000100';

await runCommand(async () => {
  const config = getDevelopmentConfig();
  await prepareDevelopmentDatabase();
  await mkdir(config.photoDirectory, { recursive: true });

  const { daraja, inbox, config: serviceConfig } = await startSimulatedServices(systemClock);
  const dependencies = await createDependencies({ ...config, ...serviceConfig }, systemClock, createLogger('warn'));
  await seedIfEmpty(dependencies.database, () => {
    console.log('Seeding the empty database with demo data…');
    return seedDemoData(dependencies, daraja);
  });
  await refreshDemoVacancies(dependencies);
  // The simulator forgets its registrations when it stops.
  await registerPaymentUrls(dependencies, ORGANIZATION_PHONE);

  inbox.onMessage = ({ phone, text }) => console.log(`SMS to ${formatPhone(phone)}: ${text}`);
  const payer = startSimulatedPayer(daraja, dependencies.backgroundTasks);
  await createSimulatorPageServer({ daraja, inbox, payer }).listen({
    host: 'localhost',
    port: config.ports.SIMULATOR_PORT,
  });

  const server = createServer(dependencies);
  server.register(cors, { methods: server.supportedMethods, exposedHeaders: ['x-server-time'] });
  await startJobWorkers(dependencies);
  await server.listen({ host: config.host, port: config.port });
});
