// A catalog's text needs no escaping. A lister's text does.
import type { ComparisonCell } from '@house-hunting/domain/comparison/mark-best-cells';
import { listTermRows } from '@house-hunting/domain/comparison/term-rows';
import type { Language } from '@house-hunting/domain/i18n/languages';
import { getComparisonPath } from '@house-hunting/domain/links/shared-links';
import { formatSize } from '@house-hunting/domain/listings/listing-texts';
import { formatKes } from '@house-hunting/domain/money/kes';
import type { SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import { renderIcon } from '../page-icons.ts';
import { renderStyles } from '../page-layout.ts';
import { renderPublicPage, type Visitor } from '../public-page.ts';
import { getListingHref } from './alternatives.ts';

// As in the app, columns that do not fit scroll sideways, and the row labels stay in place.
const STYLES_HTML = renderStyles(`
.comparison { margin: 12px -20px; padding: 0 16px; overflow-x: auto; }
table { width: 100%; min-width: calc(var(--column-count) * min(6.3em, 42vw)); table-layout: fixed;
  border-collapse: collapse; font-size: 14px; }
th, td { padding: 2px 4px 10px; text-align: left; vertical-align: top; font-weight: 500; }
thead a { color: inherit; text-decoration: none; }
thead img { display: block; width: 100%; height: 96px; margin-bottom: 8px; border-radius: 14px; }
tbody { border-top: 1px solid var(--border); }
tbody th { padding: 10px 4px 0; font-size: 12px; font-weight: 700; color: var(--secondary); }
tbody th span { position: sticky; left: 4px; }
.reserved { font-size: 12px; color: var(--warning); }
.best { color: var(--primary); }
.best svg { width: 14px; height: 14px; margin: 0 2px -2px 0; stroke-width: 3; }
td .action { min-height: 48px; margin: 10px 0 0; }
.legend { margin: 4px 0; font-size: 14px; color: var(--secondary); }
`);

function renderColumnHeader(listing: SavedListing, lng: Language): string {
  const badge = `<b class="reserved">${t('pages.comparison.reserved', { lng })}</b>`;
  return `<th scope="col"><a href="${getListingHref(listing.id, lng)}">
<img src="${escapeHtml(listing.photoUrls[0])}?size=small" alt=""><b>${escapeHtml(listing.areaName)}</b>
<div class="secondary">${formatSize(listing, lng)}</div></a>${listing.availability === 'locked' ? badge : ''}</th>`;
}

function renderCell({ text, detail = '', isBest, isMissing }: ComparisonCell, lng: Language): string {
  const bestMark = `<span role="img" aria-label="${t('comparison.best', { lng })}">${renderIcon('check')}</span>`;
  const value = isBest ? `<b class="best">${bestMark}${text}</b>` : text;
  return `<td class="${isMissing ? 'secondary' : ''}">${value}<div class="secondary">${detail}</div></td>`;
}

function renderViewCell({ id, title }: SavedListing, lng: Language): string {
  const label = escapeHtml(t('comparison.viewHome', { title, lng }));
  return `<td><a class="action" href="${getListingHref(id, lng)}" aria-label="${label}">${t('comparison.view', { lng })}</a></td>`;
}

function renderTable(listings: SavedListing[], now: Date, lng: Language): string {
  const rows = listTermRows(listings, now, lng);
  const rowGroups = rows.map(
    ({ label, cells }) => `<tbody><tr><th scope="rowgroup" colspan="${cells.length}"><span>${label}</span></th></tr>
<tr>${cells.map((cell) => renderCell(cell, lng)).join('')}</tr></tbody>`,
  );
  const cells = rows.flatMap((row) => row.cells);
  const legends = [
    cells.some((cell) => cell.isBest) &&
      `<span class="best">${renderIcon('check')}</span> ${t('comparison.legend', { lng })}`,
    cells.some((cell) => cell.isLowerBound) && t('comparison.minimumLegend', { lng }),
  ];
  return `<div class="comparison"><table style="--column-count: ${listings.length}">
<thead><tr>${listings.map((listing) => renderColumnHeader(listing, lng)).join('')}</tr></thead>
${rowGroups.join('')}
<tbody><tr>${listings.map((listing) => renderViewCell(listing, lng)).join('')}</tr></tbody></table></div>
${legends
  .filter(Boolean)
  .map((legend) => `<p class="legend">${legend}</p>`)
  .join('')}`;
}

function formatPreviewLine({ areaName, rentKes, availability }: SavedListing, lng: Language): string {
  const key = availability === 'locked' ? 'reservedPreviewLine' : 'previewLine';
  return t(`pages.comparison.${key}`, { area: areaName, rent: formatKes(rentKes), lng });
}

/** `omittedCount` is the number of listings in the link that are not in `listings`. */
export function renderComparisonPage(
  visitor: Visitor,
  listings: SavedListing[],
  omittedCount: number,
  now: Date,
): string {
  const lng = visitor.language;
  const title = t('pages.comparison.title', { count: listings.length, lng });
  const omittedNote = `<p class="secondary">${t('comparison.omitted', { count: omittedCount, lng })}</p>`;
  return renderPublicPage(visitor, {
    title,
    description: listings.map((listing) => formatPreviewLine(listing, lng)).join(' · '),
    coverUrl: listings[0]?.photoUrls[0],
    appPath: getComparisonPath(listings.map(({ id }) => id)),
    stylesHtml: STYLES_HTML,
    bodyHtml: `<h1>${title}</h1>${omittedCount > 0 ? omittedNote : ''}${renderTable(listings, now, lng)}`,
  });
}
