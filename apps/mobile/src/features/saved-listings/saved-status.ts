import type { SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import { t } from 'i18next';
import ClockIcon from 'lucide-react-native/icons/clock';
import LockIcon from 'lucide-react-native/icons/lock';
import type { BadgeProps } from '../../ui/badge';

/** Returns undefined for a bookable listing. */
export function getStatusBadge({ availability, isUnderReview }: SavedListing): BadgeProps | undefined {
  if (isUnderReview) return { label: t('listingParts.card.underReview'), tone: 'warning', icon: ClockIcon };
  if (availability === 'bookable') return undefined;

  const label = t([`listingParts.availability.${availability}`, 'listingParts.availability.unknown']);
  return availability === 'locked' ? { label, tone: 'warning', icon: LockIcon } : { label, tone: 'neutral' };
}
