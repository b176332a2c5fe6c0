import type { ListingChanges } from './listing-repository.ts';

/** Identifiers, counters and times, which describe neither the home nor a person. */
type RetainedColumn =
  | 'id'
  | 'ownerId'
  | 'status'
  | 'version'
  | 'approvedVersion'
  | 'vacantUnitCount'
  | 'reviewFlagCount'
  | 'lockedUntil'
  | 'lockedBy'
  | 'submittedAt'
  | 'queueTime'
  | 'publishedAt'
  | 'pausedAt'
  | 'verifiedAt'
  | 'vacancyConfirmedAt'
  | 'vacancyRemindedAt'
  | 'createdAt'
  | 'updatedAt';

/** What deleting a listing removes. What its card shows stays, for other users' saved listings and notifications. */
export const DELETED_LISTING_COLUMNS = {
  description: '',
  depositNote: '',
  arrivalNote: '',
  importKey: null,
  exactLat: 0,
  exactLng: 0,
  photos: '[]',
  approvedTerms: null,
  approvedDetails: null,
  rejectReason: null,
  rejectReasonParts: null,
} satisfies ListingChanges;

/** What erasing the owner's account removes. A new column must be added here or to `RetainedColumn`. */
export const ERASED_LISTING_COLUMNS: Required<Omit<ListingChanges, RetainedColumn>> = {
  ...DELETED_LISTING_COLUMNS,
  title: '',
  type: 'room',
  bedrooms: 0,
  rentKes: 0,
  monthlyChargesKes: null,
  depositKes: null,
  agentFeeKes: null,
  amenities: [],
  waterDaysPerWeek: null,
  floor: null,
  hasLift: null,
  toilet: null,
  furnishing: null,
  stageWalkMinutes: null,
  availableFrom: null,
  areaName: '',
  areaKey: '',
  county: '',
  publicLat: 0,
  publicLng: 0,
};
