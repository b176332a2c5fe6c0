import type { FastifyRequest } from 'fastify';
import { HttpError } from './http-error.ts';

const MAX_VALUE_COUNT = 1000;

/** Validation takes milliseconds for every hundred invalid values, and a body of 64 kB can hold 32,000. */
export async function limitBodyValues({ body }: FastifyRequest): Promise<void> {
  if (Buffer.isBuffer(body)) return;

  // The loop also visits the values that it appends.
  const values = [body];
  for (const value of values) {
    const children = typeof value === 'object' && value !== null ? Object.values(value) : [];
    if (values.length + children.length > MAX_VALUE_COUNT) {
      throw new HttpError('body_too_large', `Request body exceeds the limit of ${MAX_VALUE_COUNT} JSON values`);
    }
    values.push(...children);
  }
}
