import { FlashList } from '@shopify/flash-list';
import ImagePlusIcon from 'lucide-react-native/icons/image-plus';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DraftPhoto } from '../../../api/storage/listing-drafts';
import { joinParts } from '../../../components/join-parts';
import { DraftPhotoImage } from '../../../components/listing/draft-photo-image';
import { Badge, type BadgeProps } from '../../../ui/badge';
import { Column, Row, TextColumn } from '../../../ui/layout';
import { Caption, Heading, Text } from '../../../ui/text';
import { createThemedStyles, useColors } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';

/** One building's card is several items, so that a building with hundreds of rows is virtualized too. */
export interface BuildingListItem {
  key: string;
  /** `header` opens a card, `row` continues it and `lastRow` closes it. `plain` stands alone. */
  type: 'header' | 'row' | 'lastRow' | 'plain';
  render(): ReactElement;
}

interface BuildingRenderers<Unit> {
  getBuildingKey(unit: Unit): string;
  getUnitKey(unit: Unit): string;
  renderHeader(firstUnit: Unit, units: Unit[]): ReactElement;
  renderUnit(unit: Unit): ReactElement;
}

/** Buildings appear in the order of their first unit. */
export function toBuildingItems<Unit>(units: Unit[], renderers: BuildingRenderers<Unit>): BuildingListItem[] {
  const unitsByBuilding = new Map<string, [Unit, ...Unit[]]>();
  for (const unit of units) {
    const key = renderers.getBuildingKey(unit);
    const buildingUnits = unitsByBuilding.get(key);
    if (buildingUnits) buildingUnits.push(unit);
    else unitsByBuilding.set(key, [unit]);
  }
  return [...unitsByBuilding].flatMap(([key, buildingUnits]): BuildingListItem[] => [
    { key: `building:${key}`, type: 'header', render: () => renderers.renderHeader(buildingUnits[0], buildingUnits) },
    ...buildingUnits.map((unit, index): BuildingListItem => ({
      key: renderers.getUnitKey(unit),
      type: index === buildingUnits.length - 1 ? 'lastRow' : 'row',
      render: () => renderers.renderUnit(unit),
    })),
  ]);
}

export function BuildingList({ items, header }: { items: BuildingListItem[]; header: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => (
        <View style={[item.type !== 'plain' && styles.card, styles[item.type]]}>{item.render()}</View>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.listHeader}>
          {header}
        </Column>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const MIN_NAME_WIDTH = 120;

interface BuildingHeaderProps {
  name: string | null;
  areaName: string | undefined;
  unitCount: number;
}

/** `children` go at its end. */
export function BuildingHeader({
  name,
  areaName,
  unitCount,
  children,
}: PropsWithChildren<BuildingHeaderProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" wrap>
      <TextColumn minWidth={MIN_NAME_WIDTH}>
        <Heading numberOfLines={2}>{name ?? (areaName || t('listingImport.building.unnamed'))}</Heading>
        <Caption>
          {joinParts([name !== null && areaName, t('listingImport.building.unitCount', { count: unitCount })])}
        </Caption>
      </TextColumn>
      {children}
    </Row>
  );
}

interface UnitSummaryProps {
  photo: DraftPhoto | undefined;
  title: string;
  /** Tells apart a building's homes of one size. */
  subtitle: string | undefined;
  badges: BadgeProps[];
}

/** `children` are the lines below the title. */
export function UnitSummary({
  photo,
  title,
  subtitle,
  badges,
  children,
}: PropsWithChildren<UnitSummaryProps>): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Row gap="md" align="flex-start">
      {photo ? (
        <DraftPhotoImage photo={photo} size="thumbnail" style={styles.thumbnail} />
      ) : (
        <Column align="center" justify="center" style={[styles.thumbnail, styles.noPhoto]}>
          <ImagePlusIcon size={20} color={colors.primary} />
        </Column>
      )}
      <Column fill gap="xs">
        <View>
          <Text weight="bold">{title}</Text>
          {subtitle !== undefined && <Caption numberOfLines={2}>{subtitle}</Caption>}
          {children}
        </View>
        <Row gap="xs" wrap>
          {badges.map((badge, index) => (
            <Badge key={index} {...badge} />
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
    listHeader: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
    card: { paddingHorizontal: SPACING.lg, borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border },
    header: {
      paddingTop: SPACING.lg,
      paddingBottom: SPACING.md,
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    row: { paddingBottom: SPACING.md },
    lastRow: {
      marginBottom: SPACING.md,
      paddingBottom: SPACING.lg,
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    plain: { paddingBottom: SPACING.md },
    thumbnail: { width: 56, height: 56, borderRadius: 12 },
    noPhoto: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inputBorder },
  }),
);
