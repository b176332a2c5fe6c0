import { calculateMoveInCost } from '@house-hunting/domain/listings/listing-costs';
import type { Listing, ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServerTime } from '../../api/use-server-time';
import { formatDaysAgo } from '../../components/format-time';
import { joinParts } from '../../components/join-parts';
import { formatCostTotal, formatTypeAndArea, getListingStatusBadge } from '../../components/listing/listing-labels';
import { RentText } from '../../components/listing/rent-text';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Caption, Heading, Text } from '../../ui/text';

/** Needs only a card's data, so that it appears at once. */
export function ListingHeading({
  summary,
  listing,
}: {
  summary: ListingSummary;
  listing: Listing | undefined;
}): ReactElement {
  const now = useServerTime();
  const freeUnitCount = listing ? listing.vacantUnitCount - listing.lockedUnitCount : 0;

  return (
    <Column gap="md">
      {listing && listing.status !== 'approved' ? (
        <Badge {...getListingStatusBadge(listing.status)} />
      ) : (
        <Row gap="sm" wrap>
          <Badge label="Verified" tone="primary" icon={BadgeCheckIcon} />
          <Badge label={`Vacancy confirmed ${formatDaysAgo(summary.vacancyConfirmedAt, now)}`} tone="neutral" />
        </Row>
      )}
      <Column gap="xs">
        <Heading variant="title">{summary.title}</Heading>
        <Text color="textSecondary">
          {joinParts([formatTypeAndArea(summary), freeUnitCount > 1 && `${freeUnitCount}\u00a0units vacant`])}
        </Text>
      </Column>
      <View>
        <RentText rentKes={summary.rentKes} variant="title" />
        {listing && (
          <Caption>
            {listing.depositKes === null
              ? 'Deposit not stated'
              : `${formatCostTotal(calculateMoveInCost(listing))} to move in`}
          </Caption>
        )}
      </View>
    </Column>
  );
}
