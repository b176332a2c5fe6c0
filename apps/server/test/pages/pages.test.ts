import { legalTitles } from '@house-hunting/domain/i18n/en/legal-titles';
import { describe, expect } from 'vitest';
import { updateBookingSettings } from '../../src/modules/settings/settings-repository.ts';
import { callApi, createApprovedListing, editListing } from '../support/factories.ts';
import { markListingLet } from '../support/listing-requests.ts';
import { it } from '../support/server-test.ts';

async function getHtml(server, url) {
  return String(await callApi(server, null, 'GET', url));
}

describe('legal pages', () => {
  it.for(Object.entries(legalTitles))(
    'serves %s as HTML with the support address',
    async ([name, title], { server }) => {
      const { headers, body } = await server.sendRequest(null, 'GET', `/legal/${name}`);

      expect(headers['content-type']).toBe('text/html; charset=utf-8');
      expect(String(body)).toContain(`<h1>${title}</h1>`);
      expect(String(body)).toContain('href="mailto:support@example.com"');
    },
  );

  it('states the current fee and lock duration', async ({ server }) => {
    await updateBookingSettings(server.database, { bookingFeeKes: 350, lockHours: 72 });

    expect(await getHtml(server, '/legal/terms')).toMatch(/KES\s350 reserves .* for 72 hours/);
    expect(await getHtml(server, '/legal/refunds')).toContain('72 hours of paying');
  });
});

describe('share page', () => {
  it('gives a link preview the cover, title, rent and area', async ({ server }) => {
    const { id, title, photoUrls } = await createApprovedListing(server);

    const html = await getHtml(server, `/homes/${id}`);

    expect(html).toContain(`property="og:title" content="${title}"`);
    expect(html).toContain('property="og:description" content="KES\u00a024,000 / month · Ruaka"');
    expect(html).toContain(`property="og:image" content="${photoUrls[0]}/preview.jpg"`);
  });

  it('links to the listing in the app', async ({ server }) => {
    const { id } = await createApprovedListing(server);

    expect(await getHtml(server, `/homes/${id}`)).toContain(`href="househunting://homes/${id}"`);
  });

  it('contains no contact, coordinates or arrival note', async ({ server }) => {
    const { id } = await createApprovedListing(server);

    expect(await getHtml(server, `/homes/${id}`)).not.toMatch(/Joseph|700000101|-1\.20|36\.78|Acacia/);
  });

  it("escapes the lister's text", async ({ server }) => {
    const { id } = await createApprovedListing(server, { title: '"><script>1</script>', areaName: '"><script>2' });

    const html = await getHtml(server, `/homes/${id}`);

    expect(html).toContain('<h1>&quot;&gt;&lt;script&gt;1&lt;/script&gt;</h1>');
    expect(html).not.toContain('<script>');
  });

  it.for([
    ['let', markListingLet],
    ['returned to review', (server, listing) => editListing(server, listing, { rentKes: 9000 })],
  ])('returns a 404 page after the listing is %s', async ([, changeListing], { server }) => {
    const listing = await createApprovedListing(server);
    await changeListing(server, listing);

    const { status, body } = await server.sendRequest(null, 'GET', `/homes/${listing.id}`);

    expect(status).toBe(404);
    expect(String(body)).toContain('This home is no longer listed');
  });
});
