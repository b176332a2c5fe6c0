import type { ListingTerms } from './listing-schemas.ts';
import type { PrivateDetails } from './unlocked-listing-schemas.ts';

/** Every release stored these. Any other field needs a value below, which older rows and requests then get. */
type RequiredTerm =
  'title' | 'type' | 'bedrooms' | 'rentKes' | 'lat' | 'lng' | 'areaName' | 'county' | 'photoUrls' | 'photoThumbhashes';

export const UNSTATED_TERMS: Omit<ListingTerms, RequiredTerm> = {
  monthlyChargesKes: null,
  depositKes: null,
  depositNote: '',
  agentFeeKes: null,
  amenities: [],
  description: '',
  waterDaysPerWeek: null,
  floor: null,
  hasLift: null,
  toilet: null,
  furnishing: null,
  stageWalkMinutes: null,
  availableFrom: null,
};

export const UNSTATED_DETAILS: Omit<PrivateDetails, 'contacts' | 'lat' | 'lng'> = { arrivalNote: '' };
