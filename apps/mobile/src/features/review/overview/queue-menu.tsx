import { formatKes, formatNumber } from '@house-hunting/domain/money/kes';
import type { Overview, QueueSummary } from '@house-hunting/domain/reviews/overview-schemas';
import { millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import BanIcon from 'lucide-react-native/icons/ban';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import FlagIcon from 'lucide-react-native/icons/flag';
import HouseIcon from 'lucide-react-native/icons/house';
import ScaleIcon from 'lucide-react-native/icons/scale';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerTime } from '../../../api/use-server-time';
import { formatAge } from '../../../components/format-time';
import { joinParts } from '../../../components/join-parts';
import { useAppNavigation } from '../../../components/routes';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { CONTROL_HEIGHT, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { describeDeadline } from '../disputes/describe-deadline';

interface QueueRowProps {
  icon: LucideIcon;
  label: string;
  summary?: string;
  isUrgent?: boolean;
  onPress(): void;
}

/** The summary moves below the label when both do not fit on one line. */
function QueueRow({ icon: Icon, label, summary, isUrgent, onPress }: QueueRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-label={summary ? `${label}, ${summary}` : label} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <Icon size={22} color={colors.text} />
        <Row fill wrap justify="space-between" style={styles.texts}>
          <Text weight="semibold" style={styles.label}>
            {label}
          </Text>
          {summary !== undefined && (
            <Caption
              color={isUrgent ? 'error' : 'textSecondary'}
              weight={isUrgent ? 'bold' : undefined}
              style={styles.label}
            >
              {summary}
            </Caption>
          )}
        </Row>
        <ChevronRightIcon size={18} color={colors.textSecondary} />
      </Row>
    </Touchable>
  );
}

/** `8 · oldest 20 h` */
function formatQueue({ count, oldestAt, amountKes }: QueueSummary & { amountKes?: number }, now: Date): string {
  if (oldestAt === null) return t('review.overview.none');
  return joinParts([
    formatNumber(count),
    amountKes !== undefined && formatKes(amountKes),
    t('review.overview.oldest', { age: formatAge(oldestAt, now) }),
  ]);
}

/** `1 · due in 3 h`, for the dispute that is due first. */
function describeDisputeQueue(
  { count, oldestAt }: QueueSummary,
  now: Date,
): Pick<QueueRowProps, 'summary' | 'isUrgent'> {
  if (oldestAt === null) return { summary: t('review.overview.none') };
  const { text, isUrgent } = describeDeadline(oldestAt, now);
  return { summary: joinParts([formatNumber(count), text]), isUrgent };
}

/** The queues open without `overview` too, so that its failure does not stop the verifier's work. */
export function QueueMenu({ overview }: { overview: Overview | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useServerTime(millisecondsInMinute);
  const queues = overview?.queues;
  return (
    <Card style={styles.card}>
      <QueueRow
        icon={HouseIcon}
        label={t('review.overview.listings')}
        summary={queues && formatQueue(queues.listings, now)}
        onPress={() => navigation.navigate('ReviewQueue')}
      />
      <QueueRow
        icon={ScaleIcon}
        label={t('refunds.disputes.title')}
        {...(queues && describeDisputeQueue(queues.disputes, now))}
        onPress={() => navigation.navigate('Disputes')}
      />
      <QueueRow
        icon={FlagIcon}
        label={t('review.reports.title')}
        summary={queues && formatQueue(queues.listingReports, now)}
        onPress={() => navigation.navigate('ListingReports')}
      />
      <QueueRow
        icon={BanknoteIcon}
        label={t('refunds.payouts.title')}
        summary={queues && formatQueue(queues.refundPayouts, now)}
        onPress={() => navigation.navigate('RefundPayouts')}
      />
      <QueueRow
        icon={BanIcon}
        label={t('review.suspensions.title')}
        summary={
          overview &&
          (overview.suspensionCount === 0 ? t('review.overview.none') : formatNumber(overview.suspensionCount))
        }
        onPress={() => navigation.navigate('Suspensions')}
      />
      <QueueRow
        icon={SearchIcon}
        label={t('refunds.lookup.title')}
        onPress={() => navigation.navigate('ReviewSearch')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  row: { minHeight: CONTROL_HEIGHT, paddingVertical: SPACING.xs },
  texts: { columnGap: SPACING.sm },
  label: { flexShrink: 1 },
});
