// A catalog's text needs no escaping. A lister's text does.
import type { Language } from '@house-hunting/domain/i18n/languages';
import { getListingPath } from '@house-hunting/domain/links/shared-links';
import { calculateMoveInCost } from '@house-hunting/domain/listings/listing-costs';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import { formatTypeAndArea } from '@house-hunting/domain/listings/listing-texts';
import { formatKes } from '@house-hunting/domain/money/kes';
import { countCalendarDays, formatDate, formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import { renderIcon, type IconName } from '../page-icons.ts';
import { renderPublicPage, type Visitor } from '../public-page.ts';
import { ALTERNATIVE_STYLES_HTML, renderAlternatives, renderRent } from './alternatives.ts';
import {
  formatCostTotal,
  renderAmenities,
  renderCosts,
  renderDescription,
  renderFacts,
  renderViewerFeedback,
} from './listing-sections.ts';
import { LISTING_STYLES_HTML } from './listing-styles.ts';
import type { Alternatives } from './public-listing-service.ts';

interface Notice {
  icon: IconName;
  tone?: 'primary' | 'warning';
  title: string;
  detail: string;
}

function renderNotice({ icon, tone, title, detail }: Notice): string {
  return `<div class="notice ${tone ?? ''}">${renderIcon(icon)}<div><b>${title}</b> ${detail}</div></div>`;
}

/** Returns undefined while the listing can be booked. */
function findStatusNotice({ lockedUntil, hasPendingBooking }: Listing, lng: Language): Notice | undefined {
  if (lockedUntil !== null) {
    const detail = t('pages.listing.reserved.detail', { time: formatDateTime(lockedUntil, lng), lng });
    return { icon: 'lock', tone: 'warning', title: t('pages.listing.reserved.title', { lng }), detail };
  }
  if (!hasPendingBooking) return undefined;
  const detail = t('pages.listing.paying.detail', { lng });
  return { icon: 'clock', tone: 'warning', title: t('pages.listing.paying.title', { lng }), detail };
}

function renderPhotos({ photoUrls }: Listing, lng: Language): string {
  const badge = `<span class="verified">${renderIcon('verified')}${t('pages.listing.verified', { lng })}</span>`;
  const slides = photoUrls.map((photoUrl, index) => {
    const url = escapeHtml(photoUrl);
    const label = t('pages.listing.photo', { photoNumber: index + 1, lng });
    const loading = index === 0 ? 'fetchpriority="high"' : 'loading="lazy"';
    const position = photoUrls.length > 1 ? `<span class="position">${index + 1} / ${photoUrls.length}</span>` : '';
    return `<a href="${url}?size=large"><img src="${url}?size=medium" alt="${label}" ${loading}>${index === 0 ? badge : ''}${position}</a>`;
  });
  return `<div class="photos">${slides.join('')}</div>`;
}

function formatVacancy({ vacancyConfirmedAt }: Listing, now: Date, lng: Language): string {
  const dayCount = countCalendarDays(vacancyConfirmedAt, now);
  if (dayCount > 1) return t('pages.listing.vacancy.days', { count: dayCount, lng });
  return dayCount === 1 ? t('pages.listing.vacancy.yesterday', { lng }) : t('pages.listing.vacancy.today', { lng });
}

function renderHeading(listing: Listing, now: Date, lng: Language): string {
  const freeUnitCount = listing.vacantUnitCount - listing.lockedUnitCount;
  const parts = [
    escapeHtml(formatTypeAndArea(listing, lng)),
    listing.listerRole && t(`pages.listing.listerRoles.${listing.listerRole}`, { lng }),
    freeUnitCount > 1 && t('pages.listing.vacantCount', { count: freeUnitCount, lng }),
  ];
  const vacancy =
    listing.availability === 'bookable' ? `<b class="vacancy">${formatVacancy(listing, now, lng)}</b>` : '';
  const moveInCost =
    listing.depositKes === null
      ? t('pages.listing.noDeposit', { lng })
      : t('pages.listing.moveInCost', { amount: formatCostTotal(calculateMoveInCost(listing), lng), lng });
  return `<h1>${escapeHtml(listing.title)}</h1><p class="secondary">${parts.filter(Boolean).join(' · ')} ${vacancy}</p>
<div class="rent">${renderRent(listing.rentKes, lng)}</div><p class="small secondary">${moveInCost}</p>`;
}

function renderRefundNotice({ bookingFeeKes }: Listing, lng: Language): string {
  const detail = t('pages.trust.refundSummary', { fee: formatKes(bookingFeeKes), lng });
  return renderNotice({ icon: 'security', tone: 'primary', title: t('pages.trust.refundTitle', { lng }), detail });
}

function renderBookingTerms({ bookingFeeKes, lockHours, verifiedAt, updatedAt }: Listing, lng: Language): string {
  const values = {
    fee: formatKes(bookingFeeKes),
    count: lockHours,
    date: formatDate(verifiedAt ?? updatedAt, lng),
    lng,
  };
  const notices: Notice[] = [
    { icon: 'lock', title: t('pages.trust.bookingTitle', values), detail: t('pages.trust.booking', values) },
    { icon: 'security', title: t('pages.trust.claimTitle', values), detail: t('pages.trust.claim', values) },
    { icon: 'verified', title: t('pages.trust.verifiedTitle', values), detail: t('pages.trust.verified', values) },
    {
      icon: 'alert',
      tone: 'warning',
      title: t('pages.trust.depositTitle', values),
      detail: t('pages.trust.deposit', values),
    },
  ];
  const legalLinks = (['refunds', 'terms', 'privacy'] as const).map(
    (name) => `<a href="/legal/${name}?lang=${lng}">${t(`legalTitles.${name}`, { lng })}</a>`,
  );
  return `<h2>${t('pages.trust.title', { lng })}</h2>${notices.map(renderNotice).join('')}
<nav class="legal">${legalLinks.join('')}</nav>`;
}

export function renderListingPage(visitor: Visitor, listing: Listing, now: Date, alternatives?: Alternatives): string {
  const lng = visitor.language;
  const statusNotice = findStatusNotice(listing, lng);
  const summary = t('pages.listing.summary', { rent: formatKes(listing.rentKes), area: listing.areaName, lng });
  const sections = [
    renderPhotos(listing, lng),
    statusNotice && renderNotice(statusNotice),
    renderHeading(listing, now, lng),
    renderFacts(listing, now, lng),
    !statusNotice && renderRefundNotice(listing, lng),
    renderAmenities(listing, lng),
    renderDescription(listing, lng),
    renderCosts(listing, lng),
    renderViewerFeedback(listing, lng),
    alternatives && renderAlternatives(alternatives, lng),
    renderBookingTerms(listing, lng),
  ];
  return renderPublicPage(visitor, {
    title:
      listing.availability === 'locked'
        ? t('pages.listing.reserved.previewTitle', { title: listing.title, lng })
        : listing.title,
    description: statusNotice ? `${statusNotice.title} · ${summary}` : summary,
    coverUrl: listing.photoUrls[0],
    appPath: getListingPath(listing.id),
    stylesHtml: LISTING_STYLES_HTML + ALTERNATIVE_STYLES_HTML,
    bodyHtml: sections.filter(Boolean).join('\n'),
  });
}
