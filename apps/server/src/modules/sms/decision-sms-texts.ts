import type { Language } from '@house-hunting/domain/i18n/languages';
import { formatNumber } from '@house-hunting/domain/money/kes';
import { t } from 'i18next';
import { toSmsFragment } from './sms-texts.ts';

export type ListingSmsName = 'approved' | 'rejected' | 'takenDown' | 'contactDeclined';

export function formatListingSms(name: ListingSmsName, listingTitle: string, lng: Language): string {
  return t(`decisionSms.${name}`, { title: toSmsFragment(listingTitle, 34), lng });
}

export function formatRefundApprovedSms(bookingId: string, amountKes: number, lng: Language): string {
  return t('decisionSms.refundApproved', { bookingId, amount: formatNumber(amountKes), lng });
}

export function formatRefundDeclinedSms(bookingId: string, lng: Language): string {
  return t('decisionSms.refundDeclined', { bookingId, lng });
}
