import { expect } from 'vitest';
import { READ_LIMITS } from '../../src/http/load-shedding.ts';
import { createUser } from './factories.ts';
import { holdGeneralConnections } from './hold-connections.ts';

export const READ_CAPACITY = READ_LIMITS.concurrency + READ_LIMITS.queueLength;

function sendReads(server, user, count) {
  return Array.from({ length: count }, () => server.sendRequest(user, 'GET', '/account'));
}

export function countReceivedReads(server) {
  return server.logLines.filter((line) => line.includes('"route":"/account"')).length;
}

/** Exhausts the general pool and keeps `readCount` reads waiting, until the result is disposed. */
export async function overloadServer(server, readCount = READ_CAPACITY) {
  const user = await createUser(server);
  const connections = await holdGeneralConnections(server);
  const responses = Promise.all(sendReads(server, user, readCount));
  await expect.poll(() => countReceivedReads(server)).toBe(readCount);
  return {
    user,
    responses,
    async [Symbol.asyncDispose]() {
      await connections[Symbol.asyncDispose]();
      await responses;
    },
  };
}
