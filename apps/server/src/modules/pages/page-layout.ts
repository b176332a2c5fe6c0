import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@house-hunting/domain/i18n/languages';
import escapeHtml from 'escape-html';

interface Page {
  language: Language;
  title: string;
  headHtml?: string;
  bodyHtml: string;
}

const STYLES = `
:root { --background: #fff; --text: #14201b; --secondary: #5b6660; --primary: #0b6b4b; --on-primary: #fff; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0f1512; --text: #eef2ef; --secondary: #a3afa8; --primary: #4cc79a; --on-primary: #05261a; }
}
body { margin: 0 auto; max-width: 36rem; padding: 20px; font: 16px/1.5 system-ui, sans-serif;
  background: var(--background); color: var(--text); overflow-wrap: anywhere; }
header { display: flex; align-items: center; gap: 8px; margin: -10px 0 10px; font-weight: 700; }
header svg { box-sizing: border-box; width: 28px; height: 28px; padding: 5px; border-radius: 8px; fill: none;
  background: var(--primary); stroke: var(--on-primary); stroke-width: 2; stroke-linejoin: round; }
nav { margin-left: auto; }
nav a { display: inline-block; padding: 10px 0 10px 12px; font-weight: 400; }
h1 { margin: 16px 0 8px; font-size: 24px; line-height: 1.25; }
h2 { margin: 24px 0 4px; font-size: 18px; }
p, ul { margin: 8px 0; }
ul, ol { padding-left: 20px; }
a { color: var(--primary); }
img { width: 100%; aspect-ratio: 4 / 3; object-fit: cover; border-radius: 18px; }
.secondary { color: var(--secondary); }
.button { display: block; margin: 20px 0; padding: 14px; border-radius: 14px; font-weight: 700;
  text-align: center; text-decoration: none; background: var(--primary); color: var(--on-primary); }
`;

const LOGO_SVG = '<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M3 10l9-8 9 8v11H3zM9 21v-9h6v9"/></svg>';

function renderLanguageSwitch(currentLanguage: Language): string {
  const links = LANGUAGES.filter((language) => language !== currentLanguage).map(
    (language) =>
      `<a href="?lang=${language}" lang="${language}" hreflang="${language}">${LANGUAGE_NAMES[language]}</a>`,
  );
  return `<nav>${links.join('')}</nav>`;
}

/** `title` is plain text. The caller escapes every value that it places in `headHtml` and `bodyHtml`. */
export function renderPage({ language, title, headHtml = '', bodyHtml }: Page): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escapeHtml(title)} · House Hunting</title>
${headHtml}
<style>${STYLES}</style>
</head>
<body><header>${LOGO_SVG}House Hunting${renderLanguageSwitch(language)}</header><main>${bodyHtml}</main></body>
</html>`;
}
