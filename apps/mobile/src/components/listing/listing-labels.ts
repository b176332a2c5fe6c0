import type { CostTotal } from '@house-hunting/domain/listings/listing-costs';
import type {
  Amenity,
  ContactRole,
  ListingStatus,
  ListingType,
  ToiletType,
} from '@house-hunting/domain/listings/listing-enums';
import type { ListingTerms } from '@house-hunting/domain/listings/listing-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import type { ListingReportReason } from '@house-hunting/domain/reviews/moderation-schemas';
import { formatCount } from '@house-hunting/domain/text/format-count';
import type { LucideIcon } from 'lucide-react-native';
import CarIcon from 'lucide-react-native/icons/car';
import CheckIcon from 'lucide-react-native/icons/check';
import DropletsIcon from 'lucide-react-native/icons/droplets';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import WavesHorizontalIcon from 'lucide-react-native/icons/waves-horizontal';
import WifiIcon from 'lucide-react-native/icons/wifi';
import ZapIcon from 'lucide-react-native/icons/zap';
import type { BadgeProps } from '../../ui/badge';
import { createEnumLookup } from '../create-enum-lookup';

export const NOT_STATED = 'Not stated';
export const REMOVED_LISTING_TITLE = 'Removed listing';
export const UNKNOWN_STATUS_BADGE: BadgeProps = { label: 'Update app for status', tone: 'neutral' };

export const getListingTypeLabel = createEnumLookup<ListingType>(
  {
    bedsitter: 'Bedsitter',
    studio: 'Studio',
    apartment: 'Apartment',
    house: 'House',
    room: 'Room',
  },
  'Home',
);

export const getContactRoleLabel = createEnumLookup<ContactRole>(
  {
    landlord: 'Landlord',
    caretaker: 'Caretaker',
    agent: 'Agent',
  },
  'Contact',
);

export const getToiletLabel = createEnumLookup<ToiletType>({ private: 'Private', shared: 'Shared' }, 'Other');

export const getAmenityAppearance = createEnumLookup<Amenity, { label: string; icon: LucideIcon }>(
  {
    water: { label: 'Water', icon: DropletsIcon },
    wifi: { label: 'Wi-Fi', icon: WifiIcon },
    security: { label: 'Security', icon: ShieldCheckIcon },
    parking: { label: 'Parking', icon: CarIcon },
    electricity_token: { label: 'Token meter', icon: ZapIcon },
    borehole: { label: 'Borehole', icon: WavesHorizontalIcon },
  },
  { label: 'Other amenity', icon: CheckIcon },
);

export const getListingStatusBadge = createEnumLookup<ListingStatus, BadgeProps>(
  {
    pending: { label: 'Pending review', tone: 'warning' },
    approved: { label: 'Live', tone: 'primary' },
    rejected: { label: 'Rejected', tone: 'error' },
    let: { label: 'Let', tone: 'neutral' },
  },
  UNKNOWN_STATUS_BADGE,
);

export const getListingReportReasonLabel = createEnumLookup<ListingReportReason>(
  {
    scam: 'It looks like a scam',
    already_let: 'Already let',
    copied_photos: 'The photos are of another home',
    wrong_details: 'Wrong rent or details',
    other: 'Something else',
  },
  'Another reason',
);

/** `2 bedrooms`, `Bedsitter` */
export function formatSize({ type, bedrooms }: Pick<ListingTerms, 'type' | 'bedrooms'>): string {
  return bedrooms > 0 ? formatCount(bedrooms, 'bedroom') : getListingTypeLabel(type);
}

/** `Apartment in Ruaka, Kiambu` */
export function formatTypeAndArea({
  type,
  areaName,
  county,
}: Pick<ListingTerms, 'type' | 'areaName' | 'county'>): string {
  const countySuffix = areaName === county || areaName.endsWith(`, ${county}`) ? '' : `, ${county}`;
  return `${getListingTypeLabel(type)} in ${areaName}${countySuffix}`;
}

export function formatWaterDays(daysPerWeek: number): string {
  if (daysPerWeek === 0) return 'Not piped';
  return daysPerWeek === 7 ? 'Every day' : `${formatCount(daysPerWeek, 'day')} a week`;
}

/** `Ground floor`, `3rd floor` */
export function formatFloor(floor: number): string {
  if (floor === 0) return 'Ground floor';
  if (floor >= 11 && floor <= 13) return `${floor}th floor`;
  const suffix = ['th', 'st', 'nd', 'rd'][floor % 10] ?? 'th';
  return `${floor}${suffix} floor`;
}

/** `300 m`, `1.2 km`, `14 km`, with a no-break space. */
export function formatDistance(distanceKm: number): string {
  if (distanceKm < 0.95) return `${Math.max(1, Math.round(distanceKm * 10)) * 100}\u00a0m`;
  return `${Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0))}\u00a0km`;
}

export function formatCostTotal({ amountKes, isComplete }: CostTotal): string {
  return isComplete ? formatKes(amountKes) : `From ${formatKes(amountKes)}`;
}

/** `Caretaker and landlord phone numbers` */
export function formatContactRoles(roles: ContactRole[]): string {
  const names = roles.map(getContactRoleLabel).map((label, index) => (index === 0 ? label : label.toLowerCase()));
  return names.length > 1
    ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)} phone numbers`
    : `${names[0]}'s phone number`;
}
