import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { ReactElement } from 'react';
import { ChangedFieldRow } from '../../components/listing/changed-field-row';
import { listChangedTerms, listCurrentTerms } from '../../components/listing/term-changes';
import { Card } from '../../ui/card';
import { Caption, Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';

const TITLE = 'This home has changed';

interface ChangedTermsProps {
  listing: Listing;
  /** The listing as the seeker saw it. Without it, every current term is shown. */
  seenListing: Listing | undefined;
}

export function ChangedTerms({ listing, seenListing }: ChangedTermsProps): ReactElement {
  const changes = seenListing ? listChangedTerms(seenListing, listing) : listCurrentTerms(listing);
  useAnnouncement(TITLE);

  return (
    <Card gap="sm">
      <Text weight="bold" color="warning">
        {TITLE}
      </Text>
      <Caption>
        {changes.length > 0
          ? 'The lister edited it after you looked. Pay only if it still suits you.'
          : 'The lister edited its photos, pin or contacts. Go back to look again before you pay.'}
      </Caption>
      {changes.map((change) => (
        <ChangedFieldRow key={change.label} change={change} />
      ))}
    </Card>
  );
}
