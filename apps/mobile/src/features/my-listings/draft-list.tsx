import type { OwnListing } from '@house-hunting/domain/listings/own-listing-schemas';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import PencilIcon from 'lucide-react-native/icons/pencil';
import SheetIcon from 'lucide-react-native/icons/sheet';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isImportedDraft, type ListingDraft } from '../../api/storage/listing-drafts';
import { useSignedInState } from '../../api/viewer-context';
import { DiscardDraftsSheet } from '../../components/listing/discard-drafts-sheet';
import { DraftPhotoImage } from '../../components/listing/draft-photo-image';
import { useTitleLineCount } from '../../components/listing/use-title-line-count';
import { useAppNavigation } from '../../components/routes';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { MenuCard } from './menu-card';

function DraftCard({ draft, onDiscard }: { draft: ListingDraft; onDiscard(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const titleLineCount = useTitleLineCount();
  const title = draft.values.title.trim() || t('myListings.draft.untitled');
  return (
    <MenuCard
      menuButton={{ icon: TrashIcon, label: t('myListings.draft.discardLabel', { title }), onPress: onDiscard }}
      summary={
        <Touchable onPress={() => navigation.navigate('ListingForm', { draft })}>
          <Row gap="md">
            <DraftPhotoImage photo={draft.values.photos[0]} size="thumbnail" style={styles.thumbnail} />
            <Column fill gap="xs">
              <View>
                <Text weight="bold" numberOfLines={titleLineCount}>
                  {title}
                </Text>
                <Caption>{t('myListings.draft.finish')}</Caption>
              </View>
              <Badge
                label={draft.original ? t('myListings.draft.editBadge') : t('myListings.draft.badge')}
                tone="neutral"
                icon={PencilIcon}
              />
            </Column>
          </Row>
        </Touchable>
      }
    />
  );
}

function ImportedDraftsCard({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('ImportedDrafts')}>
      <Card isFilled>
        <Row gap="md">
          <SheetIcon size={24} color={colors.primary} />
          <Column fill>
            <Text weight="bold">{t('listingImport.drafts.count', { count })}</Text>
            <Caption>{t('listingImport.drafts.open')}</Caption>
          </Column>
          <ChevronRightIcon size={18} color={colors.textSecondary} />
        </Row>
      </Card>
    </Touchable>
  );
}

/** A new draft whose listing is in `listings` was submitted after all, so only the listing shows. */
export function DraftList({ listings = [] }: { listings: OwnListing[] | undefined }): ReactElement {
  const { t } = useTranslation();
  const { draftStore } = useSignedInState().storage;
  const drafts = useStore(draftStore, (state) => state.drafts).filter(
    (draft) => draft.original || !listings.some(({ id }) => id === draft.listingId),
  );
  const importedCount = drafts.filter(isImportedDraft).length;
  const [listingIdToDiscard, setListingIdToDiscard] = useState<string>();

  return (
    <>
      {importedCount > 0 && <ImportedDraftsCard count={importedCount} />}
      {drafts
        .filter((draft) => !isImportedDraft(draft))
        .map((draft) => (
          <DraftCard key={draft.listingId} draft={draft} onDiscard={() => setListingIdToDiscard(draft.listingId)} />
        ))}
      {listingIdToDiscard !== undefined && (
        <DiscardDraftsSheet
          title={t('myListings.draft.discardTitle')}
          listingIds={[listingIdToDiscard]}
          onClose={() => setListingIdToDiscard(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 72, height: 72, borderRadius: RADIUS.control } });
