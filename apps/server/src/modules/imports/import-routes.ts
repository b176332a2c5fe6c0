import { MAX_IMPORT_BYTES } from '@house-hunting/domain/imports/import-limits';
import { importPreviewQuerySchema } from '@house-hunting/domain/imports/import-option-schemas';
import { importPreviewSchema, importTemplateSchema } from '@house-hunting/domain/imports/import-preview-schemas';
import { importUpdateResultsSchema, importUpdatesSchema } from '@house-hunting/domain/imports/import-update-schemas';
import type { FastifyError } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { binaryBodySchema, registerBinaryBodyParser } from '../../http/binary-body.ts';
import { HttpError } from '../../http/http-error.ts';
import { getRequestLanguage } from '../../http/request-language.ts';
import type { Server } from '../../http/server.ts';
import { createUploadLimiter } from '../photos/upload-limiter.ts';
import { createImportTemplate } from './import-template.ts';
import { previewImport } from './preview-service.ts';
import { applyImportUpdates } from './update-service.ts';

const UPLOAD_LIMITS = {
  maxUploadsPerAccount: 2,
  maxBufferedBytes: 8 * MAX_IMPORT_BYTES,
  maxBufferedBytesForLargeUpload: 6 * MAX_IMPORT_BYTES,
};

function rethrowAsSheetError(error: FastifyError): never {
  if (error.code !== 'FST_ERR_CTP_BODY_TOO_LARGE') throw error;
  throw new HttpError('sheet_too_large', `File exceeds the limit of ${MAX_IMPORT_BYTES} bytes`);
}

function registerPreviewRoute(server: Server, dependencies: Dependencies): void {
  registerBinaryBodyParser(server);

  server.post(
    '/imports/preview',
    {
      bodyLimit: MAX_IMPORT_BYTES,
      preParsing: createUploadLimiter(UPLOAD_LIMITS),
      errorHandler: rethrowAsSheetError,
      schema: {
        operationId: 'previewImport',
        querystring: importPreviewQuerySchema,
        body: binaryBodySchema,
        response: { 200: importPreviewSchema },
      },
    },
    (request) =>
      previewImport(dependencies, request.user, {
        bytes: request.body,
        options: request.query.options ?? {},
        language: getRequestLanguage(request),
      }),
  );
}

export function registerImportRoutes(server: Server, dependencies: Dependencies): void {
  server.register(async (scope: Server) => registerPreviewRoute(scope, dependencies));

  server.post(
    '/imports/updates',
    {
      schema: {
        operationId: 'applyImportUpdates',
        body: importUpdatesSchema,
        response: { 200: importUpdateResultsSchema },
      },
    },
    (request) => applyImportUpdates(dependencies, request.user, request.body.updates),
  );

  server.get(
    '/imports/template',
    { schema: { operationId: 'getImportTemplate', response: { 200: importTemplateSchema } } },
    async (request) => createImportTemplate(getRequestLanguage(request)),
  );
}
