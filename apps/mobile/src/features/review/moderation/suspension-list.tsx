import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import UserRoundCheckIcon from 'lucide-react-native/icons/user-round-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useApiClient } from '../../../api/api-context';
import { usePagedQuery } from '../../../api/use-paged-query';
import { joinParts } from '../../../components/join-parts';
import { QueryList } from '../../../components/queries/query-list';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Caption, Text } from '../../../ui/text';
import { ReasonSheet } from '../reason-sheet';
import { useApplyDecision } from '../review-queries';

export function SuspensionList(): ReactElement {
  const apiClient = useApiClient();
  const applyDecision = useApplyDecision();
  const query = usePagedQuery(['suspensions'], (_, cursor) => apiClient.listSuspensions(cursor));
  const [userIdToRestore, setUserIdToRestore] = useState<string>();

  return (
    <>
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
            <Button label="Lift suspension" variant="secondary" isSmall onPress={() => setUserIdToRestore(userId)} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={UserRoundCheckIcon}
            title="Nobody is suspended."
            message="To suspend a lister, open one of their listings from the queue or a report."
          />
        }
      />
      {userIdToRestore !== undefined && (
        <ReasonSheet
          title="Lift suspension"
          message="They can list homes again, and their listings return to the review queue."
          actionLabel="Lift suspension"
          isDestructive={false}
          onSubmit={(reason) => applyDecision(apiClient.liftSuspension(userIdToRestore, reason), 'Suspension lifted')}
          onClose={() => setUserIdToRestore(undefined)}
        />
      )}
    </>
  );
}
