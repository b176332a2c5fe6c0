import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangedFieldRow } from '../../components/listing/changed-field-row';
import { listChangedTerms, listCurrentTerms } from '../../components/listing/term-changes';
import { Card } from '../../ui/card';
import { Caption, Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';

interface ChangedTermsProps {
  listing: Listing;
  /** The listing as the seeker saw it. Without it, every current term is shown. */
  seenListing: Listing | undefined;
}

export function ChangedTerms({ listing, seenListing }: ChangedTermsProps): ReactElement {
  const { t } = useTranslation();
  const changes = seenListing ? listChangedTerms(seenListing, listing) : listCurrentTerms(listing);
  useAnnouncement(t('payment.changedTerms.title'));

  return (
    <Card gap="sm">
      <Text weight="bold" color="warning">
        {t('payment.changedTerms.title')}
      </Text>
      <Caption>{changes.length > 0 ? t('payment.changedTerms.listed') : t('payment.changedTerms.unlisted')}</Caption>
      {changes.map((change) => (
        <ChangedFieldRow key={change.label} change={change} />
      ))}
    </Card>
  );
}
