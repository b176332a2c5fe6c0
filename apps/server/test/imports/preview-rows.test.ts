import { describe, expect, it } from 'vitest';
import { previewLines } from './preview-lines.ts';

const HEADER = 'Building,Area,Type,Rent,Vacant';

describe('rows', () => {
  it('gives a new row its number, key and fields', async () => {
    const { rows } = await previewLines([`${HEADER},Deposit`, 'Acacia Court,Ruaka,2 bedroom,28k,2,2 months']);

    expect(rows).toEqual([
      {
        rowNumber: 2,
        status: 'new',
        importKey: 'building:acaciacourt:apartment:2',
        buildingIndex: 0,
        fields: { type: 'apartment', bedrooms: 2, rentKes: 28_000, vacantUnitCount: 2, depositKes: 56_000 },
      },
    ]);
  });

  it.each(['AC/007', 'ac 7', 'AC7'])('normalizes the reference %s', async (reference) => {
    const { rows } = await previewLines(['Ref,Type,Rent', `${reference},Bedsitter,9000`]);

    expect(rows[0].importKey).toBe('reference:ac-7');
  });

  it.each([
    ['Acacia,Ruaka,Bedsitter,call,1', { code: 'unreadable_value', field: 'rent', value: 'call' }],
    ['Acacia,Ruaka,Bedsitter,,1', { code: 'missing_value', field: 'rent' }],
    ['Acacia,Ruaka,Bedsitter,9,1', { code: 'invalid_value', field: 'rent', value: '9' }],
    ['Acacia,Ruaka,Bedsitter,9000,100', { code: 'invalid_value', field: 'vacantUnits' }],
    ['Acacia,Ruaka,Shop,9000,1', { code: 'unreadable_value', field: 'type', value: 'Shop' }],
    [',Ruaka,Bedsitter,9000,1', { code: 'missing_value', field: 'building' }],
  ])('gives the row %s the fault %j', async (line, expectedFault) => {
    const { rows } = await previewLines([HEADER, line]);

    expect(rows).toMatchObject([{ status: 'faulty', faults: [expectedFault] }]);
  });

  it("treats a blank vacant count as a fault beside other rows' counts", async () => {
    const { rows } = await previewLines([HEADER, 'Acacia,Ruaka,Studio,9000,', 'Acacia,Ruaka,1br,15000,1']);

    expect(rows[0].faults).toMatchObject([{ code: 'missing_value', field: 'vacantUnits' }]);
  });

  it('leaves out a description with a phone number, and warns', async () => {
    const { rows } = await previewLines([`${HEADER},Description`, 'Acacia,Ruaka,Studio,9000,1,Call 0712345678']);

    expect(rows[0].fields.description).toBeUndefined();
    expect(rows[0]).toMatchObject({ status: 'new', warnings: [{ code: 'invalid_value', field: 'description' }] });
  });

  it('needs no rent for a row without vacant units', async () => {
    expect((await previewLines([HEADER, 'Acacia,Ruaka,Studio,,0'])).rows[0].status).toBe('not_vacant');
  });

  it('skips totals and repeated headers', async () => {
    const lines = [HEADER, 'Acacia,Ruaka,Studio,9000,1', 'Total for Ruaka,,,9000,1', HEADER, ',,Jumla,9000,1'];

    expect((await previewLines(lines)).rows.map(({ rowNumber }) => rowNumber)).toEqual([2]);
  });

  it('reads a building whose name starts with Total', async () => {
    expect((await previewLines([HEADER, 'Total Heights,Ruaka,Studio,9000,1'])).rows[0].status).toBe('new');
  });

  it('uses a correction in place of the cell', async () => {
    const corrections = [{ rowNumber: 2, field: 'rent', value: '9,500' }];

    const { rows } = await previewLines([HEADER, 'Acacia,Ruaka,Studio,call,1'], { corrections });

    expect(rows[0]).toMatchObject({ status: 'new', fields: { rentKes: 9500 } });
  });
});

