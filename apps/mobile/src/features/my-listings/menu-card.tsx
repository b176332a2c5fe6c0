import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { IconButton, type IconButtonProps } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';

/** A card in My Listings: `summary` with a button in its corner, then `children`. */
export function MenuCard({
  summary,
  menuButton,
  children,
}: PropsWithChildren<{ summary: ReactElement; menuButton: IconButtonProps }>): ReactElement {
  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Column fill>{summary}</Column>
        <View style={styles.menuButton}>
          <IconButton {...menuButton} variant="plain" />
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  menuButton: { marginTop: -10, marginRight: -SPACING.md, marginLeft: -SPACING.sm },
});
