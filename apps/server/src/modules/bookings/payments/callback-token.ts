import type { Dependencies } from '../../../dependencies.ts';
import { hashToken } from '../../../hashing.ts';
import { HttpError } from '../../../http/http-error.ts';
import { findBookingByCallbackTokenHash } from './payment-repository.ts';

/**
 * Runs before the body is read, so that a forged callback costs one index lookup. If the lookup fails, the callback
 * passes: its handler checks the token again, and retries until the database is available.
 */
export async function requireKnownCallbackToken({ database }: Dependencies, callbackToken: string): Promise<void> {
  const isUnknown = await findBookingByCallbackTokenHash(database, hashToken(callbackToken)).then(
    (booking) => booking === undefined,
    () => false,
  );
  if (isUnknown) throw new HttpError('not_found', 'Callback token matches no booking');
}
