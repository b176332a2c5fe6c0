// Every function takes plain text and escapes it, except in a parameter whose name ends in `Html`.
import type { Language } from '@house-hunting/domain/i18n/languages';
import escapeHtml from 'escape-html';
import type { FastifyRequest } from 'fastify';
import { t } from 'i18next';
import type { Config } from '../../config/config.ts';
import { renderIcon, type IconName } from './page-icons.ts';
import { renderPage, renderStyles } from './page-layout.ts';
import { getPageLanguage } from './page-reply.ts';

export interface Visitor {
  language: Language;
  /** The app's page in the store of the visitor's phone, if the app is published there. */
  storeUrl: string | undefined;
}

interface PublicPage {
  /** A link preview shows `title`, `description` and the photo at `coverUrl`. */
  title: string;
  description: string;
  coverUrl?: string;
  /** The path that the app opens. Without it the app opens its first screen. */
  appPath?: string;
  stylesHtml?: string;
  bodyHtml: string;
}

interface Message {
  icon: IconName;
  title: string;
  detail: string;
}

const STYLES_HTML = renderStyles(`
.message { margin: 32px 0; text-align: center; }
.message svg { width: 72px; height: 72px; padding: 20px; border-radius: 50%; background: var(--surface); }
.message h1 { margin-bottom: 8px; }
footer { position: sticky; bottom: 0; z-index: 1; display: flex; gap: 12px; padding: 12px 20px;
  border-top: 1px solid var(--border); background: var(--background); }
footer .action { flex: auto; width: auto; min-width: 35%; margin: 0; padding: 8px; }
`);

export function getVisitor(request: FastifyRequest, { publishedApp = {} }: Config): Visitor {
  const { playStoreUrl, appStoreUrl } = publishedApp;
  const userAgent = request.headers['user-agent'] ?? '';
  const language = getPageLanguage(request);
  if (/iPhone|iPad/.test(userAgent)) return { language, storeUrl: appStoreUrl };
  return { language, storeUrl: userAgent.includes('Android') ? playStoreUrl : (playStoreUrl ?? appStoreUrl) };
}

/** The whole content of a page that has nothing else to show, as the app's `EmptyState`. */
export function renderMessage({ icon, title, detail }: Message): string {
  return `<div class="message">${renderIcon(icon)}<h1>${escapeHtml(title)}</h1>
<p class="secondary">${escapeHtml(detail)}</p></div>`;
}

function renderAppActions({ language: lng, storeUrl }: Visitor, appPath: string | undefined): string {
  // A browser does not pass a link to its own host to an app, so this one has the app's scheme.
  const appUrl = `househunting:/${appPath ?? '/'}`;
  const openLabel = appPath ? t('pages.app.openHere', { lng }) : t('pages.app.open', { lng });
  const links = [
    `<a class="action ${storeUrl ? '' : 'primary'}" href="${escapeHtml(appUrl)}">${escapeHtml(openLabel)}</a>`,
    storeUrl &&
      `<a class="action primary" href="${escapeHtml(storeUrl)}">${escapeHtml(t('pages.app.get', { lng }))}</a>`,
  ];
  return `<footer>${links.join('')}</footer>`;
}

function renderPreviewTags({ title, description, coverUrl }: PublicPage): string {
  const imageUrl = coverUrl && `${coverUrl}/preview.jpg`;
  const properties = { site_name: 'House Hunting', type: 'website', title, description, image: imageUrl };
  const tags = Object.entries(properties).map(
    ([name, content]) => content && `<meta property="og:${name}" content="${escapeHtml(content)}">`,
  );
  if (imageUrl) tags.push('<meta name="twitter:card" content="summary_large_image">');
  return `<meta name="description" content="${escapeHtml(description)}">${tags.join('')}`;
}

/** A page that a shared link opens. It has link preview tags, and leads to the app. */
export function renderPublicPage(visitor: Visitor, page: PublicPage): string {
  return renderPage({
    language: visitor.language,
    title: page.title,
    headHtml: renderPreviewTags(page) + STYLES_HTML + (page.stylesHtml ?? ''),
    bodyHtml: page.bodyHtml,
    footerHtml: renderAppActions(visitor, page.appPath),
  });
}

/** It offers only a reload, which `href=""` does. */
export function renderRetryPage(language: Language, reason: 'busy' | 'failure'): string {
  const title = t(`pages.${reason}.title`, { lng: language });
  const detail = t(`pages.${reason}.detail`, { lng: language });
  return renderPage({
    language,
    title,
    headHtml: STYLES_HTML,
    bodyHtml: `${renderMessage({ icon: reason === 'busy' ? 'clock' : 'alert', title, detail })}
<a class="action primary" href="">${escapeHtml(t('pages.retry', { lng: language }))}</a>`,
  });
}

export function renderBrokenLinkPage(visitor: Visitor): string {
  const title = t('pages.brokenLink.title', { lng: visitor.language });
  const detail = t('pages.brokenLink.detail', { lng: visitor.language });
  return renderPublicPage(visitor, {
    title,
    description: detail,
    bodyHtml: renderMessage({ icon: 'missing', title, detail }),
  });
}
