import { useFocusEffect } from '@react-navigation/native';
import CheckIcon from 'lucide-react-native/icons/check';
import InfoIcon from 'lucide-react-native/icons/info';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isImportedDraft, type DraftStore, type ImportedDraft } from '../../../../api/storage/listing-drafts';
import { useSignedInState } from '../../../../api/viewer-context';
import { DiscardDraftsSheet } from '../../../../components/listing/discard-drafts-sheet';
import type { ScreenProps } from '../../../../components/routes';
import { Screen, ScreenFooter, ScreenHeader } from '../../../../components/screen/screen';
import { ScreenBody } from '../../../../components/screen/screen-body';
import { Button } from '../../../../ui/button';
import { EmptyState } from '../../../../ui/empty-state';
import { IconButton } from '../../../../ui/icon-button';
import { Notice } from '../../../../ui/notice';
import { Caption } from '../../../../ui/text';
import { TextLink } from '../../../../ui/text-link';
import { BuildingList, toBuildingItems } from '../building-list';
import { CountTiles } from '../count-tiles';
import { hasGap, listDraftGaps } from '../draft-gaps';
import { DraftBuildingHeader, DraftRow } from './draft-items';
import { AgentFeeGapSheet, ContactGapSheet } from './fill-gap-sheets';
import { SubmitSheet } from './submit-sheet';

const FILTERS = ['ready', 'photos', 'pin'] as const;
/** One answer can fill these in every draft. */
const COMMON_GAPS = ['contact', 'agentFee'] as const;

/** The store keeps the last edited draft first, but the list keeps the sheet's order. */
function compareDrafts(first: ImportedDraft, second: ImportedDraft): number {
  return first.importedRow.rowNumber - second.importedRow.rowNumber || (first.listingId < second.listingId ? -1 : 1);
}

/** Follows the store only while the screen is focused, so that the form's autosave does not render the list behind it. */
function useImportedDrafts(draftStore: DraftStore): ImportedDraft[] {
  const [drafts, setDrafts] = useState(draftStore.getState().drafts);
  useFocusEffect(
    useCallback(() => {
      setDrafts(draftStore.getState().drafts);
      return draftStore.subscribe((state) => setDrafts(state.drafts));
    }, [draftStore]),
  );
  return drafts.filter(isImportedDraft).sort(compareDrafts);
}

export function ImportedDraftsScreen({ navigation }: ScreenProps<'ImportedDrafts'>): ReactElement {
  const { t } = useTranslation();
  const { draftStore } = useSignedInState().storage;
  const drafts = useImportedDrafts(draftStore);
  const [selectedFilter, setFilter] = useState<(typeof FILTERS)[number]>();
  const [openSheet, setOpenSheet] = useState<'submit' | (typeof COMMON_GAPS)[number]>();
  const [idsToDiscard, setIdsToDiscard] = useState<string[]>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const groups = {
    ready: drafts.filter(({ values }) => listDraftGaps(values).length === 0),
    photos: drafts.filter(({ values }) => hasGap(values, 'photos')),
    pin: drafts.filter(({ values }) => hasGap(values, 'pin')),
    contact: drafts.filter(({ values }) => hasGap(values, 'contact')),
    agentFee: drafts.filter(({ values }) => hasGap(values, 'agentFee')),
  };
  const filter = selectedFilter && groups[selectedFilter].length > 0 ? selectedFilter : undefined;

  const items = toBuildingItems(filter ? groups[filter] : drafts, {
    getBuildingKey: ({ importedRow }) => importedRow.buildingKey,
    getUnitKey: ({ listingId }) => listingId,
    renderHeader: (firstDraft, buildingDrafts) => (
      <DraftBuildingHeader firstDraft={firstDraft} drafts={buildingDrafts} />
    ),
    renderUnit: (draft) => <DraftRow draft={draft} onDiscard={() => setIdsToDiscard([draft.listingId])} />,
  });
  const header = (
    <>
      <CountTiles
        tiles={FILTERS.map((value) => ({
          value,
          label: t(`listingImport.tiles.${value}`),
          count: groups[value].length,
        }))}
        selectedValue={filter}
        onSelect={setFilter}
      />
      {COMMON_GAPS.filter((kind) => groups[kind].length > 1).map((kind) => (
        <Notice
          key={kind}
          tone="warning"
          icon={InfoIcon}
          title={t(`listingImport.fill.${kind}.notice`, { total: groups[kind].length })}
        >
          <TextLink
            label={t('listingImport.fill.open')}
            variant="caption"
            color="warning"
            onPress={() => setOpenSheet(kind)}
          />
        </Notice>
      ))}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('listingImport.drafts.title')}>
        {drafts.length > 1 && (
          <IconButton
            icon={TrashIcon}
            label={t('listingImport.drafts.discardAll')}
            onPress={() => setIdsToDiscard(drafts.map(({ listingId }) => listingId))}
          />
        )}
      </ScreenHeader>
      {drafts.length > 0 ? (
        <>
          <BuildingList items={items} header={header} />
          <ScreenFooter>
            {groups.ready.length > 0 ? (
              <Button
                label={t('listingImport.drafts.submit', { count: groups.ready.length })}
                onPress={() => setOpenSheet('submit')}
              />
            ) : (
              <Caption>{t('listingImport.drafts.noneReady')}</Caption>
            )}
          </ScreenFooter>
        </>
      ) : (
        <ScreenBody>
          <EmptyState
            icon={CheckIcon}
            title={t('listingImport.drafts.emptyTitle')}
            message={t('listingImport.drafts.emptyMessage')}
          >
            <Button label={t('listingImport.done')} onPress={navigation.goBack} />
          </EmptyState>
        </ScreenBody>
      )}
      {openSheet === 'submit' && <SubmitSheet readyDrafts={groups.ready} onClose={closeSheet} />}
      {openSheet === 'contact' && <ContactGapSheet drafts={groups.contact} onClose={closeSheet} />}
      {openSheet === 'agentFee' && <AgentFeeGapSheet drafts={groups.agentFee} onClose={closeSheet} />}
      {idsToDiscard && (
        <DiscardDraftsSheet
          title={t('listingImport.drafts.discardTitle', { count: idsToDiscard.length })}
          listingIds={idsToDiscard}
          onClose={() => setIdsToDiscard(undefined)}
        />
      )}
    </Screen>
  );
}
