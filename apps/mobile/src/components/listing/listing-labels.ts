import type { CostTotal } from '@house-hunting/domain/listings/listing-costs';
import type {
  Amenity,
  ContactRole,
  Furnishing,
  ListingStatus,
  ListingType,
  ToiletType,
} from '@house-hunting/domain/listings/listing-enums';
import type { ListingPreview } from '@house-hunting/domain/listings/listing-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import type { ListingReportReason } from '@house-hunting/domain/reviews/moderation-schemas';
import { t } from 'i18next';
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

// An array of keys ends with the fallback for an enum value that only a newer server knows.

export function getListingTypeLabel(type: ListingType): string {
  return t([`listing.types.${type}`, 'listing.types.unknown']);
}

export function getContactRoleLabel(role: ContactRole): string {
  return t([`listing.roles.${role}`, 'listing.roles.unknown']);
}

export function getToiletLabel(toilet: ToiletType): string {
  return t([`listing.toilets.${toilet}`, 'listing.toilets.unknown']);
}

export function getFurnishingLabel(furnishing: Furnishing): string {
  return t([`listing.furnishings.${furnishing}`, 'listing.furnishings.unknown']);
}

const getAmenityIcon = createEnumLookup<Amenity, LucideIcon>(
  {
    water: DropletsIcon,
    wifi: WifiIcon,
    security: ShieldCheckIcon,
    parking: CarIcon,
    electricity_token: ZapIcon,
    borehole: WavesHorizontalIcon,
  },
  CheckIcon,
);

export function getAmenityAppearance(amenity: Amenity): { label: string; icon: LucideIcon } {
  return { label: t([`listing.amenities.${amenity}`, 'listing.amenities.unknown']), icon: getAmenityIcon(amenity) };
}

const getListingStatusTone = createEnumLookup<ListingStatus, BadgeProps['tone']>(
  { pending: 'warning', approved: 'primary', rejected: 'error', let: 'neutral' },
  'neutral',
);

export function getListingStatusBadge(status: ListingStatus): BadgeProps {
  return { label: t([`listingParts.statuses.${status}`, 'common.unknownStatus']), tone: getListingStatusTone(status) };
}

export function getListingReportReasonLabel(reason: ListingReportReason): string {
  return t([`listingParts.reportReasons.${reason}`, 'listingParts.reportReasons.unknown']);
}

/** `Water 3 days a week` */
export function formatWaterSupply(daysPerWeek: number): string {
  if (daysPerWeek === 0) return t('listingParts.card.waterNever');
  return daysPerWeek === 7
    ? t('listingParts.card.waterDaily')
    : t('listingParts.card.waterWeekly', { count: daysPerWeek });
}

/** `300 m`, `1.2 km`, `14 km`, with a no-break space. */
export function formatDistance(distanceKm: number): string {
  if (distanceKm < 0.95) return `${Math.max(1, Math.round(distanceKm * 10)) * 100}\u00a0m`;
  return `${Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0))}\u00a0km`;
}

export function formatCostTotal({ amountKes, isComplete }: CostTotal): string {
  return isComplete ? formatKes(amountKes) : t('listingParts.costs.minimum', { amount: formatKes(amountKes) });
}

/** `Caretaker and landlord phone numbers` */
export function formatContactRoles(roles: ContactRole[]): string {
  const names = roles.map((role) => getContactRoleLabel(role).toLowerCase());
  const lastRole = names.at(-1) ?? '';
  const text =
    names.length > 1
      ? t('listingParts.phonesOfRoles', { firstRoles: names.slice(0, -1).join(', '), lastRole })
      : t('listingParts.phoneOfRole', { role: lastRole });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatShareText({ title, areaName, rentKes }: ListingPreview, url: string): string {
  return t('listingDetail.shareText', { title, area: areaName, rent: formatKes(rentKes), url });
}
