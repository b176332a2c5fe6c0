import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { findFreePort, startProxy } from '../../dev/proxy-process.ts';

/** Starts the proxy in front of `servers`, until the test ends. */
export async function startTestProxy(servers, options = {}) {
  const proxy = await startProxy({ port: await findFreePort(), serverUrls: servers.map(({ url }) => url), ...options });
  onTestFinished(() => proxy[Symbol.asyncDispose]());
  return proxy;
}

/** A stand-in for the server, which records each request and then calls `respond(response, requestIndex)`. */
export async function startRecordingServer(respond = (response) => response.end()) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { url, headers, socket } = request;
    requests.push({ url, headers, remotePort: socket.remotePort, body: await buffer(request) });
    respond(response, requests.length - 1);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
