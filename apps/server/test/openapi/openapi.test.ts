import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { generateOpenApi, OPENAPI_FILE_URL } from '../../dev/openapi/generate-openapi.ts';

const document = JSON.parse(await generateOpenApi());

it('keeps docs/openapi.json equal to the route schemas', async () => {
  const storedDocument = JSON.parse(await readFile(OPENAPI_FILE_URL, 'utf8'));

  expect(storedDocument, 'docs/openapi.json is stale. Run `npm run openapi`').toEqual(document);
});

it('requires the bearer token on an authenticated route', () => {
  expect(document.paths['/bookings'].post.security).toEqual([{ bearerToken: [] }]);
});

it('requires no token on a public route', () => {
  expect(document.paths['/auth/send-code'].post.security).toEqual([]);
});

it('declares the error body as the default response', () => {
  const { schema } = document.paths['/bookings'].post.responses.default.content['application/json'];

  expect(schema).toEqual({ $ref: '#/components/schemas/ErrorBody' });
  expect(document.components.schemas.ErrorBody.required).toEqual(['code', 'message']);
});
