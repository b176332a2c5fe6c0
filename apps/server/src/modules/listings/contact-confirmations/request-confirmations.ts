import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { encodeMessage } from '@house-hunting/domain/i18n/validation-messages';
import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { ContactConfirmationRow } from '../../../database/contact-tables.ts';
import { runTransaction, type Dependencies, type TransactionContext } from '../../../dependencies.ts';
import { calculateHmac } from '../../../hashing.ts';
import { HttpError } from '../../../http/http-error.ts';
import { enqueueJob } from '../../../jobs/job-queue.ts';
import { tryConsumeDailyQuotas } from '../../rate-limits/daily-quota.ts';
import { findUserForUpdate } from '../../users/user-repository.ts';
import {
  deleteConfirmation,
  insertConfirmation,
  listConfirmations,
  listListerContacts,
  listListersWithUnaskedContacts,
  listUnaskedConfirmations,
  updateConfirmationStatus,
} from './confirmation-repository.ts';

const MAX_DAILY_REQUESTS_PER_LISTER = 20;
const MAX_DAILY_REQUESTS_PER_NUMBER = 3;

async function sendRequestWithinLimits(
  context: TransactionContext,
  { id, listerId, phoneHmac }: ContactConfirmationRow,
): Promise<void> {
  const isWithinLimits = await tryConsumeDailyQuotas(context, [
    { action: 'contact_request_by_lister', subject: listerId, maxCount: MAX_DAILY_REQUESTS_PER_LISTER },
    { action: 'contact_request_to_number', subject: phoneHmac, maxCount: MAX_DAILY_REQUESTS_PER_NUMBER },
  ]);
  if (!isWithinLimits) return;

  await updateConfirmationStatus(context.transaction, id, 'waiting', context.now);
  await enqueueJob(context, { name: 'send-sms', payload: { kind: 'contact_request', confirmationId: id } });
}

export async function requireNoDeclinedContact(
  { transaction, config }: TransactionContext,
  listerId: string,
  contacts: Contact[],
): Promise<void> {
  for (const [index, { name, phone }] of contacts.entries()) {
    const confirmations = await listConfirmations(transaction, listerId, [calculateHmac(config.authSecret, phone)]);
    if (!confirmations.some(({ status }) => status === 'declined')) continue;

    throw new HttpError('validation_failed', `Contact declined to be listed: contactIndex=${index}`, {
      fieldErrors: { [`contacts.${index}.phone`]: encodeMessage('contactDeclined', { name }) },
    });
  }
}

/** Asks each of `phones` that the lister has not named before. The transaction must hold the lister's row lock. */
export async function requestConfirmations(context: TransactionContext, lister: User, phones: string[]): Promise<void> {
  const { transaction, config, now } = context;
  const phoneHmacs = phones
    .filter((phone) => phone !== lister.phone)
    .map((phone) => calculateHmac(config.authSecret, phone));

  for (const phoneHmac of phoneHmacs.toSorted()) {
    const confirmation = await insertConfirmation(transaction, { listerId: lister.id, phoneHmac, updatedAt: now });
    if (confirmation) await sendRequestWithinLimits(context, confirmation);
  }
}

/** Sends the requests that a daily limit deferred, and drops those for numbers that are no longer listed. */
export async function sendDeferredContactRequests(dependencies: Dependencies): Promise<void> {
  for (const { listerId } of await listListersWithUnaskedContacts(dependencies.database)) {
    await runTransaction(dependencies, async (context) => {
      const { transaction, config } = context;
      const lister = await findUserForUpdate(transaction, listerId);
      if (!lister || lister.suspensionReason !== null) return;

      const contacts = await listListerContacts(transaction, listerId);
      const listedHmacs = new Set(contacts.map(({ phone }) => calculateHmac(config.authSecret, phone)));
      for (const confirmation of await listUnaskedConfirmations(transaction, listerId)) {
        if (listedHmacs.has(confirmation.phoneHmac)) await sendRequestWithinLimits(context, confirmation);
        else await deleteConfirmation(transaction, confirmation.id);
      }
    });
  }
}
