import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@house-hunting/domain/i18n/languages';
import escapeHtml from 'escape-html';
import { FONT_STYLES } from './page-fonts.ts';
import { renderIcon } from './page-icons.ts';

interface Page {
  language: Language;
  title: string;
  headHtml?: string;
  bodyHtml: string;
  /** Stays at the bottom of the screen. */
  footerHtml?: string;
}

// The colors and sizes are the app's tokens. Every page carries these rules, and a link page has a limit of 10 kB.
const STYLES = `${FONT_STYLES}
:root { color-scheme: light dark; --background: #fff; --surface: #f6f5f1; --border: #e6e4de; --text: #14201b;
  --secondary: #5b6660; --primary: #0b6b4b; --on-primary: #fff; --container: #e4f2eb; --warning: #8a5300;
  --warning-container: #fff3dc; --error: #b3261e; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0f1512; --surface: #1a221e; --border: #2b3530; --text: #eef2ef; --secondary: #a3afa8;
    --primary: #4cc79a; --on-primary: #05261a; --container: #143528; --warning: #f2bf63; --warning-container: #3a2b0e;
    --error: #ff9b92; }
}
* { box-sizing: border-box; }
body { display: flex; flex-direction: column; min-height: 100vh; min-height: 100dvh; max-width: 38rem; margin: auto;
  font: 500 16px/1.4 Figtree, system-ui, sans-serif; background: var(--background); color: var(--text);
  overflow-wrap: anywhere; }
main { flex: 1; padding: 0 20px 24px; }
svg { flex: none; width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round;
  stroke-linejoin: round; }
header { display: flex; flex-wrap: wrap; align-items: center; gap: 0 8px; padding: 4px 20px; font-weight: 700; }
header svg { width: 30px; height: 30px; padding: 6px; border-radius: 9px; background: var(--primary);
  color: var(--on-primary); }
header a { margin-left: auto; padding: 14px 0 14px 12px; font-size: 14px; color: inherit; }
h1 { margin: 12px 0 4px; font-size: 24px; line-height: 1.25; }
h2 { margin: 24px 0 8px; font-size: 18px; }
p, ul { margin: 8px 0; }
h1 + p { margin: 0 0 16px; }
ul, ol { padding-left: 20px; }
a { color: var(--primary); }
b { font-weight: 700; }
img { object-fit: cover; background: var(--surface); }
.secondary { color: var(--secondary); }
.action { display: flex; align-items: center; justify-content: center; gap: 8px; width: 100%; min-height: 52px;
  margin: 12px 0; padding: 8px 12px; border: 0; border-radius: 14px; font: inherit; font-weight: 700; line-height: 1.25;
  text-align: center; text-decoration: none; cursor: pointer; background: var(--surface); color: var(--text); }
a:active, .action:active { opacity: 0.7; }
.action.primary { background: var(--primary); color: var(--on-primary); }
`;

function renderLanguageSwitch(currentLanguage: Language): string {
  const links = LANGUAGES.filter((language) => language !== currentLanguage).map(
    (language) =>
      `<a href="?lang=${language}" lang="${language}" hreflang="${language}">${LANGUAGE_NAMES[language]}</a>`,
  );
  return links.join('');
}

/** Omits the whitespace that CSS does not need. */
export function renderStyles(styles: string): string {
  return `<style>${styles.replace(/\s*([{};])\s*|([:,]) /g, '$1$2')}</style>`;
}

const STYLES_HTML = renderStyles(STYLES);

/** `title` is plain text. The caller escapes every value that it places in the other parts. */
export function renderPage({ language, title, headHtml = '', bodyHtml, footerHtml = '' }: Page): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escapeHtml(title)} · House Hunting</title>
${STYLES_HTML}
${headHtml}
</head>
<body><header>${renderIcon('house')}House Hunting${renderLanguageSwitch(language)}</header>
<main>${bodyHtml}</main>${footerHtml}</body>
</html>`;
}
