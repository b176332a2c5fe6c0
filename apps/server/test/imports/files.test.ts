import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@house-hunting/domain/imports/import-limits';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { parseFile } from '../../src/modules/imports/files/parse-file.ts';
import { callApi, createPhotoBytes, createUser } from '../support/factories.ts';
import { insertRateLimitEvents } from '../support/insert-rate-limit-events.ts';
import { it } from '../support/server-test.ts';
import { previewFile, sendPreviewRequest } from './import-requests.ts';

const HEADER = ['Building', 'Type', 'Rent'];
const CSV = 'Building,Type,Rent\nKing’s Café,Bedsitter,"7,500"\n';

async function getErrorCode(server, file) {
  return (await sendPreviewRequest(server, await createUser(server), file)).body.code;
}

async function createWorkbook(worksheetXml) {
  const entries = unzipSync(await writeExcelFile([HEADER]).toBuffer());
  return zipSync({ ...entries, 'xl/worksheets/sheet1.xml': strToU8(worksheetXml) }, { level: 1 });
}

describe('a CSV file', () => {
  it.for([
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${CSV}`)],
    ['Windows-1252', Buffer.from(CSV.replace('’', '\x92'), 'latin1')],
    ['UTF-16 with tabs', Buffer.from('\ufeffBuilding\tType\tRent\r\nKing’s Café\tBedsitter\t7,500\r\n', 'utf16le')],
    ['semicolons below a title', Buffer.from('Homes, January\n\nBuilding;Type;Rent\nKing’s Café;Bedsitter;7,500\n')],
  ])('is read as %s', async ([, bytes]) => {
    const [{ rows }] = await parseFile(bytes);

    expect(rows).toContainEqual(['King’s Café', 'Bedsitter', '7,500']);
  });

  it('is refused when an unclosed quote spans later rows', async () => {
    await expect(parseFile(Buffer.from(`${CSV}"Acacia,Studio,9000\nBaraka,Studio,9000\n`))).rejects.toThrow('Quoted');
  });
});

describe('a workbook', () => {
  const worksheets = [
    { sheet: 'Notes', data: [['Call Joseph']] },
    { sheet: 'January', data: [[], ['Vacancies'], [], HEADER, ['Acacia', 'Studio', 9000.000000000002]] },
    { sheet: 'February', data: [HEADER, ['Acacia', 'Studio', 9500]] },
  ];

  it('is read from its first worksheet with known headers, with its row numbers', async ({ server }) => {
    const preview = await previewFile(server, await createUser(server), await writeExcelFile(worksheets).toBuffer());

    expect(preview).toMatchObject({
      worksheetNames: ['Notes', 'January', 'February'],
      worksheetIndex: 1,
      rows: [{ rowNumber: 5, fields: { rentKes: 9000 } }],
    });
  });

  it('is read from the requested worksheet', async ({ server }) => {
    const file = await writeExcelFile(worksheets).toBuffer();

    const { rows } = await previewFile(server, await createUser(server), file, { worksheetIndex: 2 });

    expect(rows).toMatchObject([{ fields: { rentKes: 9500 } }]);
  });

  it('is refused when it expands beyond the limit', async ({ server }) => {
    expect(await getErrorCode(server, await createWorkbook(' '.repeat(21_000_000)))).toBe('sheet_too_large');
  });

  it("is refused when a distant cell exhausts the reader's heap", async ({ server }) => {
    const row = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    const file = await createWorkbook(`<worksheet><sheetData>${row}</sheetData></worksheet>`);

    expect(await getErrorCode(server, file)).toBe('sheet_too_large');
  });
});

it('refuses a file above the byte limit', async ({ server }) => {
  expect(await getErrorCode(server, Buffer.alloc(MAX_IMPORT_BYTES + 1))).toBe('sheet_too_large');
});

it('refuses one row more than the limit', async ({ server }) => {
  const file = CSV + 'Acacia,Studio,9000\n'.repeat(MAX_IMPORT_ROW_COUNT);

  expect(await getErrorCode(server, file)).toBe('sheet_too_many_rows');
});

it('refuses a photo', async ({ server }) => {
  expect(await getErrorCode(server, await createPhotoBytes())).toBe('sheet_unreadable');
});

it('refuses text without columns', async ({ server }) => {
  expect(await getErrorCode(server, 'Bedsitter to let\n')).toBe('sheet_unreadable');
});

it('reads the rows once the missing columns are assigned', async ({ server }) => {
  const assignments = [{ columnIndex: 2, field: 'rent' }];

  const preview = await previewFile(server, await createUser(server), CSV.replace('Rent', 'Pesa'), { assignments });

  expect(preview).toMatchObject({ missingFields: [], rows: [{ status: 'new', fields: { rentKes: 7500 } }] });
});

it('refuses the 121st preview of an hour', async ({ server }) => {
  const user = await createUser(server);
  await insertRateLimitEvents(server, 120, { action: 'import_preview', subject: user.id });

  expect((await sendPreviewRequest(server, user, CSV)).body.code).toBe('request_rate_limited');
});

it.for(['en', 'sw'])('reads every column and example of the %s template', async (language, { server }) => {
  const user = await createUser(server);
  const { csv } = await callApi(server, user, 'GET', '/imports/template', undefined, { 'accept-language': language });

  const { columns, buildings, rows } = await previewFile(server, user, csv);

  expect(columns.filter(({ field }) => field === null)).toEqual([]);
  expect(buildings).toMatchObject([{ pin: { lat: -1.2057, lng: 36.7812 }, contacts: [{ phone: '+254700000101' }] }]);
  expect(rows.flatMap(({ warnings = [] }) => warnings)).toEqual([]);
  expect(rows).toMatchObject([
    {
      status: 'new',
      fields: { bedrooms: 2, depositKes: 28_000, amenities: ['borehole', 'parking', 'electricity_token'] },
    },
    { status: 'new', fields: { type: 'bedsitter', vacantUnitCount: 5 } },
  ]);
});
