import { t } from 'i18next';
import type { ListingFormValues } from '../../../api/storage/listing-drafts';
import type { BadgeProps } from '../../../ui/badge';
import { listDraftGaps } from './draft-gaps';

export function listGapBadges(values: ListingFormValues): BadgeProps[] {
  return listDraftGaps(values).map(({ kind }) => ({ label: t(`listingImport.gaps.${kind}`), tone: 'warning' }));
}
