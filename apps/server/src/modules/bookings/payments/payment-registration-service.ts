import { randomBytes } from 'node:crypto';
import type { Dependencies } from '../../../dependencies.ts';
import { hashToken } from '../../../hashing.ts';
import { HttpError } from '../../../http/http-error.ts';
import {
  findOrInsertPaymentRegistration,
  findPaymentRegistration,
  updatePaymentRegistration,
} from './payment-registration-repository.ts';

const URL_SECRET_BYTE_COUNT = 16;

/**
 * Registers for C2B confirmations and Pull Transactions, and can be repeated after a failure. `hasNewUrls` is false
 * when Daraja kept the URLs of an earlier registration.
 */
export async function registerPaymentUrls(
  { database, darajaClient, config, clock }: Dependencies,
  organizationPhone: string,
): Promise<{ hasNewUrls: boolean }> {
  const { shortcode } = config.daraja;
  // The secret is stored first, because Daraja can register the URL even if its response is lost.
  const newSecret = randomBytes(URL_SECRET_BYTE_COUNT).toString('hex');
  const { urlSecret } = await findOrInsertPaymentRegistration(database, shortcode, newSecret);

  const confirmationUrl = `${config.publicUrl}/payments/confirmation/${urlSecret}`;
  const validationUrl = `${config.publicUrl}/payments/validation/${urlSecret}`;
  const hasNewUrls = await darajaClient.registerC2bUrls(confirmationUrl, validationUrl);
  // Pull Transactions requires a URL and documents no request to it. The validation URL acknowledges any body.
  await darajaClient.registerPullTransactions(organizationPhone, validationUrl);

  await updatePaymentRegistration(database, shortcode, { registeredAt: clock.now() });
  return { hasNewUrls };
}

/** Daraja does not sign its requests. Hashes are compared, so that the time taken reveals nothing of the secret. */
export async function requireUrlSecret({ database, config }: Dependencies, urlSecret: string): Promise<void> {
  const registration = await findPaymentRegistration(database, config.daraja.shortcode);
  if (!registration || hashToken(registration.urlSecret) !== hashToken(urlSecret))
    throw new HttpError('not_found', 'URL secret matches no registration');
}
