import { createHmac, hash } from 'node:crypto';

/** For a guessable value, such as a phone number or a code, whose plain hash could be reversed by enumeration. */
export function calculateHmac(authSecret: string, value: string): string {
  return createHmac('sha256', authSecret).update(value).digest('base64url');
}

export function hashToken(randomToken: string): string {
  return hash('sha256', randomToken, 'base64url');
}
