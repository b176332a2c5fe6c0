import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Language } from '@house-hunting/domain/i18n/languages';
import type { ImportOptions } from '@house-hunting/domain/imports/import-option-schemas';
import type { ImportPreview } from '@house-hunting/domain/imports/import-preview-schemas';
import { secondsInHour } from 'date-fns/constants';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { createSerialQueue } from '../../http/serial-queue.ts';
import { consumeRateLimit, type RateLimit } from '../rate-limits/rate-limit-service.ts';
import { requireNotSuspended } from '../users/authorization.ts';
import { readWorksheet } from './files/read-worksheet.ts';
import { listImportedListings } from './import-repository.ts';
import { previewRows } from './preview-rows.ts';
import { listMissingFields, matchColumns } from './rows/match-columns.ts';
import { listSheetRecords } from './rows/sheet-records.ts';

interface PreviewRequest {
  bytes: Buffer;
  options: ImportOptions;
  language: Language;
}

// Each assignment and correction is another preview.
const PREVIEWS_PER_ACCOUNT: RateLimit = {
  action: 'import_preview',
  errorCode: 'request_rate_limited',
  windows: [{ maxCount: 120, windowSeconds: secondsInHour }],
};
const MAX_QUEUED_PREVIEW_COUNT = 8;
// One at a time, so that previews take at most one core from payments.
const runInPreviewQueue = createSerialQueue('preview', MAX_QUEUED_PREVIEW_COUNT);

async function createPreview(
  { database, clock, config }: Dependencies,
  user: User,
  { bytes, options, language }: PreviewRequest,
): Promise<ImportPreview> {
  const { rows, ...worksheet } = await readWorksheet(bytes, options.worksheetIndex);
  const { columns, dataRows } = matchColumns(rows, options.assignments);
  const missingFields = listMissingFields(columns);
  const layout = { ...worksheet, columns, missingFields };
  if (missingFields.length > 0) return { ...layout, buildings: [], rows: [], missingListings: [] };

  const content = await previewRows({
    records: listSheetRecords(dataRows, columns, options.corrections),
    excludedRowNumbers: new Set(options.excludedRowNumbers),
    listings: await listImportedListings(database, user.id, clock.now()),
    language,
    publicUrl: config.publicUrl,
  });
  return { ...layout, ...content };
}

/** Stores nothing of the file. */
export async function previewImport(
  dependencies: Dependencies,
  user: User,
  request: PreviewRequest,
): Promise<ImportPreview> {
  requireNotSuspended(user);
  await runTransaction(dependencies, (context) => consumeRateLimit(context, PREVIEWS_PER_ACCOUNT, user.id));
  return runInPreviewQueue(() => createPreview(dependencies, user, request));
}
