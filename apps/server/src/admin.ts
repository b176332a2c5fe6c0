import { runAdminCli } from './admin/run-admin-cli.ts';
import { readConfig } from './config/read-config.ts';
import { runCommand } from './run-command.ts';

await runCommand(() => runAdminCli(process.argv.slice(2), () => readConfig(process.env)));
