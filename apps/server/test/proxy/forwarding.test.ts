import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { get as getHttps } from 'node:https';
import { connect } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { findFreePort } from '../../dev/proxy-process.ts';
import { TLS_SETTINGS } from '../production/production-environment.ts';
import { startRecordingServer, startTestProxy } from './proxy-fixtures.ts';

const TLS = { certificatePath: TLS_SETTINGS.TLS_CERT_PATH, keyPath: TLS_SETTINGS.TLS_KEY_PATH };
const CALLBACK_PATH = '/payments/callback/token';

function closeFirstConnection(response, requestIndex) {
  if (requestIndex === 0) response.destroy();
  else response.end();
}

it('forwards a TLS request as HTTPS', async () => {
  const server = await startRecordingServer();
  const proxy = await startTestProxy([server], { tls: TLS });

  await once(getHttps(`${proxy.url}/listings`, { ca: readFileSync(TLS.certificatePath) }), 'response');

  expect(server.requests).toMatchObject([{ url: '/listings', headers: { 'x-forwarded-proto': 'https' } }]);
});

it("replaces a client's forwarding headers", async () => {
  const server = await startRecordingServer();
  const proxy = await startTestProxy([server]);

  await fetch(proxy.url, { headers: { 'x-forwarded-for': '127.0.0.9', 'x-forwarded-proto': 'https' } });

  expect(server.requests[0].headers).toMatchObject({ 'x-forwarded-for': '127.0.0.1', 'x-forwarded-proto': 'http' });
});

it('forwards a 15 MB upload', async () => {
  const server = await startRecordingServer();
  const proxy = await startTestProxy([server]);
  const body = Buffer.alloc(15 * 1024 * 1024, 'photo');

  await fetch(`${proxy.url}/photos`, { method: 'POST', body });

  expect(server.requests[0].body.equals(body)).toBe(true);
});

it("reuses a server's connections for clients that close theirs", async () => {
  const requestCount = 100;
  const server = await startRecordingServer();
  const proxy = await startTestProxy([server]);

  for (let index = 0; index < requestCount; index += 1) await fetch(proxy.url, { headers: { connection: 'close' } });

  expect(new Set(server.requests.map(({ remotePort }) => remotePort)).size).toBeLessThan(requestCount / 2);
});

it('sends a write to another server when one refuses the connection', async () => {
  const stoppedServer = { url: `http://127.0.0.1:${await findFreePort()}` };
  const server = await startRecordingServer();
  // Without `check`, the proxy does not know that the server has stopped.
  const editConfig = (config) => config.replace('default-server check', 'default-server');
  const proxy = await startTestProxy([stoppedServer, server], { editConfig });
  const sendWrite = () => fetch(`${proxy.url}/bookings`, { method: 'POST', body: '{}' });

  expect([await sendWrite(), await sendWrite()]).toMatchObject([{ status: 200 }, { status: 200 }]);
});

describe('when a server closes the connection without a response', () => {
  it('repeats a read', async () => {
    const proxy = await startTestProxy([await startRecordingServer(closeFirstConnection)]);

    expect((await fetch(`${proxy.url}/listings`)).status).toBe(200);
  });

  it('repeats a callback whose body arrives after its headers', async () => {
    const server = await startRecordingServer(closeFirstConnection);
    const proxy = await startTestProxy([server]);
    const headers = { 'content-length': 2, expect: '100-continue' };
    const callback = request(proxy.url + CALLBACK_PATH, { method: 'POST', headers });

    await once(callback, 'continue');
    await once(callback.end('{}'), 'response');

    expect(server.requests.map(({ body }) => String(body))).toEqual(['{}', '{}']);
  });

  it('does not repeat another write', async () => {
    const server = await startRecordingServer(closeFirstConnection);
    const proxy = await startTestProxy([server]);

    await fetch(`${proxy.url}/bookings`, { method: 'POST', body: '{}' }).catch(() => undefined);

    expect(server.requests).toHaveLength(1);
  });
});

describe('with one address at its connection limit', () => {
  const CONNECTION_LIMIT = 3;

  async function startFullProxy() {
    const editConfig = (config) => config.replace(/(?<=conn_cur gt )\d+/, CONNECTION_LIMIT);
    const proxy = await startTestProxy([await startRecordingServer()], { editConfig });
    for (let index = 0; index < CONNECTION_LIMIT; index += 1) {
      const socket = connect({ host: '127.0.0.1', port: new URL(proxy.url).port });
      onTestFinished(() => void socket.destroy());
      socket.write('GET / HTTP/1.1\r\nhost: localhost\r\n\r\n');
      await once(socket, 'data');
    }
    return proxy;
  }

  it('refuses that address', async () => {
    const proxy = await startFullProxy();

    await expect(once(request(proxy.url).end(), 'response')).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  it('serves another address', async () => {
    const proxy = await startFullProxy();

    const [response] = await once(request(proxy.url, { localAddress: '127.0.0.2' }).end(), 'response');

    expect(response.statusCode).toBe(200);
  });
});
