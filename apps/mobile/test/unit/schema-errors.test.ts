import { createKesSchema } from '@house-hunting/domain/money/kes';
import { changeLanguage } from 'i18next';
import { z } from 'zod';
import { getSchemaErrors } from '../../src/components/forms/schema-errors';

afterEach(() => changeLanguage('en'));

it.each([
  ['en', 'Rent must be between 1,000 and 9,000'],
  ['sw', 'Kodi: weka kati ya 1,000 na 9,000'],
])('translates a message with its parameters into %s', async (language, message) => {
  await changeLanguage(language);

  expect(getSchemaErrors(z.object({ rent: createKesSchema('rent', 1000, 9000) }), { rent: 5 })).toEqual({
    rent: message,
  });
});

it("replaces zod's default message", async () => {
  await changeLanguage('sw');

  expect(getSchemaErrors(z.object({ hasLift: z.boolean() }), {})).toEqual({ hasLift: 'Kagua ulichoweka hapa' });
});
