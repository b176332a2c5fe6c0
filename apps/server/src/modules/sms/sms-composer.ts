import { DEFAULT_LANGUAGE, type Language } from '@house-hunting/domain/i18n/languages';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { SmsJob } from '../../jobs/job-queue.ts';
import { findUser, findUserByPhone } from '../users/user-repository.ts';

export interface Sms {
  phone: string;
  text: string;
}

/** Returns undefined when the message is no longer true, or the recipient's account was deleted. */
export type SmsComposer = (dependencies: Dependencies, job: SmsJob) => Promise<Sms | undefined>;

export function getJobId(job: SmsJob, name: 'userId' | 'listingId' | 'bookingId' | 'confirmationId'): string {
  const id = job[name];
  if (id === undefined) throw new Error(`SMS job has no ${name}: kind=${job.kind}`);
  return id;
}

/** A contact without an account gets the lister's language. */
export async function getContactLanguage(database: Database, phone: string, listerId: string): Promise<Language> {
  const user = (await findUserByPhone(database, phone)) ?? (await findUser(database, listerId));
  return user?.language ?? DEFAULT_LANGUAGE;
}
