import { calculateMoveInCost } from '@house-hunting/domain/listings/listing-costs';
import type { ListingStatus } from '@house-hunting/domain/listings/listing-enums';
import type { Listing, ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import { formatTypeAndArea } from '@house-hunting/domain/listings/listing-texts';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerTime } from '../../api/use-server-time';
import { formatDaysAgo } from '../../components/format-time';
import { joinParts } from '../../components/join-parts';
import { formatCostTotal, getListingStatusBadge } from '../../components/listing/listing-labels';
import { RentText } from '../../components/listing/rent-text';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Caption, Heading, Text } from '../../ui/text';

interface ListingHeadingProps {
  summary: ListingSummary;
  listing: Listing | undefined;
  status: ListingStatus;
}

/** Needs only a card's data, so that it appears at once. */
export function ListingHeading({ summary, listing, status }: ListingHeadingProps): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime();
  const freeUnitCount = listing ? listing.vacantUnitCount - listing.lockedUnitCount : 0;

  return (
    <Column gap="md">
      {status !== 'approved' ? (
        <Badge {...getListingStatusBadge(status)} />
      ) : (
        <Row gap="sm" wrap>
          <Badge label={t('listingDetail.heading.verified')} tone="primary" icon={BadgeCheckIcon} />
          <Badge
            label={t('listingDetail.heading.vacancyConfirmed', {
              daysAgo: formatDaysAgo(summary.vacancyConfirmedAt, now),
            })}
            tone="neutral"
          />
        </Row>
      )}
      <Column gap="xs">
        <Heading variant="title">{summary.title}</Heading>
        <Text color="textSecondary">
          {joinParts([
            formatTypeAndArea(summary),
            freeUnitCount > 1 && t('listingDetail.heading.vacantCount', { count: freeUnitCount }),
          ])}
        </Text>
      </Column>
      <View>
        <RentText rentKes={summary.rentKes} variant="title" />
        {listing && (
          <Caption>
            {listing.depositKes === null
              ? t('listingDetail.heading.noDeposit')
              : t('listingDetail.heading.moveInCost', { amount: formatCostTotal(calculateMoveInCost(listing)) })}
          </Caption>
        )}
      </View>
    </Column>
  );
}
