import type { Listing, ListingTerms } from '@house-hunting/domain/listings/listing-schemas';
import { formatFloor, formatSize, formatWaterDays } from '@house-hunting/domain/listings/listing-texts';
import { countCalendarDays, formatDate } from '@house-hunting/domain/time/nairobi-time';
import { t } from 'i18next';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import BedDoubleIcon from 'lucide-react-native/icons/bed-double';
import BusFrontIcon from 'lucide-react-native/icons/bus-front';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import DropletsIcon from 'lucide-react-native/icons/droplets';
import SofaIcon from 'lucide-react-native/icons/sofa';
import ToiletIcon from 'lucide-react-native/icons/toilet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerTime } from '../../api/use-server-time';
import { Column, Row, Section } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { CostBreakdown } from './cost-breakdown';
import { FactTiles, type Fact } from './fact-tiles';
import { getAmenityAppearance, getFurnishingLabel, getListingTypeLabel, getToiletLabel } from './listing-labels';

function listFacts(terms: ListingTerms, now: Date): Fact[] {
  const { floor, hasLift, waterDaysPerWeek, stageWalkMinutes, toilet, furnishing, availableFrom } = terms;
  const sizeDetail = terms.bedrooms > 0 ? getListingTypeLabel(terms.type) : t('listingParts.facts.oneRoom');

  const facts = [
    { icon: BedDoubleIcon, title: formatSize(terms), detail: floor === null ? sizeDetail : formatFloor(floor) },
  ];
  if (waterDaysPerWeek !== null)
    facts.push({
      icon: DropletsIcon,
      title: t('listingParts.fields.waterDaysPerWeek'),
      detail: formatWaterDays(waterDaysPerWeek),
    });
  if (stageWalkMinutes !== null)
    facts.push({
      icon: BusFrontIcon,
      title: t('listingParts.facts.walk', { count: stageWalkMinutes }),
      detail: t('listingParts.facts.toStage'),
    });
  if (toilet !== null)
    facts.push({ icon: ToiletIcon, title: t('listingParts.fields.toilet'), detail: getToiletLabel(toilet) });
  if (furnishing !== null)
    facts.push({ icon: SofaIcon, title: t('listingParts.fields.furnishing'), detail: getFurnishingLabel(furnishing) });
  if (hasLift !== null)
    facts.push({
      icon: ArrowUpDownIcon,
      title: hasLift ? t('listingParts.fields.hasLift') : t('listingParts.facts.noLift'),
      detail: hasLift ? t('listingParts.facts.inBlock') : t('listingParts.facts.stairsOnly'),
    });
  if (availableFrom !== null) {
    facts.push({
      icon: CalendarIcon,
      title: t('listingParts.facts.moveIn'),
      detail:
        countCalendarDays(now, availableFrom) > 0
          ? t('listingParts.facts.fromDate', { date: formatDate(availableFrom) })
          : t('listingParts.facts.now'),
    });
  }
  return facts;
}

/** A listing's facts, amenities, description and costs, as seekers and verifiers both see them. */
export function ListingTermsView({ terms }: { terms: ListingTerms & Pick<Listing, 'contactRoles'> }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useServerTime();

  return (
    <Column gap="xl">
      <FactTiles facts={listFacts(terms, now)} />
      {terms.amenities.length > 0 && (
        <Section title={t('listingParts.fields.amenities')}>
          <Row wrap style={styles.amenities}>
            {terms.amenities.map((amenity) => {
              const { icon: Icon, label } = getAmenityAppearance(amenity);
              return (
                <Row key={amenity} gap="md" style={styles.amenity}>
                  <Icon size={20} color={colors.text} />
                  <Text>{label}</Text>
                </Row>
              );
            })}
          </Row>
        </Section>
      )}
      {terms.description !== '' && (
        <Section title={t('listingParts.facts.about')}>
          <Text>{terms.description}</Text>
        </Section>
      )}
      <Section title={t('listingParts.costs.title')}>
        <CostBreakdown costs={terms} />
      </Section>
    </Column>
  );
}

const styles = StyleSheet.create({
  amenities: { rowGap: SPACING.md },
  amenity: { minWidth: '50%' },
});