describe('two rows with one identity', () => {
  const lines = [HEADER, 'Acacia,Ruaka,Studio,9000,1', 'ACACIA,Ruaka,studio,9500,1'];

  it('are both faulty, and name each other', async () => {
    expect((await previewLines(lines)).rows).toMatchObject([
      { status: 'faulty', faults: [{ code: 'duplicate_row', otherRowNumber: 3 }] },
      { status: 'faulty', faults: [{ code: 'duplicate_row', otherRowNumber: 2 }] },
    ]);
  });

  it('leave one new row when the other is excluded', async () => {
    const { rows } = await previewLines(lines, { excludedRowNumbers: [2] });

    expect(rows).toMatchObject([{ rowNumber: 3, status: 'new' }]);
  });
});

describe('buildings', () => {
  it('shares the pin, contacts and arrival note of any of its rows', async () => {
    const { buildings } = await previewLines([
      `${HEADER},Pin,Caretaker,Directions`,
      'Acacia,Ruaka,Studio,9000,1,,Joseph 0700000101,',
      'acacia,,1br,15000,1,-1.2057 36.7812,,Blue gate',
    ]);

    expect(buildings).toEqual([
      {
        key: 'acacia:ruaka',
        name: 'Acacia',
        areaName: 'Ruaka',
        county: 'Kiambu',
        pin: { lat: -1.2057, lng: 36.7812 },
        arrivalNote: 'Blue gate',
        contacts: [{ name: 'Joseph', role: 'caretaker', phone: '+254700000101' }],
      },
    ]);
  });

  it.each([
    ['a merged cell', ['Acacia,Ruaka,Studio,9000,1', ',,1br,15000,1']],
    ['a ditto mark', ['Acacia,Ruaka,Studio,9000,1', '-do-,Ruaka,1br,15000,1']],
    ['a heading row', ['Acacia,Ruaka,,,', ',,Studio,9000,1', ',,1br,15000,1']],
  ])('continues a building through %s', async (_name, lines) => {
    const { rows } = await previewLines([HEADER, ...lines]);

    expect(rows.at(-1)).toMatchObject({ importKey: 'building:acacia:apartment:1', buildingIndex: 0 });
  });

  it('does not continue a building into a row with its own reference and area', async () => {
    const lines = [`Ref,${HEADER}`, 'A1,Acacia,Ruaka,Studio,9000,1', 'H1,,Ruaka,3br house,50000,1'];

    expect((await previewLines(lines)).buildings.map(({ name }) => name)).toEqual(['Acacia', null]);
  });

  it('separates buildings of one name in different areas', async () => {
    const { buildings } = await previewLines([HEADER, 'Acacia,Ruaka,Studio,9000,1', 'Acacia,Kasarani,1br,15000,1']);

    expect(buildings.map(({ areaName }) => areaName)).toEqual(['Ruaka', 'Kasarani']);
  });

  it.each(['Ruaka near Joyland', 'Kiambu / Ruaka', 'RUAKA'])('reads the area %s', async (areaText) => {
    const { buildings } = await previewLines([HEADER, `Acacia,${areaText},Studio,9000,1`]);

    expect(buildings[0]).toMatchObject({ areaName: 'Ruaka', county: 'Kiambu' });
  });

  it('takes a missing area from the pin', async () => {
    const { buildings } = await previewLines(['Building,Type,Rent,Lat,Lng', 'Acacia,Studio,9000,-1.2057,36.7812']);

    expect(buildings[0]).toMatchObject({ areaName: 'Ruaka', county: 'Kiambu' });
  });

  it('warns a row that gives its building another pin', async () => {
    const { rows } = await previewLines([
      `${HEADER},Pin`,
      'Acacia,Ruaka,Studio,9000,1,-1.2057 36.7812',
      'Acacia,Ruaka,1br,15000,1,-1.21 36.79',
    ]);

    expect(rows[1].warnings).toEqual([{ code: 'building_conflict', field: 'pin', otherRowNumber: 2 }]);
  });

  it.each([
    ['https://maps.app.goo.gl/AbC123', 'short_map_link'],
    ['36.7812 -1.2057', 'invalid_value'],
    ['behind the church', 'unreadable_value'],
  ])('leaves out the pin %s with the warning %s', async (pinText, code) => {
    const { buildings, rows } = await previewLines([`${HEADER},Pin`, `Acacia,Ruaka,Studio,9000,1,${pinText}`]);

    expect(buildings[0].pin).toBeUndefined();
    expect(rows[0]).toMatchObject({ status: 'new', warnings: [{ code, field: 'pin' }] });
  });
});
