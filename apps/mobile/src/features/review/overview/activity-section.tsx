import { formatKes, formatNumber } from '@house-hunting/domain/money/kes';
import type { Overview } from '@house-hunting/domain/reviews/overview-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/card';
import { Row, Section } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { FeeChart } from './fee-chart';

function StatTile({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Card isFilled style={styles.tile}>
      <Text variant="title">{value}</Text>
      <Caption>{label}</Caption>
    </Card>
  );
}

function formatAnswerRate({ answeredCount, bookingCount }: Overview['activity']['answerRate']): string {
  return bookingCount === 0 ? '–' : `${Math.round((100 * answeredCount) / bookingCount)}%`;
}

export function ActivitySection({ activity }: { activity: Overview['activity'] }): ReactElement {
  const { t } = useTranslation();
  const { dailyFees, refunds, letToSeekerCount, answerRate } = activity;
  const feeCount = dailyFees.reduce((sum, day) => sum + day.count, 0);
  const feeAmountKes = dailyFees.reduce((sum, day) => sum + day.amountKes, 0);
  return (
    <Section title={t('review.overview.period', { dayCount: dailyFees.length })}>
      <Row gap="sm" align="stretch" wrap>
        <StatTile value={formatKes(feeAmountKes)} label={t('review.overview.fees', { count: feeCount })} />
        <StatTile value={formatKes(refunds.amountKes)} label={t('review.overview.refunds', { count: refunds.count })} />
      </Row>
      <FeeChart dailyFees={dailyFees} />
      <Row gap="sm" align="stretch" wrap>
        <StatTile value={formatAnswerRate(answerRate)} label={t('review.overview.bookingsAnswered')} />
        <StatTile value={formatNumber(letToSeekerCount)} label={t('review.overview.homesTaken')} />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: '48%', gap: 0 } });
