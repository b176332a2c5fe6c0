import type { OwnListing } from '@house-hunting/domain/listings/own-listing-schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { SelectionIndicator } from '../../../ui/selection-controls';
import { createThemedStyles } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { OwnListingSummary } from '../own-listing-card';
import { isSelectable, type ListingSelection } from './use-listing-selection';

interface SelectableListingCardProps {
  listing: OwnListing;
  selection: ListingSelection;
}

export function SelectableListingCard({ listing, selection }: SelectableListingCardProps): ReactElement {
  const styles = useStyles();
  const isChecked = selection.isSelected(listing.id);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={!isSelectable(listing)}
      onPress={() => (isChecked ? selection.removeListings([listing]) : selection.addListings([listing]))}
    >
      <Card style={[styles.card, isChecked && styles.checked]}>
        <Row gap="sm">
          <Column fill>
            <OwnListingSummary listing={listing} />
          </Column>
          {isSelectable(listing) && <SelectionIndicator role="checkbox" isChecked={isChecked} />}
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({ card: { padding: SPACING.md }, checked: { borderColor: colors.primary } }),
);
