import { randomUUID } from 'node:crypto';
import { copyBuildingDetails } from '../../src/features/listing-form/import/building-details';
import { listDraftGaps } from '../../src/features/listing-form/import/draft-gaps';
import { planImport } from '../../src/features/listing-form/import/import-plan';
import {
  changeDraftValues,
  createBuilding,
  createImportedDrafts,
  createImportPreview,
  createNewRow,
  createUpdatedRow,
  PIN,
} from '../import-factories';

const PHOTOS = [{ id: randomUUID(), photoKey: 'photo.jpg' }];
const OTHER_PIN = { lat: -1.21, lng: 36.79 };

function createDraft(changes = {}, previewOverrides = {}) {
  return changeDraftValues(createImportedDrafts(previewOverrides)[0], changes);
}

function planSecondImport(draft, previewOverrides = {}) {
  return planImport(createImportPreview(previewOverrides), [draft], randomUUID);
}

it('fills a new draft from its row and building', () => {
  expect(createDraft().values).toMatchObject({
    title: '2-bedroom apartment in Ruaka',
    rentKes: '20,000',
    depositKes: '',
    contacts: [{ name: 'Joseph Mwangi', phone: '700 000 101' }],
    hasContactConsent: false,
  });
});

describe('a second import', () => {
  it('leaves the draft of an equal row unchanged, including its edits', () => {
    const draft = createDraft({ rentKes: '21,000' });

    expect(planSecondImport(draft).rows).toMatchObject([{ status: 'unchanged', draft }]);
  });

  it('updates the rent, and keeps the id, photos and pin', () => {
    const draft = createDraft({ photos: PHOTOS, ...PIN });

    const { rows } = planSecondImport(draft, { rows: [createNewRow(2, { rentKes: 25_000 })] });

    expect(rows).toMatchObject([{ status: 'updated', draft: { listingId: draft.listingId } }]);
    expect(rows[0].draft.values).toEqual({ ...draft.values, rentKes: '25,000' });
  });

  it('keeps a pin that the lister set when the sheet gains one', () => {
    const { rows } = planSecondImport(createDraft(PIN), { buildings: [createBuilding({ pin: OTHER_PIN })] });

    expect(rows[0].draft.values).toMatchObject(PIN);
  });

  it('replaces a pin that came from the sheet', () => {
    const draft = createDraft({}, { buildings: [createBuilding({ pin: PIN })] });

    const { rows } = planSecondImport(draft, { buildings: [createBuilding({ pin: OTHER_PIN })] });

    expect(rows[0].draft.values).toMatchObject(OTHER_PIN);
  });

  it('resets the consent when the contacts change', () => {
    const contacts = [{ name: 'Grace', role: 'caretaker', phone: '+254700000102' }];

    const { rows } = planSecondImport(createDraft({ hasContactConsent: true }), {
      buildings: [createBuilding({ contacts })],
    });

    expect(rows[0].draft.values).toMatchObject({ contacts: [{ name: 'Grace' }], hasContactConsent: false });
  });

  it("gives a new row the pin of its building's draft", () => {
    expect(planSecondImport(createDraft(PIN), { rows: [createNewRow(3)] }).rows[0].draft.values).toMatchObject(PIN);
  });

  it('blocks the submission of a draft whose row has no vacant unit', () => {
    const row = { ...createNewRow(2, { vacantUnitCount: 0 }), status: 'not_vacant' };

    const { rows } = planSecondImport(createDraft({ photos: PHOTOS, ...PIN }), { rows: [row] });

    expect(listDraftGaps(rows[0].draft.values)).toMatchObject([{ kind: 'vacancy' }]);
  });

  it('reports a draft that no row names', () => {
    const draft = createDraft();

    expect(planSecondImport(draft, { rows: [] }).missingItems).toMatchObject([{ id: draft.listingId }]);
  });

  it('discards a draft whose row has a listing', () => {
    const draft = createDraft();

    expect(planSecondImport(draft, { rows: [createUpdatedRow(2)] }).obsoleteDrafts).toEqual([draft]);
  });
});

describe('copyBuildingDetails', () => {
  it('moves a pin that was shared', () => {
    const { values } = createDraft(PIN);

    expect(copyBuildingDetails(values, { ...values, ...OTHER_PIN }, values)).toMatchObject(OTHER_PIN);
  });

  it("keeps a draft's own arrival note", () => {
    const { values } = createDraft();
    const target = { ...values, arrivalNote: 'Back gate' };

    expect(copyBuildingDetails(target, { ...values, arrivalNote: 'Blue gate' }, values)).toBe(target);
  });

  it('does not copy an invalid contact', () => {
    const { values } = createDraft();
    const contacts = [{ name: 'Grace', role: 'caretaker', phone: '700' }];

    expect(copyBuildingDetails(values, { ...values, contacts }, values)).toBe(values);
  });
});

it.each([
  [{}, []],
  [{ photos: [], lat: null }, ['photos', 'pin']],
  [{ contacts: [{ name: 'Grace', role: 'agent', phone: '700 000 102' }] }, ['agentFee']],
  [{ description: 'Call 0700 000 102' }, ['invalidValue']],
])('lists the gaps of a complete draft with %j', (changes, expectedKinds) => {
  const { values } = createDraft({ photos: PHOTOS, ...PIN, ...changes });

  expect(listDraftGaps(values).map(({ kind }) => kind)).toEqual(expectedKinds);
});
