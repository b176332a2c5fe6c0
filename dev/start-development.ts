import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import waitOn from 'wait-on';
import { getDevelopmentConfig, type DevelopmentConfig } from '../apps/server/dev/development-config.ts';
import { prepareDevelopmentDatabase } from '../apps/server/dev/development-database.ts';
import { isLoopbackUrl } from '../apps/server/src/config/loopback.ts';
import { CommandError, runCommand } from '../apps/server/src/run-command.ts';
import { checkPortIsFree } from './check-port.ts';
import { formatBanner } from './format-banner.ts';
import { terminateWithParent } from './terminate-with-parent.ts';

const KILL_TIMEOUT_MS = 5000;

function listCommands({ ports, publicUrl, expoUrl }: DevelopmentConfig): ConcurrentlyCommandInput[] {
  const env = { EXPO_PUBLIC_API_URL: publicUrl };
  const expoHost = isLoopbackUrl(expoUrl) ? 'localhost' : 'lan';
  return [
    { name: 'server', cwd: 'apps/server', command: 'node dev/main.ts' },
    { name: 'phone', cwd: 'apps/mobile', command: `expo start --go --host ${expoHost} --port ${ports.EXPO_PORT}`, env },
    { name: 'preview', cwd: 'dev/preview', command: `expo start --host localhost --port ${ports.PREVIEW_PORT}`, env },
  ];
}

/** When one command exits, or this process receives a signal, every command is stopped. */
async function runCommands(config: DevelopmentConfig): Promise<void> {
  const { result } = concurrently(listCommands(config), {
    killOthersOn: ['success', 'failure'],
    killTimeout: KILL_TIMEOUT_MS,
    prefixColors: ['green', 'blue', 'magenta'],
    padPrefix: true,
  });
  await result.catch(() => {
    throw new CommandError('The development processes have stopped.');
  });
}

async function printBannerWhenReady(config: DevelopmentConfig): Promise<void> {
  await waitOn({ resources: Object.values(config.ports).map((port) => `tcp:localhost:${port}`) });
  console.log(formatBanner(config));
}

await runCommand(async () => {
  // These checks precede the commands, so that their error is the only output.
  const config = getDevelopmentConfig();
  for (const [settingName, port] of Object.entries(config.ports)) await checkPortIsFree(settingName, port);
  await prepareDevelopmentDatabase();

  terminateWithParent();
  void printBannerWhenReady(config);
  await runCommands(config);
  // After an interrupted start, `waitOn` would otherwise keep this process alive.
  process.exit(0);
});
