import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import UserRoundCheckIcon from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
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
  const navigation = useAppNavigation();
  const query = usePagedQuery(['suspensions'], (apiClient, cursor) => apiClient.listSuspensions(cursor));

  return (
    <QueryList
      query={query}
      items={query.data?.flatMap((page) => page.suspensions)}
      getKey={(suspension) => suspension.userId}
      renderItem={({ userId, displayName, phone, reason, suspendedAt }) => (
        <Card>
          <View>
            <Text weight="bold">{joinParts([displayName, formatPhone(phone)])}</Text>
            <Caption>Since {formatDateTime(suspendedAt)}</Caption>
          </View>
          <Text>{reason}</Text>
          <Button
            label="View lister"
            variant="secondary"
            isSmall
            onPress={() => navigation.navigate('Lister', { listerId: userId })}
          />
        </Card>
      )}
      emptyState={
        <EmptyState
          icon={UserRoundCheckIcon}
          title="Nobody is suspended."
          message="To suspend a lister, open them from a listing, report or dispute, or find them by phone number."
        />
      }
    />
  );
}
