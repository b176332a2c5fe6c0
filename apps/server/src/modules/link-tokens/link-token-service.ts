import { randomBytes } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import type { LinkTokenRow } from '../../database/tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { calculateHmac, hashToken } from '../../hashing.ts';

type NewLink = Omit<LinkTokenRow, 'tokenHash' | 'phoneHmac'> & { phone: string };

const TOKEN_BYTE_COUNT = 16;
// Until then the page can say that the link expired, in the recipient's language.
const EXPIRED_TOKEN_RETENTION_DAYS = 7;

/** Call this while composing the SMS. Only the hash is stored, so the URL must not pass through a job's payload. */
export async function createLinkUrl({ database, config }: Dependencies, { phone, ...link }: NewLink): Promise<string> {
  // Hexadecimal, because SMS apps can drop a trailing `-` or `_` of base64url from the link.
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  await database
    .insertInto('linkTokens')
    .values({ ...link, tokenHash: hashToken(token), phoneHmac: calculateHmac(config.authSecret, phone) })
    .execute();
  return `${config.publicUrl}/r/${token}`;
}

/** Also returns an expired link. */
export function findLink({ database }: Dependencies, token: string): Promise<LinkTokenRow | undefined> {
  return database.selectFrom('linkTokens').selectAll().where('tokenHash', '=', hashToken(token)).executeTakeFirst();
}

/** Returns the one of `phones` to which `link` was sent. */
export function findLinkPhone(authSecret: string, link: LinkTokenRow, phones: string[]): string | undefined {
  return phones.find((phone) => calculateHmac(authSecret, phone) === link.phoneHmac);
}

export async function deleteExpiredLinkTokens({ database, clock }: Dependencies): Promise<void> {
  const cutoff = subDays(clock.now(), EXPIRED_TOKEN_RETENTION_DAYS);
  await database.deleteFrom('linkTokens').where('expiresAt', '<', cutoff).execute();
}
