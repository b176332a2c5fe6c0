import { legalTitles } from '@house-hunting/domain/i18n/en/legal-titles';
import { describe, expect } from 'vitest';
import { updateBookingSettings } from '../../src/modules/settings/settings-repository.ts';
import { getPage } from '../support/page-requests.ts';
import { it } from '../support/server-test.ts';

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

    expect((await getPage(server, '/legal/terms')).html).toMatch(/KES\s350 reserves .* for 72 hours/);
    expect((await getPage(server, '/legal/refunds')).html).toContain('72 hours of paying');
  });
});
