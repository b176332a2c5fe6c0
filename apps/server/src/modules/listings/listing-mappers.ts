import type { ContactRole } from '@house-hunting/domain/listings/listing-enums';
import type { ListingPreview, ListingSummary, ListingTerms } from '@house-hunting/domain/listings/listing-schemas';
import type { Contact, PrivateDetails } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { StoredPhoto, StoredTerms } from '../../database/stored-json.ts';
import type { ListingRow } from '../../database/tables.ts';
import { toPhotoSet } from '../photos/photo-urls.ts';

export type PreviewRow = Pick<ListingRow, 'title' | 'areaName' | 'rentKes' | 'photos'>;
export type SummaryRow = PreviewRow &
  Pick<
    ListingRow,
    'id' | 'type' | 'bedrooms' | 'county' | 'publicLat' | 'publicLng' | 'waterDaysPerWeek' | 'vacancyConfirmedAt'
  >;

const COVER_PHOTO_COLUMN = sql<StoredPhoto[]>`jsonb_path_query_array(listings.photos, '$[0]')`.as('photos');

export const CONTACT_ROLES_COLUMN = sql<ContactRole[]>`
  ARRAY(SELECT DISTINCT role FROM contacts WHERE listing_id = listings.id)
`.as('contactRoles');

export const CONTACTS_COLUMN = jsonArrayFrom(
  sql<Contact>`(SELECT name, role, phone FROM contacts WHERE listing_id = listings.id ORDER BY position)`,
).as('contacts');

export const PREVIEW_COLUMNS = ['title', 'areaName', 'rentKes', COVER_PHOTO_COLUMN] as const;
export const SUMMARY_COLUMNS = [
  ...PREVIEW_COLUMNS,
  'id',
  'type',
  'bedrooms',
  'county',
  'publicLat',
  'publicLng',
  'waterDaysPerWeek',
  'vacancyConfirmedAt',
] as const;

export function toListingPreview({ title, areaName, rentKes, photos }: PreviewRow, publicUrl: string): ListingPreview {
  return { title, areaName, rentKes, ...toPhotoSet(photos.slice(0, 1), publicUrl) };
}

export function toListingSummary(row: SummaryRow, publicUrl: string): ListingSummary {
  return {
    ...toListingPreview(row, publicUrl),
    id: row.id,
    type: row.type,
    bedrooms: row.bedrooms,
    county: row.county,
    lat: row.publicLat,
    lng: row.publicLng,
    waterDaysPerWeek: row.waterDaysPerWeek,
    vacancyConfirmedAt: row.vacancyConfirmedAt.toISOString(),
  };
}

export function toStoredTerms(listing: ListingRow): StoredTerms {
  return {
    title: listing.title,
    type: listing.type,
    bedrooms: listing.bedrooms,
    rentKes: listing.rentKes,
    monthlyChargesKes: listing.monthlyChargesKes,
    depositKes: listing.depositKes,
    depositNote: listing.depositNote,
    agentFeeKes: listing.agentFeeKes,
    amenities: listing.amenities,
    description: listing.description,
    waterDaysPerWeek: listing.waterDaysPerWeek,
    floor: listing.floor,
    hasLift: listing.hasLift,
    toilet: listing.toilet,
    furnishing: listing.furnishing,
    stageWalkMinutes: listing.stageWalkMinutes,
    availableFrom: listing.availableFrom,
    lat: listing.publicLat,
    lng: listing.publicLng,
    areaName: listing.areaName,
    county: listing.county,
    photos: listing.photos,
  };
}

export function toListingTerms({ photos, ...terms }: StoredTerms, publicUrl: string): ListingTerms {
  return { ...terms, ...toPhotoSet(photos, publicUrl) };
}

export function toContactRoles(contacts: Contact[]): ContactRole[] {
  return [...new Set(contacts.map((contact) => contact.role))];
}

export function toPrivateDetails(listing: ListingRow, contacts: Contact[]): PrivateDetails {
  return { contacts, lat: listing.exactLat, lng: listing.exactLng, arrivalNote: listing.arrivalNote };
}
