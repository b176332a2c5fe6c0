import { formatKes } from '@house-hunting/domain/money/kes';
import type { DailyFees } from '@house-hunting/domain/reviews/overview-schemas';
import { formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { Caption } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../../ui/tokens';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

/** Monday is 0. */
function getWeekdayIndex(instant: string): number {
  return Number(formatNairobiTime(instant, 'i')) - 1;
}

/** One bar for each day. The last one is today's. */
export function FeeChart({ dailyFees }: { dailyFees: DailyFees[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const weekdays = t('review.overview.weekdays', { returnObjects: true });
  const weekdayInitials = t('review.overview.weekdayInitials', { returnObjects: true });
  const maxAmountKes = Math.max(1, ...dailyFees.map((day) => day.amountKes));
  return (
    <Row gap="sm" align="flex-end">
      {dailyFees.map(({ startsAt, amountKes }, index) => (
        <Column
          key={startsAt}
          fill
          gap="xs"
          accessible
          role="img"
          aria-label={`${weekdays[getWeekdayIndex(startsAt)]}: ${formatKes(amountKes)}`}
        >
          <View
            style={[
              styles.bar,
              index < dailyFees.length - 1 && styles.pastBar,
              { height: Math.max(MIN_BAR_HEIGHT, (amountKes / maxAmountKes) * MAX_BAR_HEIGHT) },
            ]}
          />
          <Caption align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {weekdayInitials[getWeekdayIndex(startsAt)]}
          </Caption>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: { borderRadius: 6, backgroundColor: colors.primary },
    pastBar: { opacity: 0.35 },
  }),
);
