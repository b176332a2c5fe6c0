import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import type { Lister } from '@house-hunting/domain/reviews/lister-schemas';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const colors = useColors();
  return (
    <Touchable onPress={() => navigation.navigate('Lister', { listerId: lister.id })}>
      <Card>
        <Row gap="md">
          <Column fill gap="xs">
            <Text weight="bold">{lister.displayName || t('review.lister.noName')}</Text>
            <Caption>
              {joinParts([formatPhone(lister.phone), t('review.lister.listingCount', { count: lister.listingCount })])}
            </Caption>
            {lister.phone !== searchedPhone && <Caption>{t('review.lister.gaveNumber')}</Caption>}
            {lister.suspensionReason !== null && <Badge label={t('review.lister.suspended')} tone="error" />}
          </Column>
          <ChevronRightIcon size={18} color={colors.textSecondary} />
        </Row>
      </Card>
    </Touchable>
  );
}

/** Goes above the payments that a search for `phone` finds. */
export function ListerMatches({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(['listers', phone], (apiClient) => apiClient.searchListers(phone));
  const listers = query.data?.listers;
  return (
    <Column gap="lg">
      <Section title={t('refunds.lookup.listers')}>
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
        {listers?.length === 0 && <Caption>{t('refunds.lookup.noLister')}</Caption>}
        {listers?.map((lister) => (
          <ListerCard key={lister.id} lister={lister} searchedPhone={phone} />
        ))}
      </Section>
      <Heading>{t('refunds.lookup.payments')}</Heading>
    </Column>
  );
}
