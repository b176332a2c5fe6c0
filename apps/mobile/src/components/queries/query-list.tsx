import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../../api/error-messages';
import type { Action } from '../../api/use-action';
import type { ApiQuery } from '../../api/use-api-query';
import type { Paging } from '../../api/use-paged-query';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING, type SpacingName } from '../../ui/tokens';
import { usePullToRefresh } from '../screen/use-pull-to-refresh';
import { QueryFallback, ReloadNotice } from './error-state';
import { RowListSkeleton } from './skeletons';

interface QueryListProps<Item> {
  query: ApiQuery<unknown> & { paging?: Paging };
  /** Undefined until the query has data. */
  items: Item[] | undefined;
  getKey(item: Item): string;
  /** FlashList reuses a row's components for other items, so a component with state needs the item's `key`. */
  renderItem(item: Item): ReactElement;
  emptyState: ReactElement | null;
  skeleton?: ReactElement;
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
  gap?: SpacingName;
}

function LoadMoreStatus({ action }: { action: Action }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  if (!action.error)
    return <ActivityIndicator aria-label={t('common.loadingMore')} color={colors.primary} style={styles.loadMore} />;
  return (
    <Column gap="sm" align="center" style={styles.loadMore}>
      <Caption align="center">{getErrorMessage(action.error)}</Caption>
      <Button label={t('common.loadMore')} variant="secondary" isSmall onPress={action.runAction} />
    </Column>
  );
}

/** A virtualized list with every state of its query. Cached items are shown in preference to an error. */
export function QueryList<Item>({
  query,
  items,
  getKey,
  renderItem,
  emptyState,
  skeleton = <RowListSkeleton />,
  header,
  footer,
  gap = 'md',
}: QueryListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(query.reloadData);
  useScrollToTop(listRef);
  const loadMoreAction = query.paging?.hasMore ? query.paging.loadMoreAction : undefined;

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={{ paddingBottom: SPACING[gap] }}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {items && <ReloadNotice query={query} />}
          {header}
        </Column>
      }
      ListEmptyComponent={items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={
        <View style={{ paddingBottom: insets.bottom + SPACING.lg }}>
          {loadMoreAction ? <LoadMoreStatus action={loadMoreAction} /> : footer}
        </View>
      }
      onEndReached={() => loadMoreAction?.runAction()}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen },
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  // The bottom padding clears a floating button.
  loadMore: { paddingTop: SPACING.lg, paddingBottom: 72 },
});
