import type { Dispute } from '@house-hunting/domain/disputes/dispute-schemas';
import { t } from 'i18next';

export function getDisputeStatusLabel(status: Dispute['status']): string {
  return t([`refunds.disputes.statuses.${status}`, 'refunds.disputes.statuses.other']);
}
