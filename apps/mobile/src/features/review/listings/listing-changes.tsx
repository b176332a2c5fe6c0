import type { ListingTerms } from '@house-hunting/domain/listings/listing-schemas';
import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { formatNumber } from '@house-hunting/domain/money/kes';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../../components/join-parts';
import {
  formatSize,
  getAmenityAppearance,
  getListingTypeLabel,
  NOT_STATED,
} from '../../../components/listing/listing-labels';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';
import { Row } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';

export interface ListingVersion {
  terms: ListingTerms;
  details: UnlockedListing;
}

function formatOptionalKes(amountKes: number | null): string {
  return amountKes === null ? NOT_STATED : formatNumber(amountKes);
}

/** The text of each compared field, by its label. */
function describeVersion({ terms, details }: ListingVersion): Record<string, string> {
  return {
    Title: terms.title,
    Type: joinParts([getListingTypeLabel(terms.type), terms.bedrooms > 0 && formatSize(terms)]),
    Rent: formatNumber(terms.rentKes),
    'Monthly extras': formatOptionalKes(terms.monthlyChargesKes),
    Deposits: formatOptionalKes(terms.depositKes),
    'Deposit note': terms.depositNote,
    Amenities: terms.amenities.map((amenity) => getAmenityAppearance(amenity).label).join(', '),
    Description: terms.description,
    Area: `${terms.areaName}, ${terms.county}`,
    Pin: `${details.lat}, ${details.lng}`,
    'How to find it': details.arrivalNote ?? '',
    Contacts: details.contacts.map(({ name, role, phone }) => `${name} (${role}) ${formatPhone(phone)}`).join('\n'),
  };
}

export function ListingChanges({
  approved,
  current,
}: {
  approved: ListingVersion;
  current: ListingVersion;
}): ReactElement {
  const approvedTexts = describeVersion(approved);
  const changes = Object.entries(describeVersion(current)).filter(([label, text]) => text !== approvedTexts[label]);
  const newPhotoNumbers = current.terms.photoUrls.flatMap((url, index) =>
    approved.terms.photoUrls.includes(url) ? [] : index + 1,
  );
  const hasChanges = changes.length + newPhotoNumbers.length > 0;

  return (
    <Card gap="sm">
      <Caption weight="bold">
        {hasChanges ? 'Changed since approval' : 'No reviewed field has changed since approval'}
      </Caption>
      {newPhotoNumbers.length > 0 && <DetailRow label="New photos" value={`Photo ${newPhotoNumbers.join(', ')}`} />}
      {changes.map(([label, text]) => (
        <Row key={label} wrap style={styles.change}>
          <Text color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <Text color="textSecondary" style={[styles.value, styles.replaced]}>
            {approvedTexts[label]}
          </Text>
          <Text weight="bold" style={styles.value}>
            {text || 'Removed'}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  change: { columnGap: SPACING.sm },
  label: { flexGrow: 1 },
  value: { flexShrink: 1 },
  replaced: { textDecorationLine: 'line-through' },
});
