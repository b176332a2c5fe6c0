import { subHours } from 'date-fns/subHours';
import type { Dependencies } from '../../src/dependencies.ts';
import { DEMO_LISTINGS } from './demo-listings.ts';

/** Restores each demo listing's confirmation age, so that Browse does not empty after 14 days. A newer one is kept. */
export async function refreshDemoVacancies({ database, clock }: Dependencies): Promise<void> {
  for (const { id, confirmedHoursAgo } of DEMO_LISTINGS) {
    const vacancyConfirmedAt = subHours(clock.now(), confirmedHoursAgo);
    await database
      .updateTable('listings')
      .set({ vacancyConfirmedAt })
      .where('id', '=', id)
      .where('vacancyConfirmedAt', '<', vacancyConfirmedAt)
      .execute();
  }
}
