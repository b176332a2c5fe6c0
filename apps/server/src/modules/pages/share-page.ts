import { formatKes } from '@house-hunting/domain/money/kes';
import escapeHtml from 'escape-html';
import type { Dependencies } from '../../dependencies.ts';
import { toListingPreview } from '../listings/listing-mappers.ts';
import { findApprovedListing } from '../listings/listing-repository.ts';
import { renderPage } from './page-layout.ts';

export function renderUnlistedPage(): string {
  return renderPage({
    title: 'No longer listed',
    bodyHtml: `<h1>This home is no longer listed</h1>
<p class="secondary">It may have been let. Other verified homes are in the app.</p>
<a class="button" href="househunting://">Open House Hunting</a>`,
  });
}

/** Shows the cover, title, area and rent only. Returns undefined unless the listing is approved. */
export async function renderSharePage(
  { database, config }: Dependencies,
  listingId: string,
): Promise<string | undefined> {
  const listing = await findApprovedListing(database, listingId);
  if (!listing) return undefined;

  const title = escapeHtml(listing.title);
  const summary = escapeHtml(`${formatKes(listing.rentKes)} / month · ${listing.areaName}`);
  const coverUrl = escapeHtml(toListingPreview(listing, config.publicUrl).photoUrls[0]);
  return renderPage({
    title: listing.title,
    headHtml: `<meta property="og:site_name" content="House Hunting">
<meta property="og:type" content="website">
<meta property="og:url" content="${escapeHtml(config.publicUrl)}/homes/${listing.id}">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${summary}">
<meta property="og:image" content="${coverUrl}">`,
    bodyHtml: `<img src="${coverUrl}" alt="Cover photo">
<h1>${title}</h1>
<p>${summary}</p>
<a class="button" href="househunting://homes/${listing.id}">Open in House Hunting</a>
<p class="secondary">You need the House Hunting app to see all the photos and reserve this home. Never send a deposit for a home you have not seen.</p>`,
  });
}
