import { requestDeletion } from './factories.ts';

import { eraseDeletedAccounts } from '../../src/modules/privacy/erasure-service.ts';

/** Requests the account's deletion, then runs the erasure job. */
export async function eraseAccount(server, user) {
  await requestDeletion(server, user);
  await eraseDeletedAccounts(server.dependencies);
}

export async function runErasureAfter(server, duration) {
  server.clock.advanceTime(duration);
  await eraseDeletedAccounts(server.dependencies);
}
