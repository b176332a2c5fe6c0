// Every function takes plain text and escapes it, except in a parameter whose name ends in `Html`.
import type { Language } from '@house-hunting/domain/i18n/languages';
import type { ListingPreview } from '@house-hunting/domain/listings/listing-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import { renderIcon, type IconName } from '../page-icons.ts';
import { renderPage, renderStyles } from '../page-layout.ts';
import type { LinkPage } from './link-handler.ts';

const STYLES_HTML = renderStyles(`
.home, .card { display: flex; align-items: center; gap: 12px; margin: 14px 0; }
.home img { flex: none; width: 72px; height: 72px; border-radius: 14px; }
.home b, .card b { display: block; line-height: 1.3; }
.card { padding: 16px; border-radius: 18px; background: var(--surface); }
.card b { font-size: 18px; }
.card svg { width: 28px; height: 28px; color: var(--primary); }
.card.success { background: var(--container); }
.card.warning { background: var(--warning-container); }
.card.warning svg { color: var(--warning); }
.action.plain { background: none; color: var(--primary); }
.action.danger { background: none; color: var(--error); }
details[open] summary, summary::-webkit-details-marker { display: none; }
details button.danger { border: 1px solid; }
.note { display: block; padding: 12px 0; text-align: center; }
section { margin-top: 16px; border-top: 2px solid var(--surface); }
.row { display: flex; flex-wrap: wrap; align-items: end; gap: 8px; }
.row .action { flex: auto; width: auto; margin: 0; }
.field { flex: 11rem; margin-top: 12px; color: var(--secondary); }
.field input { width: 100%; height: 52px; padding: 0 16px; border: 1px solid var(--secondary);
  border-radius: 14px; font: inherit; background: none; color: var(--text); }
.card input { flex: none; width: 24px; height: 24px; accent-color: var(--primary); }
`);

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

/** The title names nobody, because a link preview shows it. */
export function renderLinkPage(bodyHtml: string, language: Language): string {
  return renderPage({
    title: t('linkPage.title', { lng: language }),
    language,
    headHtml: `<meta name="robots" content="noindex">${STYLES_HTML}`,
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

/** Explains why a form changed nothing. A screen reader announces it. */
export function renderRefusalCard(title: string, detail: string): string {
  return `<div role="alert">${renderCard({ icon: 'alert', tone: 'warning', title, detail })}</div>`;
}

/** Submits its form with the field `name` set to `value`. */
export function renderButton(name: string, value: string, { label, icon, variant }: Action): string {
  const attributes = `class="action ${variant ?? ''}" name="${escapeHtml(name)}" value="${escapeHtml(value)}"`;
  return `<button ${attributes}>${icon ? renderIcon(icon) : ''}${escapeHtml(label)}</button>`;
}

export function renderLink(url: string, { label, icon, variant }: Action): string {
  return `<a class="action ${variant ?? ''}" href="${escapeHtml(url)}">${icon ? renderIcon(icon) : ''}${escapeHtml(label)}</a>`;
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

export function renderInvalidForm(language: Language): LinkPage {
  return { statusCode: 422, bodyHtml: renderMessage('failure', language) + renderBackLink(language) };
}
