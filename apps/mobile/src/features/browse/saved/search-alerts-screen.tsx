import type { SearchAlert } from '@house-hunting/domain/search/saved-search-schemas';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import BellPlusIcon from 'lucide-react-native/icons/bell-plus';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
import { formatAreas, formatFilters } from '../filter-labels';
import { SuggestionRow } from '../search/suggestion-row';
import { useSearchFilters } from '../use-search-filters';

export function SearchAlertsScreen({ navigation }: ScreenProps<'SearchAlerts'>): ReactElement {
  const { t } = useTranslation();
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
      <ScreenHeader title={t('browse.alerts.title')} />
      <QueryList
        query={query}
        items={query.data?.searchAlerts}
        getKey={(alert) => alert.id}
        renderItem={(alert) => (
          <Row gap="sm">
            <Column fill>
              <SuggestionRow
                icon={BellRingIcon}
                title={formatAreas(alert.filters)}
                detail={t('browse.alerts.detail', {
                  filters: formatFilters(alert.filters),
                  date: formatDate(alert.expiresAt),
                })}
                isAccented
                onPress={() => showResults(alert)}
              />
            </Column>
            <IconButton
              icon={TrashIcon}
              label={t('browse.alerts.deleteForArea', { area: formatAreas(alert.filters) })}
              onPress={() => setAlertToDelete(alert)}
            />
          </Row>
        )}
        gap="lg"
        footer={Boolean(query.data?.searchAlerts.length) && <Caption>{t('browse.alerts.footer')}</Caption>}
        emptyState={
          <EmptyState
            icon={BellPlusIcon}
            title={t('browse.alerts.emptyTitle')}
            message={t('browse.alerts.emptyMessage')}
          >
            <BrowseButton />
          </EmptyState>
        }
      />
      {alertToDelete && (
        <ActionSheet
          title={t('browse.alerts.deleteTitle')}
          message={joinParts([formatAreas(alertToDelete.filters), formatFilters(alertToDelete.filters)])}
          actionLabel={t('browse.alerts.delete')}
          isDestructive
          action={deleteAction}
          onClose={() => setAlertToDelete(undefined)}
        />
      )}
    </Screen>
  );
}
