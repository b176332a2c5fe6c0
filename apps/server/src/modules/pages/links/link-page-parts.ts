// Every function takes plain text and escapes it, except in a parameter whose name ends in `Html`.
import type { Language } from '@house-hunting/domain/i18n/languages';
import type { ListingPreview } from '@house-hunting/domain/listings/listing-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import { renderPage } from '../page-layout.ts';
import type { LinkPage } from './link-handler.ts';

const STYLES = `
:root { --surface: #f6f5f1; --container: #e4f2eb; --warning: #8a5300; --warning-container: #fff3dc; --error: #b3261e; }
@media (prefers-color-scheme: dark) {
  :root { --surface: #1a221e; --container: #143528; --warning: #f2bf63; --warning-container: #3a2b0e; --error: #ff9b92; }
}
main h1 { margin-bottom: 0; }
h1 + p { margin: 4px 0 16px; }
svg.icon { flex: none; width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 2;
  stroke-linecap: round; stroke-linejoin: round; }
.home, .card { display: flex; align-items: center; gap: 12px; margin: 14px 0; }
.home img { flex: none; width: 72px; height: 72px; aspect-ratio: 1; border-radius: 14px; background: var(--surface); }
.home b, .card b { display: block; line-height: 1.3; }
.card { padding: 16px; border-radius: 18px; background: var(--surface); }
.card b { font-size: 18px; }
.card svg.icon { width: 28px; height: 28px; color: var(--primary); }
.card.success { background: var(--container); }
.card.warning { background: var(--warning-container); }
.card.warning svg.icon { color: var(--warning); }
.action { display: flex; align-items: center; justify-content: center; gap: 8px; box-sizing: border-box; width: 100%;
  min-height: 52px; margin: 12px 0; padding: 8px 12px; border: 0; border-radius: 14px; font: inherit; font-weight: 700;
  line-height: 1.25; text-decoration: none; cursor: pointer; background: var(--surface); color: var(--text); }
.action:active { opacity: 0.7; }
.action.primary { background: var(--primary); color: var(--on-primary); }
.action.plain { background: none; color: var(--primary); }
.action.danger { background: none; color: var(--error); }
details[open] summary, summary::-webkit-details-marker { display: none; }
details button.danger { border: 1px solid; }
.note { display: block; padding: 12px 0; text-align: center; }
section { margin-top: 16px; border-top: 2px solid var(--surface); }
.row { display: flex; flex-wrap: wrap; align-items: end; gap: 8px; }
.row .action { flex: auto; width: auto; margin: 0; }
.field { flex: 11rem; margin-top: 12px; color: var(--secondary); }
.field input { box-sizing: border-box; width: 100%; height: 52px; padding: 0 16px; border: 1px solid var(--secondary);
  border-radius: 14px; font: inherit; background: none; color: var(--text); }
.card input { flex: none; width: 24px; height: 24px; accent-color: var(--primary); }
`;

// From Lucide, as in the app.
const ICON_SHAPES = {
  check: '<path d="M20 6 9 17l-5-5"/>',
  clock: '<circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/>',
  alert: '<circle cx="12" cy="12" r="10"/><path d="M12 8v4m0 4h.01"/>',
  calendar: '<rect width="18" height="18" x="3" y="4" rx="2"/><path d="M8 2v4m8-4v4M3 10h18"/>',
  phone:
    '<path d="M13.8 16.6a1 1 0 0 0 1.2-.3l.4-.5A2 2 0 0 1 17 15h3a2 2 0 0 1 2 2v3a2 2 0 0 1-2 2A18 18 0 0 1 2 4a2 2 0 0 1 2-2h3a2 2 0 0 1 2 2v3a2 2 0 0 1-.8 1.6l-.5.4a1 1 0 0 0-.3 1.2 14 14 0 0 0 6.4 6.4"/>',
};

type IconName = keyof typeof ICON_SHAPES;

interface Action {
  label: string;
  icon?: IconName;
  variant?: 'primary' | 'plain' | 'danger';
}

export interface Card {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: 'success' | 'warning';
}

function renderIcon(name: IconName | undefined): string {
  return name ? `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">${ICON_SHAPES[name]}</svg>` : '';
}

/** The title names nobody, because a link preview shows it. */
export function renderLinkPage(bodyHtml: string, language: Language): string {
  return renderPage({
    title: t('linkPage.title', { lng: language }),
    language,
    headHtml: `<meta name="robots" content="noindex"><style>${STYLES}</style>`,
    bodyHtml,
  });
}

export function renderHeading(title: string, detail: string): string {
  return `<h1>${escapeHtml(title)}</h1><p class="secondary">${escapeHtml(detail)}</p>`;
}

export function renderListing({ title, areaName, rentKes, photoUrls }: ListingPreview): string {
  return `<div class="home"><img src="${escapeHtml(photoUrls[0])}?size=thumbnail" alt="">
<div><b>${escapeHtml(title)}</b><span class="secondary">${escapeHtml(areaName)} · ${formatKes(rentKes)}</span></div></div>`;
}

export function renderCard({ icon, title, detail = '', tone }: Card): string {
  return `<div class="card ${tone ?? ''}">${renderIcon(icon)}
<div><b>${escapeHtml(title)}</b><span class="secondary">${escapeHtml(detail)}</span></div></div>`;
}

/** Submits its form with the field `name` set to `value`. */
export function renderButton(name: string, value: string, { label, icon, variant }: Action): string {
  const attributes = `class="action ${variant ?? ''}" name="${escapeHtml(name)}" value="${escapeHtml(value)}"`;
  return `<button ${attributes}>${renderIcon(icon)}${escapeHtml(label)}</button>`;
}

export function renderLink(url: string, { label, icon, variant }: Action): string {
  return `<a class="action ${variant ?? ''}" href="${escapeHtml(url)}">${renderIcon(icon)}${escapeHtml(label)}</a>`;
}

/** Returns from a form's second step to the link's first page. */
export function renderBackLink(language: Language): string {
  return renderLink(`?lang=${language}`, { label: t('linkPage.back', { lng: language }), variant: 'plain' });
}

/** Posts to the page's own URL. */
export function renderForm(hiddenFields: Record<string, string>, contentHtml: string): string {
  const inputs = Object.entries(hiddenFields).map(
    ([name, value]) => `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  return `<form method="post">${inputs.join('')}${contentHtml}</form>`;
}

function renderMessage(name: 'unknown' | 'expired' | 'failure', lng: Language): string {
  return renderHeading(t(`linkPage.${name}.title`, { lng }), t(`linkPage.${name}.detail`, { lng }));
}

export function renderUnknownLink(language: Language): LinkPage {
  return { statusCode: 404, bodyHtml: renderMessage('unknown', language) };
}

export function renderExpiredLink(language: Language): LinkPage {
  return { statusCode: 410, bodyHtml: renderMessage('expired', language) };
}

export function renderFailure(statusCode: number, language: Language): LinkPage {
  return { statusCode, bodyHtml: renderMessage('failure', language) + renderBackLink(language) };
}
