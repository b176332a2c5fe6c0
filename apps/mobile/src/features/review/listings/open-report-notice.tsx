import type { ListingReview } from '@house-hunting/domain/reviews/review-schemas';
import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../../api/use-server-time';
import { formatTimeAgo } from '../../../components/format-time';
import { getListingReportReasonLabel } from '../../../components/listing/listing-labels';
import { Notice } from '../../../ui/notice';
import { TextLink } from '../../../ui/text-link';
import { useDismissReport } from '../review-queries';

interface OpenReportNoticeProps {
  report: ListingReview['openReports'][number];
  onDismissed(): void;
}

export function OpenReportNotice({ report, onDismissed }: OpenReportNoticeProps): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime();
  const dismissAction = useDismissReport(report.id, onDismissed);
  return (
    <Notice
      tone="warning"
      icon={FlagIcon}
      title={t('review.reports.reported', {
        timeAgo: formatTimeAgo(report.createdAt, now),
        reason: getListingReportReasonLabel(report.reason),
      })}
      message={report.note && `“${report.note}”`}
    >
      <TextLink
        label={t('review.reports.dismissReport')}
        variant="caption"
        color="warning"
        onPress={dismissAction.runAction}
      />
    </Notice>
  );
}
