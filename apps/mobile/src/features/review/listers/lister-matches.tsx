import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import type { Lister } from '@house-hunting/domain/reviews/lister-schemas';
import { formatCount } from '@house-hunting/domain/text/format-count';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api/use-api-query';
import { joinParts } from '../../../components/join-parts';
import { QueryFallback } from '../../../components/queries/error-state';
import { useAppNavigation } from '../../../components/routes';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { Column, Row, Section } from '../../../ui/layout';
import { Skeleton, SkeletonBlock } from '../../../ui/skeleton';
import { Caption, Heading, Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

function ListerCard({ lister, searchedPhone }: { lister: Lister; searchedPhone: string }): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  return (
    <Touchable onPress={() => navigation.navigate('Lister', { listerId: lister.id })}>
      <Card>
        <Row gap="md">
          <Column fill gap="xs">
            <Text weight="bold">{lister.displayName || 'No name given'}</Text>
            <Caption>{joinParts([formatPhone(lister.phone), formatCount(lister.listingCount, 'listing')])}</Caption>
            {lister.phone !== searchedPhone && <Caption>Gave this number as a contact</Caption>}
            {lister.suspensionReason !== null && <Badge label="Suspended" tone="error" />}
          </Column>
          <ChevronRightIcon size={18} color={colors.textSecondary} />
        </Row>
      </Card>
    </Touchable>
  );
}

/** Goes above the payments that a search for `phone` finds. */
export function ListerMatches({ phone }: { phone: string }): ReactElement {
  const query = useApiQuery(['listers', phone], (apiClient) => apiClient.searchListers(phone));
  const listers = query.data?.listers;
  return (
    <Column gap="lg">
      <Section title="Listers">
        {!listers && (
          <QueryFallback
            query={query}
            skeleton={
              <Skeleton>
                <SkeletonBlock height={80} />
              </Skeleton>
            }
          />
        )}
        {listers?.length === 0 && <Caption>No lister uses this number.</Caption>}
        {listers?.map((lister) => (
          <ListerCard key={lister.id} lister={lister} searchedPhone={phone} />
        ))}
      </Section>
      <Heading>Payments</Heading>
    </Column>
  );
}
