import { PHOTO_SIZES, uploadedPhotoSchema } from '@house-hunting/domain/photos/photo-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { binaryBodySchema, registerBinaryBodyParser } from '../../http/binary-body.ts';
import { createAddressLimit } from '../../http/request-limits.ts';
import { idParamsSchema } from '../../http/route-schemas.ts';
import type { Server } from '../../http/server.ts';
import { convertToJpeg } from './photo-encoder.ts';
import { getPhoto, uploadPhoto } from './photo-service.ts';
import { createUploadLimiter, MAX_UPLOAD_BYTES } from './upload-limiter.ts';

// A photo never changes, so a phone keeps it for 30 days. A shared cache keeps it for 30 minutes, which with the
// erasure job's interval stays within the hour that the privacy page promises.
const PHOTO_CACHE_CONTROL = 'public, max-age=2592000, s-maxage=1800, immutable';

export function registerPhotoRoutes(server: Server, dependencies: Dependencies): void {
  registerBinaryBodyParser(server);

  server.post(
    '/photos',
    {
      bodyLimit: MAX_UPLOAD_BYTES,
      config: { rateLimit: false },
      preParsing: createUploadLimiter(),
      schema: { operationId: 'uploadPhoto', body: binaryBodySchema, response: { 201: uploadedPhotoSchema } },
    },
    async (request, reply) => {
      const photo = await uploadPhoto(dependencies, request.user, request.body);
      return reply.code(201).send(photo);
    },
  );

  server.get(
    '/photos/:id',
    {
      config: { isPublic: true, workload: 'photo' },
      schema: {
        operationId: 'getPhoto',
        params: idParamsSchema,
        querystring: z.object({ size: z.enum(PHOTO_SIZES).default('medium') }),
        response: { 200: binaryBodySchema },
      },
    },
    async (request, reply) => {
      const bytes = await getPhoto(dependencies, request.params.id, request.query.size);
      return reply.type('image/webp').header('cache-control', PHOTO_CACHE_CONTROL).send(bytes);
    },
  );

  // Link previews do not all display WebP. The JPEG is never stored, so it is erased with its photo. Converting costs
  // more than reading a file, so this route is limited and shed as a page is.
  server.get(
    '/photos/:id/preview.jpg',
    {
      config: { isPublic: true },
      onRequest: createAddressLimit(server),
      schema: { operationId: 'getPreviewPhoto', params: idParamsSchema, response: { 200: binaryBodySchema } },
    },
    async (request, reply) => {
      const bytes = await convertToJpeg(await getPhoto(dependencies, request.params.id, 'medium'));
      return reply.type('image/jpeg').header('cache-control', PHOTO_CACHE_CONTROL).send(bytes);
    },
  );
}
