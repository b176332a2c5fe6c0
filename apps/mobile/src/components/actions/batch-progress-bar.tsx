import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

interface BatchProgressBarProps {
  doneCount: number;
  totalCount: number;
  /** For the request rate limit to reset. */
  isWaiting: boolean;
}

export function BatchProgressBar({ doneCount, totalCount, isWaiting }: BatchProgressBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('listingBatch.progress', { doneCount, totalCount });
  return (
    <Column gap="sm">
      <Caption weight="bold" color="text">
        {label}
      </Caption>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={doneCount}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * doneCount) / totalCount}%` }]} />
      </View>
      {isWaiting && <Caption>{t('listingBatch.waiting')}</Caption>}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.border },
    fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  }),
);
