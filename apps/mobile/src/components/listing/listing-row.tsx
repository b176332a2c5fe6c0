import type { ListingPreview } from '@house-hunting/domain/listings/listing-schemas';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ListingPhoto } from './listing-photo';
import { useTitleLineCount } from './use-title-line-count';

interface ListingRowProps {
  /** Null after the listing's owner deleted their data. */
  listing: ListingPreview | null;
  subtitle: string;
  onPress?(): void;
}

/** A thumbnail with the title and `subtitle`. `children` go below them. */
export function ListingRow({ listing, subtitle, onPress, children }: PropsWithChildren<ListingRowProps>): ReactElement {
  const { t } = useTranslation();
  const titleLineCount = useTitleLineCount();
  const content = (
    <Row gap="md">
      <ListingPhoto photos={listing} size="thumbnail" style={styles.thumbnail} />
      <Column fill gap="xs">
        <View>
          <Text weight="bold" numberOfLines={titleLineCount}>
            {listing?.title ?? t('listingParts.removedTitle')}
          </Text>
          <Caption>{subtitle}</Caption>
        </View>
        {children}
      </Column>
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, alignSelf: 'flex-start', borderRadius: RADIUS.control },
});
