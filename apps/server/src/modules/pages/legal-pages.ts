import type { Language } from '@house-hunting/domain/i18n/languages';
import { formatKes } from '@house-hunting/domain/money/kes';
import type { BookingSettings, LegalPageName } from '@house-hunting/domain/settings/settings-schemas';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import type { Dependencies } from '../../dependencies.ts';
import { getBookingSettings } from '../settings/settings-repository.ts';
import { renderPage } from './page-layout.ts';

const BODY_RENDERERS: Record<LegalPageName, (lng: Language, settings: BookingSettings) => string> = {
  privacy: (lng) => t('legal.privacyHtml', { lng }) + t('legal.retentionHtml', { lng }),
  terms: (lng, { bookingFeeKes, lockHours }) =>
    t('legal.termsHtml', { fee: formatKes(bookingFeeKes), hours: lockHours, lng }),
  refunds: (lng, { lockHours }) => t('legal.refundsHtml', { hours: lockHours, lng }),
  'delete-account': (lng) => t('legal.deletionHtml', { lng }) + t('legal.retentionHtml', { lng }),
};

export async function renderLegalPage(
  { database, config }: Dependencies,
  pageName: LegalPageName,
  language: Language,
): Promise<string> {
  const title = t(`legalTitles.${pageName}`, { lng: language });
  const supportEmail = escapeHtml(config.supportEmail);
  return renderPage({
    language,
    title,
    bodyHtml: `<h1>${escapeHtml(title)}</h1>
<p class="secondary">${escapeHtml(t('legal.precedence', { lng: language }))}</p>
${BODY_RENDERERS[pageName](language, await getBookingSettings(database))}
<h2>${escapeHtml(t('legal.contactUs', { lng: language }))}</h2>
<p><a href="mailto:${supportEmail}">${supportEmail}</a></p>`,
  });
}
