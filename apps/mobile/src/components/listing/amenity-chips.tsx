import { AMENITIES, type Amenity } from '@house-hunting/domain/listings/listing-enums';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { getAmenityAppearance } from './listing-labels';

export function AmenityChips({
  amenities,
  onChange,
}: {
  amenities: Amenity[];
  onChange(amenities: Amenity[]): void;
}): ReactElement {
  function toggleAmenity(toggledAmenity: Amenity): void {
    const nextAmenities = amenities.includes(toggledAmenity)
      ? amenities.filter((amenity) => amenity !== toggledAmenity)
      : [...amenities, toggledAmenity];
    // An amenity that only a newer server knows has no chip, and stays selected.
    const unknownAmenities = amenities.filter((amenity) => !AMENITIES.includes(amenity));
    onChange([...AMENITIES.filter((amenity) => nextAmenities.includes(amenity)), ...unknownAmenities]);
  }

  return (
    <Row gap="sm" wrap>
      {AMENITIES.map((amenity) => (
        <Chip
          key={amenity}
          {...getAmenityAppearance(amenity)}
          isSelected={amenities.includes(amenity)}
          onPress={() => toggleAmenity(amenity)}
        />
      ))}
    </Row>
  );
}
