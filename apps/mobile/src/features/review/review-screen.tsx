import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/use-api-query';
import { ReloadNotice, SectionFallback } from '../../components/queries/error-state';
import { Screen, TabHeader } from '../../components/screen/screen';
import { RefreshableBody } from '../../components/screen/screen-body';
import { ActivitySection } from './overview/activity-section';
import { QueueMenu } from './overview/queue-menu';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  // Every return reloads the counts, because the list that the verifier just saw may be newer than they are.
  const query = useApiQuery(['overview'], (apiClient) => apiClient.getOverview(), { staleAfterMs: 0 });
  return (
    <Screen>
      <TabHeader title={t('review.title')} />
      <RefreshableBody onRefresh={query.reloadData}>
        {query.data && <ReloadNotice query={query} />}
        <QueueMenu overview={query.data} />
        {query.data ? <ActivitySection activity={query.data.activity} /> : <SectionFallback query={query} />}
      </RefreshableBody>
    </Screen>
  );
}
