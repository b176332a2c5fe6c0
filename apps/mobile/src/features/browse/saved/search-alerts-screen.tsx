import type { SearchAlert } from '@house-hunting/domain/search/saved-search-schemas';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import BellPlusIcon from 'lucide-react-native/icons/bell-plus';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useApiClient } from '../../../api/api-context';
import { useSearchAlerts } from '../../../api/shared-queries';
import { useAction } from '../../../api/use-action';
import { ActionSheet } from '../../../components/actions/action-sheet';
import { BrowseButton } from '../../../components/browse-button';
import { joinParts } from '../../../components/join-parts';
import { QueryList } from '../../../components/queries/query-list';
import type { ScreenProps } from '../../../components/routes';
import { Screen, ScreenHeader } from '../../../components/screen/screen';
import { EmptyState } from '../../../ui/empty-state';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { Caption } from '../../../ui/text';
import { formatAreaFilter, formatFilters } from '../filter-labels';
import { SuggestionRow } from '../search/suggestion-row';
import { useSearchFilters } from '../use-search-filters';

export function SearchAlertsScreen({ navigation }: ScreenProps<'SearchAlerts'>): ReactElement {
  const apiClient = useApiClient();
  const query = useSearchAlerts();
  const [, applyFilters] = useSearchFilters();
  const [alertToDelete, setAlertToDelete] = useState<SearchAlert>();

  const deleteAction = useAction(async () => {
    if (alertToDelete) await apiClient.deleteSearchAlert(alertToDelete.id);
    await query.reloadData();
    setAlertToDelete(undefined);
  });

  function showResults({ filters }: SearchAlert): void {
    applyFilters(filters);
    navigation.popTo('Tabs', { screen: 'Browse' });
  }

  return (
    <Screen>
      <ScreenHeader title="Search alerts" />
      <QueryList
        query={query}
        items={query.data?.searchAlerts}
        getKey={(alert) => alert.id}
        renderItem={(alert) => (
          <Row gap="sm">
            <Column fill>
              <SuggestionRow
                icon={BellRingIcon}
                title={formatAreaFilter(alert.filters.area)}
                detail={`${formatFilters(alert.filters)}\nUntil ${formatDate(alert.expiresAt)}`}
                isAccented
                onPress={() => showResults(alert)}
              />
            </Column>
            <IconButton
              icon={TrashIcon}
              label={`Delete alert for ${formatAreaFilter(alert.filters.area)}`}
              onPress={() => setAlertToDelete(alert)}
            />
          </Row>
        )}
        gap="lg"
        footer={
          Boolean(query.data?.searchAlerts.length) && (
            <Caption>New matches appear in your notifications. We send at most one text message a day.</Caption>
          )
        }
        emptyState={
          <EmptyState
            icon={BellPlusIcon}
            title="No alerts yet."
            message="Search for a home, then tap “Tell me when one is listed” below the results."
          >
            <BrowseButton />
          </EmptyState>
        }
      />
      {alertToDelete && (
        <ActionSheet
          title="Delete this alert?"
          message={joinParts([formatAreaFilter(alertToDelete.filters.area), formatFilters(alertToDelete.filters)])}
          actionLabel="Delete"
          isDestructive
          action={deleteAction}
          onClose={() => setAlertToDelete(undefined)}
        />
      )}
    </Screen>
  );
}
