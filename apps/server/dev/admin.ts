import { runAdminCli } from '../src/admin/run-admin-cli.ts';
import { systemClock } from '../src/clock.ts';
import { runCommand } from '../src/run-command.ts';
import { getDevelopmentConfig } from './development-config.ts';
import { prepareDevelopmentDatabase } from './development-database.ts';
import { startSimulatedServices } from './simulated-services.ts';

await runCommand(async () => {
  const args = process.argv.slice(2);
  const isUsageRequest = args.length === 0 || args.includes('--help');
  if (!isUsageRequest) await prepareDevelopmentDatabase();

  const { config: serviceConfig, stopServices } = await startSimulatedServices(systemClock);
  await runAdminCli(args, () => ({ ...serviceConfig, ...getDevelopmentConfig() }));
  await stopServices();
});
