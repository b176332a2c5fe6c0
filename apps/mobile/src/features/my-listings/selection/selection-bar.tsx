import type { OwnListing, OwnListingQuery } from '@house-hunting/domain/listings/own-listing-schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ApiClient } from '../../../api/api-client';
import { useApiClient } from '../../../api/api-context';
import { useToastAction } from '../../../components/actions/use-toast-action';
import { useAndroidBack } from '../../../components/screen/use-android-back';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { CompactTextProvider, Text } from '../../../ui/text';
import { TextLink } from '../../../ui/text-link';
import { createThemedStyles } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { SelectionSheet, type SelectionAction } from './selection-sheet';
import type { ListingSelection } from './use-listing-selection';

type Filters = Pick<OwnListingQuery, 'listingId' | 'text' | 'status'>;

async function fetchAllListings(apiClient: ApiClient, filters: Filters, cursor?: string): Promise<OwnListing[]> {
  const { listings, nextCursor } = await apiClient.listOwnListings(filters, cursor);
  return nextCursor ? [...listings, ...(await fetchAllListings(apiClient, filters, nextCursor))] : listings;
}

/** "Select all" selects every listing that matches `filters`, including those of pages that are not loaded. */
export function SelectionBar({ selection, filters }: { selection: ListingSelection; filters: Filters }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const apiClient = useApiClient();
  const [action, setAction] = useState<SelectionAction>();
  const selectAllAction = useToastAction(async () => selection.addListings(await fetchAllListings(apiClient, filters)));
  const count = selection.selectedListings.length;
  useAndroidBack(action ? () => setAction(undefined) : selection.stopSelecting);

  return (
    <Column gap="md" style={styles.bar}>
      <CompactTextProvider>
        <Row gap="lg" wrap>
          <Text weight="bold" style={styles.count}>
            {t('listingBatch.selectedCount', { count })}
          </Text>
          {count > 0 && (
            <TextLink label={t('listingBatch.clear')} variant="caption" onPress={selection.startSelecting} />
          )}
          <TextLink
            label={selectAllAction.isRunning ? t('common.loading') : t('listingBatch.selectAll')}
            variant="caption"
            onPress={selectAllAction.runAction}
          />
        </Row>
        <Row gap="sm" align="stretch">
          <Button
            label={t('listingBatch.markLet.action')}
            variant="secondary"
            fill
            isDisabled={count === 0}
            onPress={() => setAction('markLet')}
          />
          <Button
            label={t('listingBatch.confirm.action')}
            fill
            isDisabled={count === 0}
            onPress={() => setAction('confirm')}
          />
        </Row>
      </CompactTextProvider>
      {action && <SelectionSheet action={action} selection={selection} onClose={() => setAction(undefined)} />}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: {
      paddingHorizontal: SPACING.screen,
      paddingVertical: SPACING.md,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    count: { flexGrow: 1 },
  }),
);
