import type { Language } from '@house-hunting/domain/i18n/languages';
import { getListingPath } from '@house-hunting/domain/links/shared-links';
import type { ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import { formatSize } from '@house-hunting/domain/listings/listing-texts';
import { formatKes } from '@house-hunting/domain/money/kes';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import type { IconName } from '../page-icons.ts';
import { renderStyles } from '../page-layout.ts';
import { renderMessage, renderPublicPage, type Visitor } from '../public-page.ts';
import type { Alternatives, GoneReason } from './public-listing-service.ts';

/** `comparison` is for a comparison whose listings are all gone. */
type GonePageName = GoneReason | 'comparison';

const GONE_ICONS: Record<GonePageName, IconName> = {
  unconfirmed: 'clock',
  underReview: 'clock',
  let: 'lock',
  removed: 'house',
  comparison: 'house',
};

export const ALTERNATIVE_STYLES_HTML = renderStyles(`
.homes { display: grid; grid-template-columns: repeat(auto-fill, minmax(max(8em, 40%), 1fr)); gap: 16px 12px;
  margin-top: 12px; }
.homes a { font-size: 14px; color: inherit; text-decoration: none; }
.homes img { display: block; width: 100%; height: auto; aspect-ratio: 4 / 3; margin-bottom: 8px; border-radius: 14px; }
.homes b { font-size: 16px; }
`);

/** Keeps the page's language. */
export function getListingHref(listingId: string, language: Language): string {
  return `${getListingPath(listingId)}?lang=${language}`;
}

/** `KES 9,500 / month` */
export function renderRent(rentKes: number, lng: Language): string {
  return `<b>${formatKes(rentKes)}</b> <span class="secondary">${t('pages.listing.perMonth', { lng })}</span>`;
}

function renderListingCard(listing: ListingSummary, lng: Language): string {
  return `<a href="${getListingHref(listing.id, lng)}">
<img src="${escapeHtml(listing.photoUrls[0])}?size=small" alt="" width="400" height="300" loading="lazy">
<div>${renderRent(listing.rentKes, lng)}</div>
<div class="secondary">${escapeHtml(listing.areaName)} · ${formatSize(listing, lng)}</div></a>`;
}

export function renderAlternatives({ kind, listings }: Alternatives, lng: Language): string {
  if (listings.length === 0) return '';
  return `<section><h2>${t(`pages.alternatives.${kind}`, { lng })}</h2>
<div class="homes">${listings.map((listing) => renderListingCard(listing, lng)).join('')}</div></section>`;
}

export function renderGonePage(visitor: Visitor, reason: GonePageName, alternatives: Alternatives): string {
  const lng = visitor.language;
  const message = {
    icon: GONE_ICONS[reason],
    title: t(`pages.gone.${reason}.title`, { lng }),
    detail: t(`pages.gone.${reason}.detail`, { lng }),
  };
  return renderPublicPage(visitor, {
    title: message.title,
    description: message.detail,
    stylesHtml: ALTERNATIVE_STYLES_HTML,
    bodyHtml: renderMessage(message) + renderAlternatives(alternatives, lng),
  });
}
