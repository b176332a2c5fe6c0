import { formatKes, formatNumber } from '@house-hunting/domain/money/kes';
import type { Overview } from '@house-hunting/domain/reviews/overview-schemas';
import { formatCount } from '@house-hunting/domain/text/format-count';
import type { ReactElement } from 'react';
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

export function ActivitySection({ activity }: { activity: Overview['activity'] }): ReactElement {
  const { dailyFees, refunds, letToSeekerCount } = activity;
  const feeCount = dailyFees.reduce((sum, day) => sum + day.count, 0);
  const feeAmountKes = dailyFees.reduce((sum, day) => sum + day.amountKes, 0);
  return (
    <Section title={`Last ${dailyFees.length} days`}>
      <Row gap="sm" align="stretch" wrap>
        <StatTile value={formatKes(feeAmountKes)} label={formatCount(feeCount, 'booking fee')} />
        <StatTile value={formatKes(refunds.amountKes)} label={`${formatCount(refunds.count, 'refund')} sent`} />
      </Row>
      <FeeChart dailyFees={dailyFees} />
      <StatTile value={formatNumber(letToSeekerCount)} label="Homes taken by the seeker who booked" />
    </Section>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: 0 } });
