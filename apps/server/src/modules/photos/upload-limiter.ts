import type { FastifyRequest } from 'fastify';
import { HttpError } from '../../http/http-error.ts';
import { waitForCompletion } from '../../http/request-completion.ts';
import { createServerBusyError } from '../../http/server-busy-error.ts';

interface UploadLimits {
  maxUploadsPerAccount: number;
  maxBufferedBytes: number;
  /** Large uploads cannot use the whole budget, so a few of them cannot block the usual ones. */
  maxBufferedBytesForLargeUpload: number;
}

const BYTES_PER_MIB = 1024 * 1024;
export const MAX_UPLOAD_BYTES = 15 * BYTES_PER_MIB;

const PHOTO_UPLOAD_LIMITS: UploadLimits = {
  maxUploadsPerAccount: 4,
  maxBufferedBytes: 200 * BYTES_PER_MIB,
  maxBufferedBytesForLargeUpload: 150 * BYTES_PER_MIB,
};

const ACCOUNT_RETRY_AFTER_SECONDS = 5;
// The app's uploads are about 300 kB.
const MAX_SMALL_UPLOAD_BYTES = BYTES_PER_MIB;

/** A chunked body has no declared length, so it counts as the largest allowed. */
function getDeclaredByteCount({ headers, routeOptions: { bodyLimit } }: FastifyRequest): number {
  return Math.min(Number(headers['content-length'] ?? bodyLimit), bodyLimit);
}

/** Returns a `preParsing` hook, which refuses an upload before its body is read if too many are in progress. */
export function createUploadLimiter(limits = PHOTO_UPLOAD_LIMITS): (request: FastifyRequest) => Promise<void> {
  const { maxUploadsPerAccount, maxBufferedBytes, maxBufferedBytesForLargeUpload } = limits;
  const uploads = new Set<{ userId: string; byteCount: number }>();

  return async (request) => {
    const upload = { userId: request.user.id, byteCount: getDeclaredByteCount(request) };
    if ([...uploads].filter(({ userId }) => userId === upload.userId).length >= maxUploadsPerAccount) {
      throw new HttpError('request_rate_limited', `Limit of ${maxUploadsPerAccount} concurrent uploads exceeded`, {
        retryAfterSeconds: ACCOUNT_RETRY_AFTER_SECONDS,
      });
    }

    const totalBytes = [...uploads].reduce((sum, { byteCount }) => sum + byteCount, upload.byteCount);
    const maxBytes = upload.byteCount > MAX_SMALL_UPLOAD_BYTES ? maxBufferedBytesForLargeUpload : maxBufferedBytes;
    if (totalBytes > maxBytes) throw createServerBusyError(`Uploads in progress exceed the limit of ${maxBytes} bytes`);

    uploads.add(upload);
    void waitForCompletion(request).then(() => uploads.delete(upload));
  };
}
