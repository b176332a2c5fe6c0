import { findArea } from '@house-hunting/domain/gazetteer/areas';
import { EMPTY_FORM_VALUES } from '../../src/components/listing/listing-form-values';
import { rebaseDraft } from '../../src/components/listing/rebase-draft';
import { listInvalidFields } from '../../src/features/listing-form/form-validation';
import { getAreaChanges, getPinChanges } from '../../src/features/listing-form/location/location-changes';
import { prefillDraft } from '../../src/features/listing-form/prefill-values';
import { applyChangesWithTitle } from '../../src/features/listing-form/suggested-title';

const KILIMANI_PIN = { lat: -1.2897, lng: 36.7856 };
const KILIMANI_VALUES = {
  ...EMPTY_FORM_VALUES,
  ...KILIMANI_PIN,
  type: 'apartment',
  bedrooms: 1,
  areaName: 'Kilimani',
  county: 'Nairobi',
};
const RUAKA_PIN = { lat: -1.2057, lng: 36.7812 };

describe('getAreaChanges', () => {
  it('removes a pin that is far from the area', () => {
    expect(getAreaChanges(KILIMANI_VALUES, findArea('Ruaka'))).toEqual({
      lat: null,
      lng: null,
      areaName: 'Ruaka',
      county: 'Kiambu',
    });
  });

  it('keeps a pin that is near the area', () => {
    expect(getAreaChanges(KILIMANI_VALUES, findArea('Kileleshwa'))).toMatchObject(KILIMANI_PIN);
  });
});

describe('getPinChanges', () => {
  it.each(['Kilimani', 'Kileleshwa', 'Acacia Gardens'])('takes the county of a pin that leaves %s', (areaName) => {
    expect(getPinChanges({ ...KILIMANI_VALUES, areaName }, RUAKA_PIN).county).toBe('Kiambu');
  });

  it('keeps an area that the user named', () => {
    const values = { ...KILIMANI_VALUES, areaName: 'Acacia Gardens' };

    expect(getPinChanges(values, RUAKA_PIN).areaName).toBe('Acacia Gardens');
  });
});

it.each([
  ['1-bedroom apartment in Kilimani', { bedrooms: 2 }, '2-bedroom apartment in Kilimani'],
  ['1-bedroom apartment in Kilimani', { type: 'bedsitter', bedrooms: 0 }, 'Bedsitter in Kilimani'],
  ['1-bedroom apartment in Kilimani', { areaName: 'Ruaka' }, '1-bedroom apartment in Ruaka'],
  ['1-bedroom apartment with a view', { bedrooms: 2 }, '2-bedroom apartment with a view'],
  ['Garden flat', { bedrooms: 2 }, 'Garden flat'],
  ['', { bedrooms: 2 }, '2-bedroom apartment in Kilimani'],
  ['', { bedrooms: null }, 'Apartment in Kilimani'],
  ['', { type: null }, ''],
  ['Apartment ya bedroom 1 eneo la Kilimani', { areaName: 'Ruaka' }, 'Apartment ya bedroom 1 eneo la Ruaka'],
  ['Apartment ya bedroom 1 karibu na stage', { type: 'house' }, 'Nyumba ya bedroom 1 karibu na stage'],
])('applyChangesWithTitle turns "%s" with %j into "%s"', (title, changes, expectedTitle) => {
  expect(applyChangesWithTitle({ ...KILIMANI_VALUES, title }, changes).title).toBe(expectedTitle);
});

it('listInvalidFields returns the fields in the order of the form', () => {
  const errors = { contacts: [undefined, { phone: 'Invalid' }], depositNote: 'Invalid', description: 'Invalid' };

  expect(listInvalidFields(errors)).toEqual(['description', 'depositNote', 'contacts.1.phone']);
});

it('prefillDraft sets the consent of an edit whose only contact is the lister', () => {
  const listerContact = { name: 'Amina Otieno', role: 'landlord', phone: '+254712345678' };
  const values = { ...KILIMANI_VALUES, contacts: [listerContact], hasContactConsent: false };

  expect(prefillDraft({ values, original: { values } }, listerContact).values.hasContactConsent).toBe(true);
});

describe('rebaseDraft', () => {
  it('reports no newer change that the draft also has', () => {
    const base = { ...KILIMANI_VALUES, rentKes: '24,000' };

    expect(rebaseDraft(base, { ...base, rentKes: '26k' }, { ...base, rentKes: '26,000' }).newerGroups).toEqual([]);
  });

  it('takes the pin and the area from the same side', () => {
    const draft = { ...KILIMANI_VALUES, lat: -1.29 };
    const latest = { ...KILIMANI_VALUES, ...RUAKA_PIN, areaName: 'Ruaka', county: 'Kiambu' };

    expect(rebaseDraft(KILIMANI_VALUES, draft, latest).values).toEqual(draft);
  });
});
