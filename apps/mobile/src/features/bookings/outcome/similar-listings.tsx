import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import { formatSize } from '@house-hunting/domain/listings/listing-texts';
import { BEDROOM_FILTERS } from '@house-hunting/domain/search/search-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchParameters } from '../../../api/endpoints/search-endpoints';
import { useListing } from '../../../api/shared-queries';
import { useApiQuery } from '../../../api/use-api-query';
import { BrowseButton } from '../../../components/browse-button';
import { joinParts } from '../../../components/join-parts';
import { ListingRow } from '../../../components/listing/listing-row';
import { RentText } from '../../../components/listing/rent-text';
import { useAppNavigation } from '../../../components/routes';
import { Section } from '../../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../../ui/skeleton';
import { Caption } from '../../../ui/text';

const MAX_SIMILAR_COUNT = 3;
const MAX_RENT_RATIO = 1.25;

function toSimilarSearch({ lat, lng, bedrooms, rentKes }: Listing): SearchParameters {
  return {
    sort: 'nearest',
    near: { lat, lng },
    // The largest filter also matches every larger listing.
    bedrooms: BEDROOM_FILTERS.filter((size) => size <= bedrooms).slice(-1),
    max: Math.round(rentKes * MAX_RENT_RATIO),
  };
}

/** The nearest bookable listings of the same size, at up to a little more rent. */
export function SimilarListings({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: bookedListing, error: listingError } = useListing(listingId);
  const parameters = bookedListing && toSimilarSearch(bookedListing);
  const { data, error } = useApiQuery(parameters ? ['similarListings', parameters] : null, (apiClient) =>
    apiClient.searchListings(parameters ?? {}),
  );
  const listings = data?.listings.filter(({ id }) => id !== listingId).slice(0, MAX_SIMILAR_COUNT);
  const hasFailed = !listings && Boolean(listingError ?? error);

  return (
    <Section title={t('bookings.similar.title')}>
      {!listings && !hasFailed && (
        <Skeleton>
          <SkeletonBlock height={72} />
        </Skeleton>
      )}
      {hasFailed && <Caption>{t('bookings.similar.failed')}</Caption>}
      {listings?.length === 0 && <Caption>{t('bookings.similar.empty')}</Caption>}
      {listings?.map((listing) => (
        <ListingRow
          key={listing.id}
          listing={listing}
          subtitle={joinParts([listing.areaName, formatSize(listing)])}
          onPress={() => navigation.push('ListingDetail', { listingId: listing.id, summary: listing })}
        >
          <RentText rentKes={listing.rentKes} />
        </ListingRow>
      ))}
      <BrowseButton />
    </Section>
  );
}
