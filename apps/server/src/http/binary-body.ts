import { z } from 'zod';
import type { Server } from './server.ts';

export const binaryBodySchema = z
  .custom<Buffer>(Buffer.isBuffer, 'Expected a binary body')
  .meta({ type: 'string', format: 'binary' });

/** Gives the routes of `scope` each request body as a `Buffer`, whatever its Content-Type. */
export function registerBinaryBodyParser(scope: Server): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
}
