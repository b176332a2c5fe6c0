import { BEDROOM_FILTERS, type SearchFilters } from '@house-hunting/domain/search/search-schemas';
import DropletsIcon from 'lucide-react-native/icons/droplets';
import SofaIcon from 'lucide-react-native/icons/sofa';
import ToiletIcon from 'lucide-react-native/icons/toilet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmenityChips } from '../../../components/listing/amenity-chips';
import { Chip } from '../../../ui/chip';
import { Row, Section } from '../../../ui/layout';
import { SPACING } from '../../../ui/tokens';
import { toggleBedrooms } from '../edit-filters';

/** The sections of the filter sheet for a listing's size, water, toilet, furnishing and amenities. */
export function AttributeFilters({
  filters,
  onChange,
}: {
  filters: SearchFilters;
  onChange(filters: SearchFilters): void;
}): ReactElement {
  const { t } = useTranslation();
  const {
    bedrooms = [],
    amenities = [],
    hasDailyWater = false,
    hasPrivateToilet = false,
    isFurnished = false,
  } = filters;
  const bedroomLabels = [t('browse.filters.bedsitter'), '1', '2', '3+'] as const;

  return (
    <>
      <Section title={t('browse.filters.bedrooms')}>
        <Row wrap style={styles.bedrooms}>
          <Chip
            label={t('browse.filters.any')}
            isSelected={bedrooms.length === 0}
            onPress={() => onChange({ ...filters, bedrooms: undefined })}
          />
          {BEDROOM_FILTERS.map((beds) => (
            <Chip
              key={beds}
              label={bedroomLabels[beds]}
              isSelected={bedrooms.includes(beds)}
              onPress={() => onChange(toggleBedrooms(filters, beds))}
            />
          ))}
        </Row>
      </Section>
      <Section title={t('browse.filters.waterAndToilet')}>
        <Row gap="sm" wrap>
          <Chip
            icon={DropletsIcon}
            label={t('browse.filters.dailyWater')}
            isSelected={hasDailyWater}
            onPress={() => onChange({ ...filters, hasDailyWater: !hasDailyWater })}
          />
          <Chip
            icon={ToiletIcon}
            label={t('browse.filters.privateToilet')}
            isSelected={hasPrivateToilet}
            onPress={() => onChange({ ...filters, hasPrivateToilet: !hasPrivateToilet })}
          />
        </Row>
      </Section>
      <Section title={t('listingParts.fields.furnishing')}>
        <Row>
          <Chip
            icon={SofaIcon}
            label={t('browse.filters.furnished')}
            isSelected={isFurnished}
            onPress={() => onChange({ ...filters, isFurnished: !isFurnished })}
          />
        </Row>
      </Section>
      <Section title={t('browse.filters.amenities')}>
        <AmenityChips
          amenities={amenities}
          onChange={(nextAmenities) => onChange({ ...filters, amenities: nextAmenities })}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ bedrooms: { rowGap: SPACING.sm, columnGap: 6 } });
