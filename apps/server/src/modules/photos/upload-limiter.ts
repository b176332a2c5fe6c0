import type { FastifyRequest } from 'fastify';
import { HttpError } from '../../http/http-error.ts';
import { waitForCompletion } from '../../http/request-completion.ts';
import { createServerBusyError } from '../../http/server-busy-error.ts';

const BYTES_PER_MIB = 1024 * 1024;
export const MAX_UPLOAD_BYTES = 15 * BYTES_PER_MIB;

const MAX_UPLOADS_PER_ACCOUNT = 4;
const ACCOUNT_RETRY_AFTER_SECONDS = 5;
const MAX_BUFFERED_BYTES = 200 * BYTES_PER_MIB;
// The app's uploads are about 300 kB. Large ones cannot use the whole budget, so a few of them cannot block the app.
const MAX_SMALL_UPLOAD_BYTES = BYTES_PER_MIB;
const MAX_BUFFERED_BYTES_FOR_LARGE_UPLOAD = 150 * BYTES_PER_MIB;

/** A chunked body has no declared length, so it counts as the largest allowed. */
function getDeclaredByteCount({ headers }: FastifyRequest): number {
  return Math.min(Number(headers['content-length'] ?? MAX_UPLOAD_BYTES), MAX_UPLOAD_BYTES);
}

/** Returns a `preParsing` hook, which refuses an upload before its body is read if too many are in progress. */
export function createUploadLimiter(): (request: FastifyRequest) => Promise<void> {
  const uploads = new Set<{ userId: string; byteCount: number }>();

  return async (request) => {
    const upload = { userId: request.user.id, byteCount: getDeclaredByteCount(request) };
    if ([...uploads].filter(({ userId }) => userId === upload.userId).length >= MAX_UPLOADS_PER_ACCOUNT) {
      throw new HttpError('request_rate_limited', `Limit of ${MAX_UPLOADS_PER_ACCOUNT} concurrent uploads exceeded`, {
        retryAfterSeconds: ACCOUNT_RETRY_AFTER_SECONDS,
      });
    }

    const totalBytes = [...uploads].reduce((sum, { byteCount }) => sum + byteCount, upload.byteCount);
    const maxBytes =
      upload.byteCount > MAX_SMALL_UPLOAD_BYTES ? MAX_BUFFERED_BYTES_FOR_LARGE_UPLOAD : MAX_BUFFERED_BYTES;
    if (totalBytes > maxBytes) throw createServerBusyError(`Uploads in progress exceed the limit of ${maxBytes} bytes`);

    uploads.add(upload);
    void waitForCompletion(request).then(() => uploads.delete(upload));
  };
}
