import { listingInputSchema, type ListingInput } from '@house-hunting/domain/listings/listing-input-schema';
import isEqual from 'react-fast-compare';
import type { ListingFormValues } from '../../api/storage/listing-drafts';

type FieldName = keyof ListingFormValues;

/** The fields of one group make sense only together, so a rebase takes all of them from the same side. */
const GROUPS_BY_FIELD = {
  photos: 'photos',
  type: 'size',
  bedrooms: 'size',
  title: 'title',
  rentKes: 'rentKes',
  monthlyChargesKes: 'monthlyChargesKes',
  depositKes: 'depositKes',
  depositNote: 'depositNote',
  agentFeeKes: 'agentFeeKes',
  amenities: 'amenities',
  description: 'description',
  vacantUnitCount: 'vacantUnitCount',
  waterDaysPerWeek: 'waterDaysPerWeek',
  floor: 'floor',
  hasLift: 'hasLift',
  toilet: 'toilet',
  furnishing: 'furnishing',
  stageWalkMinutes: 'stageWalkMinutes',
  availableFrom: 'availableFrom',
  lat: 'location',
  lng: 'location',
  areaName: 'location',
  county: 'location',
  arrivalNote: 'arrivalNote',
  contacts: 'contacts',
  hasContactConsent: 'contacts',
} as const satisfies Record<FieldName, string>;

export type FieldGroup = (typeof GROUPS_BY_FIELD)[FieldName];

const FIELD_NAMES = Object.keys(GROUPS_BY_FIELD) as FieldName[];

/** Parses one field, so that `24k` equals `24,000`. An invalid value stays as it was typed. */
function parseField(values: ListingFormValues, name: FieldName): unknown {
  if (name === 'photos') return values.photos.map((photo) => photo.upload?.id ?? photo.id);
  const result = listingInputSchema.shape[name].safeParse(values[name]);
  return result.success ? result.data : values[name];
}

/** For comparisons only: an invalid field keeps its typed value. */
export function toComparableInput(values: ListingFormValues): ListingInput {
  const entries = FIELD_NAMES.map((name) => [name === 'photos' ? 'photoIds' : name, parseField(values, name)]);
  return Object.fromEntries(entries);
}

export function listChangedGroups(before: ListingFormValues, after: ListingFormValues): FieldGroup[] {
  const changedNames = FIELD_NAMES.filter((name) => !isEqual(parseField(before, name), parseField(after, name)));
  return [...new Set(changedNames.map((name) => GROUPS_BY_FIELD[name]))];
}

export interface Rebase {
  /** `latest`, with the draft's own changes applied. */
  values: ListingFormValues;
  /** What changed on the server since `base`, and differs from the draft. */
  newerGroups: FieldGroup[];
  /** What the draft changed since `base`. */
  editedGroups: FieldGroup[];
}

/** A three-way merge of a draft that started from `base` with the listing's `latest` values. */
export function rebaseDraft(base: ListingFormValues, draft: ListingFormValues, latest: ListingFormValues): Rebase {
  const editedGroups = listChangedGroups(base, draft);
  const differingGroups = listChangedGroups(latest, draft);
  const editedEntries = FIELD_NAMES.filter((name) => editedGroups.includes(GROUPS_BY_FIELD[name])).map((name) => [
    name,
    draft[name],
  ]);
  return {
    values: { ...latest, ...Object.fromEntries(editedEntries) },
    newerGroups: listChangedGroups(base, latest).filter((group) => differingGroups.includes(group)),
    editedGroups,
  };
}
