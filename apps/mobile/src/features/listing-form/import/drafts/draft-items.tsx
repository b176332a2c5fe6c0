import { formatSize } from '@house-hunting/domain/listings/listing-texts';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ignoreError } from '../../../../api/ignore-error';
import { saveDraft, type ImportedDraft } from '../../../../api/storage/listing-drafts';
import { useSignedInState } from '../../../../api/viewer-context';
import { joinParts } from '../../../../components/join-parts';
import { STEP_INDEXES } from '../../../../components/listing/listing-form-values';
import { useAppNavigation } from '../../../../components/routes';
import { Button } from '../../../../ui/button';
import { IconButton } from '../../../../ui/icon-button';
import { Row } from '../../../../ui/layout';
import { Caption } from '../../../../ui/text';
import { SPACING } from '../../../../ui/tokens';
import { Touchable } from '../../../../ui/touchable';
import { BuildingHeader, UnitSummary } from '../building-list';
import { hasGap, listDraftGaps } from '../draft-gaps';
import { listGapBadges } from '../gap-badges';

function useOpenDraft(): (draft: ImportedDraft, stepIndex: number) => void {
  const navigation = useAppNavigation();
  const { draftStore } = useSignedInState().storage;
  return (storedDraft, stepIndex) => {
    // The form reads the stored draft, which the store holds before it is written.
    const draft = { ...storedDraft, stepIndex };
    saveDraft(draftStore, draft).catch(ignoreError);
    navigation.navigate('ListingForm', { draft });
  };
}

export function DraftBuildingHeader({
  firstDraft,
  drafts,
}: {
  firstDraft: ImportedDraft;
  drafts: ImportedDraft[];
}): ReactElement {
  const { t } = useTranslation();
  const openDraft = useOpenDraft();
  const draftWithoutPin = drafts.find(({ values }) => hasGap(values, 'pin'));
  return (
    <BuildingHeader
      name={firstDraft.importedRow.buildingName}
      areaName={firstDraft.values.areaName}
      unitCount={drafts.length}
    >
      {draftWithoutPin && (
        <Button
          label={t('listingImport.drafts.setPin')}
          icon={MapPinIcon}
          variant="secondary"
          isSmall
          onPress={() => openDraft(draftWithoutPin, STEP_INDEXES.location)}
        />
      )}
    </BuildingHeader>
  );
}

/** Opens the form at the step of the draft's first gap. */
export function DraftRow({ draft, onDiscard }: { draft: ImportedDraft; onDiscard(): void }): ReactElement {
  const { t } = useTranslation();
  const openDraft = useOpenDraft();
  const { values } = draft;
  const { type, bedrooms } = values;
  const [firstGap] = listDraftGaps(values);
  return (
    <Row align="flex-start" style={styles.row}>
      <Touchable onPress={() => openDraft(draft, firstGap?.stepIndex ?? STEP_INDEXES.details)} style={styles.summary}>
        <UnitSummary
          photo={values.photos[0]}
          title={type === null || bedrooms === null ? values.title : formatSize({ type, bedrooms })}
          subtitle={'title' in draft.importedRow.sheetHashes ? values.title : undefined}
          badges={firstGap ? listGapBadges(values) : [{ label: t('listingImport.drafts.ready'), tone: 'primary' }]}
        >
          <Caption>
            {joinParts([
              values.rentKes && t('listingImport.drafts.rent', { amount: values.rentKes }),
              t('listingImport.row.vacantCount', { count: values.vacantUnitCount }),
            ])}
          </Caption>
        </UnitSummary>
      </Touchable>
      <IconButton
        icon={TrashIcon}
        label={t('myListings.draft.discardLabel', { title: values.title })}
        variant="plain"
        onPress={onDiscard}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -SPACING.md }, summary: { flex: 1 } });
