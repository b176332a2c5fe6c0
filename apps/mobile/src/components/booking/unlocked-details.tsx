import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import SignpostIcon from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import type { ApiQuery } from '../../api/use-api-query';
import { IconText } from '../../ui/icon-text';
import { ListingMap } from '../map/listing-map';
import { SectionFallback } from '../queries/error-state';
import { DeclinedContactNotices } from './contact-answers';
import { ContactList } from './contact-list';
import { getExactPin } from './directions';

/** The contacts, with the exact pin and arrival note where the viewer may see them. */
export function UnlockedDetails({
  query,
  greeting,
}: {
  query: ApiQuery<UnlockedListing>;
  greeting?: string;
}): ReactElement {
  const { data: details } = query;
  if (!details) return <SectionFallback query={query} />;

  const pin = getExactPin(details);
  return (
    <>
      <DeclinedContactNotices details={details} />
      <ContactList contacts={details.contacts} answers={details.contactAnswers} greeting={greeting} />
      {pin && <ListingMap center={pin} isExact />}
      {Boolean(details.arrivalNote) && (
        <IconText icon={SignpostIcon} iconColor="textSecondary">
          {details.arrivalNote}
        </IconText>
      )}
    </>
  );
}
