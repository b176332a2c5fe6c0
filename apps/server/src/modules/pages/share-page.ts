import type { Language } from '@house-hunting/domain/i18n/languages';
import { formatKes } from '@house-hunting/domain/money/kes';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import type { Dependencies } from '../../dependencies.ts';
import { toListingPreview } from '../listings/listing-mappers.ts';
import { findApprovedListing } from '../listings/listing-repository.ts';
import { renderPage } from './page-layout.ts';

export function renderUnlistedPage(language: Language): string {
  return renderPage({
    language,
    title: t('pages.unlisted.title', { lng: language }),
    bodyHtml: `<h1>${escapeHtml(t('pages.unlisted.heading', { lng: language }))}</h1>
<p class="secondary">${escapeHtml(t('pages.unlisted.message', { lng: language }))}</p>
<a class="action primary" href="househunting://">${escapeHtml(t('pages.unlisted.openApp', { lng: language }))}</a>`,
  });
}

/** Shows the cover, title, area and rent only. Returns undefined unless the listing is approved. */
export async function renderSharePage(
  { database, config }: Dependencies,
  listingId: string,
  language: Language,
): Promise<string | undefined> {
  const listing = await findApprovedListing(database, listingId);
  if (!listing) return undefined;

  const title = escapeHtml(listing.title);
  const summary = escapeHtml(
    t('pages.share.summary', { rent: formatKes(listing.rentKes), area: listing.areaName, lng: language }),
  );
  const coverUrl = escapeHtml(toListingPreview(listing, config.publicUrl).photoUrls[0]);
  return renderPage({
    language,
    title: listing.title,
    headHtml: `<meta property="og:site_name" content="House Hunting">
<meta property="og:type" content="website">
<meta property="og:url" content="${escapeHtml(config.publicUrl)}/homes/${listing.id}">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${summary}">
<meta property="og:image" content="${coverUrl}/preview.jpg">`,
    bodyHtml: `<img width="100%" src="${coverUrl}" alt="${escapeHtml(t('pages.share.coverPhoto', { lng: language }))}">
<h1>${title}</h1>
<p>${summary}</p>
<a class="action primary" href="househunting://homes/${listing.id}">${escapeHtml(t('pages.share.openInApp', { lng: language }))}</a>
<p class="secondary">${escapeHtml(t('pages.share.advice', { lng: language }))}</p>`,
  });
}
