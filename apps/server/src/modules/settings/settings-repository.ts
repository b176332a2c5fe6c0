import type { BookingSettings } from '@house-hunting/domain/settings/settings-schemas';
import type { Database } from '../../database/database.ts';

export function getBookingSettings(database: Database): Promise<BookingSettings> {
  return database.selectFrom('settings').select(['bookingFeeKes', 'lockHours']).executeTakeFirstOrThrow();
}

export async function updateBookingSettings(database: Database, settings: Partial<BookingSettings>): Promise<void> {
  await database.updateTable('settings').set(settings).execute();
}
