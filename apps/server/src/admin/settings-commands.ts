import { translateMessage } from '@house-hunting/domain/i18n/validation-messages';
import { createKesSchema } from '@house-hunting/domain/money/kes';
import type { Dependencies } from '../dependencies.ts';
import { updateBookingSettings } from '../modules/settings/settings-repository.ts';
import { CommandError } from '../run-command.ts';

const MAX_STK_PUSH_KES = 250_000;
const MAX_LOCK_HOURS = 720;

const bookingFeeSchema = createKesSchema('bookingFee', 1, MAX_STK_PUSH_KES);

export async function runSetBookingFee({ database }: Dependencies, feeText: string): Promise<string> {
  const { data: bookingFeeKes, error } = bookingFeeSchema.safeParse(feeText);
  if (error) throw new CommandError(`${translateMessage(error.issues[0]?.message ?? '', 'en')}, not "${feeText}".`);

  await updateBookingSettings(database, { bookingFeeKes });
  return `New bookings cost KES ${bookingFeeKes}.`;
}

export async function runSetLockHours({ database }: Dependencies, hoursText: string): Promise<string> {
  const lockHours = Number(hoursText);
  if (!/^\d+$/.test(hoursText) || lockHours < 1 || lockHours > MAX_LOCK_HOURS)
    throw new CommandError(`HOURS must be an integer between 1 and ${MAX_LOCK_HOURS}, not "${hoursText}".`);

  await updateBookingSettings(database, { lockHours });
  return `New bookings lock their listing for ${lockHours} h.`;
}
