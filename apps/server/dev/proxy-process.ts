import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import waitOn from 'wait-on';
import { CommandError } from '../src/run-command.ts';

const CONFIG_URL = new URL('../../../deploy/haproxy.cfg', import.meta.url);
const START_TIMEOUT_MS = 30_000;
const START_POLL_INTERVAL_MS = 20;

interface ProxyOptions {
  port: number;
  serverUrls: string[];
  /** Without it, the proxy serves plain HTTP. */
  tls?: { certificatePath: string; keyPath: string };
  editConfig?(config: string): string;
}

interface ProxyProcess extends AsyncDisposable {
  url: string;
  processId: number;
}

export async function findFreePort(): Promise<number> {
  await using server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

/** The production configuration, on loopback and as the current user. */
async function createConfig({ port, serverUrls, tls }: ProxyOptions, directory: string): Promise<string> {
  const serverLines = serverUrls.map((url, index) => `  server server${index + 1} ${new URL(url).host}`);
  const config = (await readFile(CONFIG_URL, 'utf8'))
    .replaceAll(/^ {2}(user|group) .*\n/gm, '')
    .replace(/bind \S+ v6only/, `bind 127.0.0.1:${port}`)
    .replace(/^ {2}server .*/m, serverLines.join('\n'));
  if (!tls) return config.replace(/ ssl crt .*/, '');

  const pemPath = join(directory, 'certificate.pem');
  await writeFile(pemPath, [await readFile(tls.certificatePath), await readFile(tls.keyPath)]);
  return config.replace(/(?<= ssl crt )\S+/, pemPath);
}

/** Runs HAProxy with `deploy/haproxy.cfg` until the result is disposed. */
export async function startProxy(options: ProxyOptions): Promise<ProxyProcess> {
  const directory = await mkdtemp(join(tmpdir(), 'house-hunting-proxy-'));
  const configPath = join(directory, 'haproxy.cfg');
  const config = await createConfig(options, directory);
  await writeFile(configPath, options.editConfig?.(config) ?? config);

  const child = spawn('haproxy', ['-f', configPath], { stdio: ['ignore', 'ignore', 'inherit'] });
  await once(child, 'spawn').catch((error: Error) => {
    throw new CommandError(`HAProxy 2.6 or later must be on PATH (${error.message}).`);
  });
  const exit = once(child, 'exit');
  // HAProxy would outlive an uncaught error.
  const killChild = (): boolean => child.kill();
  process.once('exit', killChild);
  const address = `127.0.0.1:${options.port}`;
  await waitOn({ resources: [`tcp:${address}`], interval: START_POLL_INTERVAL_MS, timeout: START_TIMEOUT_MS });

  return {
    url: `${options.tls ? 'https' : 'http'}://${address}`,
    processId: Number(child.pid),
    async [Symbol.asyncDispose]() {
      process.off('exit', killChild);
      killChild();
      await exit;
      await rm(directory, { recursive: true });
    },
  };
}
