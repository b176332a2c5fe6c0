import { LEGAL_PAGE_NAMES } from '@house-hunting/domain/settings/settings-schemas';
import { expect } from 'vitest';
import { createApprovedListing } from '../support/factories.ts';
import { getPage } from '../support/page-requests.ts';
import { it } from '../support/server-test.ts';

function getPageInLanguage(server, url, acceptLanguage) {
  return getPage(server, url, { 'accept-language': acceptLanguage });
}

it.for([
  ['/legal/terms', 'sw-KE', 'sw'],
  ['/legal/terms', 'fr', 'en'],
  ['/legal/terms?lang=sw', 'en', 'sw'],
  ['/legal/terms?lang=en', 'sw', 'en'],
  ['/legal/terms?lang=fr', 'sw', 'sw'],
])('serves %s with Accept-Language %s in %s', async ([url, acceptLanguage, language], { server }) => {
  expect((await getPageInLanguage(server, url, acceptLanguage)).html).toContain(`<html lang="${language}">`);
});

it('names the language and its negotiation in the headers', async ({ server }) => {
  const { headers } = await getPageInLanguage(server, '/legal/terms', 'sw');

  expect(headers).toMatchObject({ 'content-language': 'sw', vary: expect.stringMatching(/accept-language/i) });
});

it('links to the other language', async ({ server }) => {
  expect((await getPageInLanguage(server, '/legal/terms', 'sw')).html).toMatch(/<a href="\?lang=en"[^>]*>English</);
});

it.for(LEGAL_PAGE_NAMES)('says on the Kiswahili %s page that the English prevails', async (name, { server }) => {
  expect((await getPageInLanguage(server, `/legal/${name}`, 'sw')).html).toContain('Kiingereza ndiyo yatafuatwa');
});

it('states the fee and lock duration in Kiswahili', async ({ server }) => {
  expect((await getPageInLanguage(server, '/legal/terms', 'sw')).html).toMatch(/KES\s200 inakuhifadhia .* masaa 48/);
});

it('serves the share page in Kiswahili', async ({ server }) => {
  const { id } = await createApprovedListing(server);

  expect((await getPageInLanguage(server, `/homes/${id}`, 'sw')).html).toContain('KES\u00a024,000 kwa mwezi · Ruaka');
});
