import { addDays } from 'date-fns/addDays';
import type { Dependencies } from '../../dependencies.ts';
import type { SmsJob } from '../../jobs/job-queue.ts';
import { createLinkUrl } from '../link-tokens/link-token-service.ts';
import {
  findConfirmation,
  updateConfirmationStatus,
} from '../listings/contact-confirmations/confirmation-repository.ts';
import { listConfirmationContacts } from '../listings/contact-confirmations/contact-answers.ts';
import { findUser } from '../users/user-repository.ts';
import { getContactLanguage, getJobId, type Sms } from './sms-composer.ts';
import { formatContactRequestSms } from './sms-texts.ts';

const LINK_LIFETIME_DAYS = 30;

export async function composeContactRequestSms(dependencies: Dependencies, job: SmsJob): Promise<Sms | undefined> {
  const { database, config, clock } = dependencies;
  const confirmation = await findConfirmation(database, getJobId(job, 'confirmationId'));
  if (confirmation?.status !== 'waiting') return undefined;

  const { id, listerId } = confirmation;
  const lister = await findUser(database, listerId);
  const [contact] = await listConfirmationContacts(database, config.authSecret, confirmation);
  if (!lister || !contact) {
    // The number is asked if it is listed again.
    await updateConfirmationStatus(database, id, 'not_asked', clock.now());
    return undefined;
  }

  const { phone } = contact;
  const language = await getContactLanguage(database, phone, listerId);
  const expiresAt = addDays(clock.now(), LINK_LIFETIME_DAYS);
  const link = { subjectId: id, listerId, phone, language, expiresAt };
  const url = await createLinkUrl(dependencies, { purpose: 'contact', ...link });
  return { phone, text: formatContactRequestSms(lister.displayName, url, language) };
}
