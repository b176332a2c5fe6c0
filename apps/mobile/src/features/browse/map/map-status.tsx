import type { MapMarkerList } from '@house-hunting/domain/search/search-schemas';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ApiQuery } from '../../../api/use-api-query';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Caption } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/use-announcement';

export function MapRetryButton({ query }: { query: ApiQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('browse.map.retry')}
      icon={RotateCwIcon}
      variant="floating"
      isSmall
      onPress={query.reloadData}
      style={styles.status}
    />
  );
}

export function MapMessage({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <Card style={[styles.status, styles.message]}>
      <Caption weight="bold" color="text">
        {text}
      </Caption>
    </Card>
  );
}

export function MapStatus({ query }: { query: ApiQuery<MapMarkerList> }): ReactElement | null {
  const { t } = useTranslation();
  if (query.isValidating) return <MapMessage text={t('browse.map.searching')} />;
  if (query.error) return <MapRetryButton query={query} />;
  return query.data?.markers.length === 0 ? <MapMessage text={t('browse.map.empty')} /> : null;
}

const styles = StyleSheet.create({
  status: { alignSelf: 'center', margin: SPACING.md },
  message: { paddingVertical: 10 },
});
