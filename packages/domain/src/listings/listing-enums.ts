export const LISTING_TYPES = ['bedsitter', 'studio', 'apartment', 'house', 'room'] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

export const AMENITIES = ['water', 'wifi', 'security', 'parking', 'electricity_token', 'borehole'] as const;
export type Amenity = (typeof AMENITIES)[number];

export const CONTACT_ROLES = ['landlord', 'caretaker', 'agent'] as const;
export type ContactRole = (typeof CONTACT_ROLES)[number];

export const TOILET_TYPES = ['private', 'shared'] as const;
export type ToiletType = (typeof TOILET_TYPES)[number];

export const FURNISHINGS = ['full', 'partial', 'none'] as const;
export type Furnishing = (typeof FURNISHINGS)[number];

/** A draft exists only on the phone, so the server has no `draft` status. */
export const LISTING_STATUSES = ['pending', 'approved', 'rejected', 'let'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export function hasSeparateBedrooms(type: ListingType): boolean {
  return type === 'apartment' || type === 'house';
}
