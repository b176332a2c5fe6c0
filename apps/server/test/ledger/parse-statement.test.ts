import { describe, expect, it } from 'vitest';
import { parseStatement as parsePaybillStatement } from '../../src/modules/ledger/parse-statement.ts';
import { createStatementCsv } from './statement-factories.ts';

const ROWS = [{ paidIn: '1,500.00', account: 'BK7Q2M9X4T' }, { receipt: 'SBK7XY12AC' }];
const CSV_TEXT = createStatementCsv(ROWS);

function parseStatement(csvText) {
  return parsePaybillStatement(csvText, '174379');
}

function parseWithoutLineNumbers(csvText) {
  return parseStatement(csvText).map(({ lineNumber, ...row }) => row);
}

it('reads the cells of a row', () => {
  expect(parseStatement(CSV_TEXT)[0]).toMatchObject({
    lineNumber: 2,
    receiptCode: 'SBK7XY12AB',
    completionTimeText: '09-01-2027 09:41:00',
    amountKes: 1500,
    otherParty: '2547****001 - TEST PAYER',
    accountNumber: 'BK7Q2M9X4T',
  });
});

it.for([
  ['title rows', `Account Holder:,Test Homes\nShort Code:,174379,,\n\n${CSV_TEXT}`],
  ['quotes in a title row', `Account Holder: "Test Homes" Ltd\n${CSV_TEXT}`],
  ['a BOM', `\ufeff${CSV_TEXT}`],
  ['CRLF', CSV_TEXT.replaceAll('\n', '\r\n')],
  ['title rows and CRLF', `Test Homes\n\n${CSV_TEXT}`.replaceAll('\n', '\r\n')],
  ['semicolons', createStatementCsv(ROWS, { delimiter: ';' })],
  ['tabs', createStatementCsv(ROWS, { delimiter: '\t' })],
  ['every cell quoted', createStatementCsv(ROWS, { quoted: true, bom: true })],
  ['blank rows', CSV_TEXT.replaceAll('\n', '\n\n,,,,,,,,,,,,\n')],
  ['an uppercase header', CSV_TEXT.replace(/.*/, (header) => header.toUpperCase())],
  ['a second export', `${CSV_TEXT}\ufeffAccount Holder:,Test Homes\nShort Code:,174379\n${CSV_TEXT}`],
  ['repeated rows', createStatementCsv([...ROWS, ...ROWS])],
])('reads the same rows from a file with %s', ([, csvText]) => {
  expect(parseWithoutLineNumbers(csvText)).toEqual(parseWithoutLineNumbers(CSV_TEXT));
});

it.for(['1200.5', '1,200.50', '1 200,50', '1.200,50', 'KES 1,200.50'])('reads Paid In %s', (paidIn) => {
  expect(parseStatement(createStatementCsv([{ paidIn }]))[0].amountKes).toBe(1200.5);
});

it.for(['-200.00', '200', '(200.00)'])('reads Withdrawn %s as a negative amount', (withdrawn) => {
  expect(parseStatement(createStatementCsv([{ paidIn: '-', withdrawn }]))[0].amountKes).toBe(-200);
});

describe('refuses the file and names the line', () => {
  it.for([
    [{ paidIn: '1.200' }, 'Paid In must be an amount such as 1,200.00, not "1.200"'],
    [{ paidIn: '#VALUE!' }, 'Paid In must be an amount'],
    [{ paidIn: '', account: 'BK7Q2M9X4T' }, 'a completed row with an account number must have an amount'],
    [{ withdrawn: '-5.00' }, 'only one of Paid In and Withdrawn'],
    [{ receipt: 'Total' }, 'Receipt No. must be an M-Pesa code'],
    [{ status: '' }, 'Transaction Status must be a status'],
  ])('for the cell %j', ([row, cause]) => {
    expect(() => parseStatement(createStatementCsv([{}, row]))).toThrow(`Line 3: ${cause}`);
  });

  it('for a truncated row', () => {
    expect(() => parseStatement(CSV_TEXT.slice(0, -20))).toThrow('Line 3: Invalid Record Length');
  });

  it('for a missing column', () => {
    expect(() => parseStatement(`Title\n${CSV_TEXT.replace('Paid In', 'Notes')}`)).toThrow(
      'Line 2: the header must have one "Paid In" column',
    );
  });

  it('for a file without a header', () => {
    expect(() => parseStatement('%PDF-1.7')).toThrow('Line 1: no CSV header');
  });
});
