import type { Dependencies } from '../../../dependencies.ts';
import { hashToken } from '../../../hashing.ts';
import { HttpError } from '../../../http/http-error.ts';
import { findBookingByCallbackTokenHash } from './payment-repository.ts';

/** Runs before the body is read, so that a forged callback costs one index lookup. */
export async function requireKnownCallbackToken({ database }: Dependencies, callbackToken: string): Promise<void> {
  const booking = await findBookingByCallbackTokenHash(database, hashToken(callbackToken));
  if (!booking) throw new HttpError('not_found', 'Callback token matches no booking');
}
