import { TYPOGRAPHY } from '../../../apps/mobile/src/ui/tokens.ts';

// react-native-web has no font scale: it reports 1, and ignores `maxFontSizeMultiplier`. This module emulates a phone's.

function createStyleSheet(fontScale) {
  const scaleLength = (length) => `calc(${length}px * min(${fontScale}, var(--max-font-scale, ${fontScale})))`;
  const textRules = Object.values(TYPOGRAPHY).map(
    ({ fontSize, lineHeight }) => `[style*="font-size: ${fontSize}px"] {
      font-size: ${scaleLength(fontSize)} !important;
      line-height: ${scaleLength(lineHeight)} !important;
    }`,
  );
  return `${textRules.join('\n')}
    :is(input, textarea) { font-size: ${scaleLength(TYPOGRAPHY.body.fontSize)} !important; line-height: normal !important; }`;
}

/** Runs in the page. */
function applyStyleSheet({ fontScale, styleSheet }) {
  window.fontScale = fontScale;
  document.adoptedStyleSheets = [new CSSStyleSheet()];
  document.adoptedStyleSheets[0].replaceSync(styleSheet);
}

/** Runs in the page. Scales the text of a server-rendered page, as the text zoom of an Android WebView does. */
function scaleStyleRules(fontScale) {
  for (const { cssRules } of document.styleSheets) {
    for (const { selectorText, style } of cssRules) {
      if (selectorText && style.fontSize.endsWith('px'))
        document.adoptedStyleSheets[0].insertRule(
          `${selectorText} { font-size: calc(${style.fontSize} * ${fontScale}); }`,
          document.adoptedStyleSheets[0].cssRules.length,
        );
    }
  }
}

/** Runs in the page. */
function copyMaxFontScales() {
  for (const element of document.querySelectorAll(':is([dir="auto"], input)')) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1].return;
    // Only the components between the element and its parent element render this text.
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const maxFontScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxFontScale) element.style.setProperty('--max-font-scale', maxFontScale);
    }
  }
}

/** Makes `useWindowDimensions` report the scale of `setFontScale`, from the next resize of the viewport. */
export function enableFontScale(page) {
  return page.context().route('**/_expo/static/js/web/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('{fontScale:1,', '{fontScale:window.fontScale??1,');
    await route.fulfill({ response, body });
  });
}

export async function setFontScale(page, fontScale) {
  await page.evaluate(applyStyleSheet, { fontScale, styleSheet: fontScale === 1 ? '' : createStyleSheet(fontScale) });
  if (fontScale === 1) return;

  const isApp = (await page.locator('#root').count()) > 0;
  await (isApp ? page.evaluate(copyMaxFontScales) : page.evaluate(scaleStyleRules, fontScale));
}
