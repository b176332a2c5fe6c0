import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { ERROR_STATUSES } from '@house-hunting/domain/errors/error-codes';
import Fastify, { type FastifyContextConfig } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { listRoutes } from './list-routes.ts';

export const OPENAPI_FILE_URL = new URL('../../../../docs/openapi.json', import.meta.url);

const ERROR_BODY_SCHEMA = {
  $id: 'ErrorBody',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: {
      oneOf: Object.entries(ERROR_STATUSES).map(([code, status]) => ({ const: code, description: `HTTP ${status}` })),
    },
    message: { type: 'string', description: 'Technical. A client maps `code` to its own text.' },
    fieldErrors: {
      type: 'object',
      additionalProperties: { type: 'string' },
      description: 'Messages for the user, keyed by dotted field path.',
    },
    retryAfterSeconds: { type: 'integer' },
  },
};

/** The operations whose request or response is not JSON, by `operationId`. */
const MEDIA_TYPES: Record<string, { consumes?: string[]; produces?: string[] }> = {
  uploadPhoto: { consumes: ['image/*'] },
  previewImport: { consumes: ['application/octet-stream'] },
  getPhoto: { produces: ['image/webp'] },
  getLegalPage: { produces: ['text/html'] },
  getSharePage: { produces: ['text/html'] },
};

/** An empty requirement makes the token optional. */
function listSecurityOptions(config: FastifyContextConfig = {}): Record<string, string[]>[] {
  if (config.isPublic) return [];
  return config.allowsGuests ? [{ bearerToken: [] }, {}] : [{ bearerToken: [] }];
}

const transformRoute: SwaggerTransform = (document) => {
  const { schema, url } = jsonSchemaTransform(document);
  const errorResponse = { description: 'Error', content: { 'application/json': { schema: { $ref: 'ErrorBody#' } } } };
  return {
    url,
    schema: {
      ...schema,
      ...MEDIA_TYPES[document.schema.operationId ?? ''],
      security: listSecurityOptions(document.route.config),
      response: { ...(schema.response as object), default: errorResponse },
    },
  };
};

/** Returns the text of `docs/openapi.json`. */
export async function generateOpenApi(): Promise<string> {
  const server = Fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rental House Hunting API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: (schema) => String(schema.$id) },
    transform: transformRoute,
  });
  server.addSchema(ERROR_BODY_SCHEMA);
  for (const route of await listRoutes()) server.route(route);
  await server.ready();
  return `${JSON.stringify(server.swagger(), null, 2)}\n`;
}
