import { setImmediate } from 'node:timers/promises';
import type { Commute, CommuteList, CommuteQuery } from '@house-hunting/domain/search/commute-schemas';
import { ROUTE_SOURCE } from './matatu-network.ts';
import { planCommute } from './plan-commute.ts';

/** Takes pins and not listing ids, so it reveals nothing about a listing and also serves a saved or booked copy. */
export async function listCommutes({ workplace, origins }: CommuteQuery): Promise<CommuteList> {
  const commutes: Commute[] = [];
  for (const origin of origins) {
    commutes.push(planCommute(origin, workplace));
    // A commute of two rides takes several milliseconds, and payments share the event loop.
    await setImmediate();
  }
  return { commutes, source: ROUTE_SOURCE };
}
