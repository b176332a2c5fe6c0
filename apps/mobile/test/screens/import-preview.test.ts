import { MAX_IMPORT_BYTES } from '@house-hunting/domain/imports/import-limits';
import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { createImportPreview, createNewRow, createUpdatedRow } from '../import-factories';
import { renderSignedInApp } from '../render-app';
import { enterText, openTab, pressButton, pressElement } from '../user-actions';

const UNMATCHED_COLUMN = { index: 0, header: 'Pesa', field: null, sampleValues: ['20000'] };

async function openImport() {
  await pressButton('Add listing');
  await pressButton(/^Import a spreadsheet/);
}

async function renderImport() {
  const app = await renderSignedInApp();
  await openTab('My Listings');
  await openImport();
  return app;
}

async function renderPreview(previewOverrides = {}) {
  const app = await renderImport();
  app.apiClient.previewImport.mockResolvedValue(createImportPreview(previewOverrides));
  await pressButton('Choose a file');
  return app;
}

it('shares the template as a CSV file', async () => {
  const { device } = await renderImport();

  await pressButton('Get our template');

  expect(device.shareFile).toHaveBeenCalledWith('homes.csv', 'Building,Unit type,Rent', 'csv');
});

it('refuses an oversized file without uploading it', async () => {
  const { apiClient, device } = await renderImport();
  device.pickFile.mockResolvedValue({ name: 'large.xlsx', byteCount: MAX_IMPORT_BYTES + 1 });

  await pressButton('Choose a file');

  expect(screen.getByText(/^This file is too large/)).toBeOnTheScreen();
  expect(apiClient.previewImport).not.toHaveBeenCalled();
});

it('stores no draft before Save', async () => {
  await renderPreview();

  await pressButton('Close');

  expect(screen.queryByText('1 imported draft')).toBeNull();
});

it('duplicates no draft when a sheet is imported twice', async () => {
  await renderPreview();
  await pressButton('Save 1 home');
  await pressButton('Close');
  await openImport();
  await pressButton('Choose a file');

  await pressButton('Save 1 home');
  await pressButton('Close');

  expect(screen.getByText('1 imported draft')).toBeOnTheScreen();
});

it('applies a remembered assignment to its header in the next sheet', async () => {
  const { apiClient } = await renderPreview({ columns: [UNMATCHED_COLUMN] });
  await pressButton(/Pesa/);
  await pressElement('checkbox', 'Rent');
  await pressButton('Continue');
  await pressButton('Close');
  await openImport();
  apiClient.previewImport.mockResolvedValue(createImportPreview({ columns: [{ ...UNMATCHED_COLUMN, index: 3 }] }));

  await pressButton('Choose a file');

  expect(apiClient.previewImport.mock.lastCall[1]).toEqual({ assignments: [{ columnIndex: 3, field: 'rent' }] });
  expect(screen.getByRole('button', { name: 'Save 1 home' })).toBeOnTheScreen();
});

it('previews a faulty row again with its correction', async () => {
  const faults = [{ code: 'unreadable_value', field: 'rent', value: 'call' }];
  const { apiClient } = await renderPreview({ rows: [{ ...createNewRow(14), status: 'faulty', faults }] });
  expect(screen.getByText('Row 14: Rent says “call”')).toBeOnTheScreen();
  apiClient.previewImport.mockResolvedValue(createImportPreview());
  await pressButton('Fix');
  await enterText('Rent', '20k');

  await fireEvent(screen.getByLabelText('Rent'), 'submitEditing');

  expect(apiClient.previewImport.mock.lastCall[1].corrections).toEqual([
    { rowNumber: 14, field: 'rent', value: '20k' },
  ]);
});

it('names the listings that the sheet lacks', async () => {
  await renderPreview({ missingListings: [{ id: 'missing', title: 'Old bedsitter' }] });

  await pressButton('See which');

  expect(screen.getByText('Old bedsitter')).toBeOnTheScreen();
});

it('repeats the updates whose response was lost', async () => {
  const row = createUpdatedRow(2);
  const { apiClient } = await renderPreview({ rows: [row] });
  apiClient.applyImportUpdates.mockRejectedValueOnce(new ApiError('timeout'));
  await pressButton('Save 1 home');

  await pressButton('Continue');

  expect(apiClient.applyImportUpdates.mock.calls).toEqual([[[row.update]], [[row.update]]]);
  expect(screen.getByText('1 home saved')).toBeOnTheScreen();
});

it('reports an update that the server refused', async () => {
  const { apiClient } = await renderPreview({ rows: [createUpdatedRow(2)] });
  apiClient.applyImportUpdates.mockResolvedValue({ results: [{ listingId: 'listing-2', outcome: 'units_reserved' }] });

  await pressButton('Save 1 home');

  expect(screen.getByText('Row 2: Flat 2')).toBeOnTheScreen();
  expect(screen.getByText('0 homes saved')).toBeOnTheScreen();
});
