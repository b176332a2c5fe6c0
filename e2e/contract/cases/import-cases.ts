import { expect } from '@playwright/test';
import { createImportedListing, previewFile } from '../../../apps/server/test/imports/import-requests.ts';
import { createUser } from '../../../apps/server/test/support/factories.ts';

export const IMPORT_CASES = {
  async getImportTemplate(server, callMethod) {
    expect(await callMethod(await createUser(server))).toMatchObject({ csv: expect.stringContaining('Rent') });
  },

  async previewImport(server, callMethod) {
    const { buffer } = new TextEncoder().encode('Building,Unit type,Figure\nAcacia Court,Bedsitter,9000');
    const options = { assignments: [{ columnIndex: 2, field: 'rent' }] };
    expect(await callMethod(await createUser(server), buffer, options)).toMatchObject({
      rows: [{ status: 'new', fields: { rentKes: 9000 } }],
    });
  },

  async applyImportUpdates(server, callMethod) {
    const { owner } = await createImportedListing(server);
    const { rows } = await previewFile(server, owner, 'Reference,Bedrooms,Rent\nA1,1,25000');
    expect(await callMethod(owner, [rows[0].update])).toMatchObject({
      results: [{ outcome: 'applied', isInReview: true }],
    });
  },
};
