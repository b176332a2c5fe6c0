import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { translateReason } from '@house-hunting/domain/reviews/moderation-reasons';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import UserRoundCheckIcon from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePagedQuery } from '../../../api/use-paged-query';
import { joinParts } from '../../../components/join-parts';
import { QueryList } from '../../../components/queries/query-list';
import { useAppNavigation } from '../../../components/routes';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Caption, Text } from '../../../ui/text';

export function SuspensionList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePagedQuery(['suspensions'], (apiClient, cursor) => apiClient.listSuspensions(cursor));

  return (
    <QueryList
      query={query}
      items={query.data?.flatMap((page) => page.suspensions)}
      getKey={(suspension) => suspension.userId}
      renderItem={({ userId, displayName, phone, reason, reasonParts, suspendedAt }) => (
        <Card>
          <View>
            <Text weight="bold">{joinParts([displayName, formatPhone(phone)])}</Text>
            <Caption>{t('review.suspensions.since', { time: formatDateTime(suspendedAt) })}</Caption>
          </View>
          <Text>{translateReason(reason, reasonParts)}</Text>
          <Button
            label={t('review.lister.view')}
            variant="secondary"
            isSmall
            onPress={() => navigation.navigate('Lister', { listerId: userId })}
          />
        </Card>
      )}
      emptyState={
        <EmptyState
          icon={UserRoundCheckIcon}
          title={t('review.suspensions.emptyTitle')}
          message={t('review.suspensions.emptyMessage')}
        />
      }
    />
  );
}
