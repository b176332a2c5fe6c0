import { runAdminCli } from '../src/admin/run-admin-cli.ts';
import { systemClock } from '../src/clock.ts';
import { runCommand } from '../src/run-command.ts';
import { getDevelopmentConfig } from './development-config.ts';
import { startSimulatedServices } from './simulated-services.ts';

await runCommand(async () => {
  const { config: serviceConfig, stopServices } = await startSimulatedServices(systemClock);
  await runAdminCli(process.argv.slice(2), () => ({ ...serviceConfig, ...getDevelopmentConfig() }));
  await stopServices();
});
