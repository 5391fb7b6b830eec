import { type PreviewApp, testWithSamples } from '../fixtures';

const VARIANTS = [
  { theme: 'light', language: 'ru', width: 390, height: 844 },
  { theme: 'dark', language: 'kk', width: 320, height: 640 },
  { theme: 'dark', language: 'ru', width: 390, height: 844 },
  { theme: 'light', language: 'kk', width: 430, height: 932 },
] as const;

const ANIMATION_MS = 600;
const LARGE_TEXT_SCALE = 1.3;

/** A browser has no system font scale, so this enlarges each text itself. Tabs keep their size. */
function enlargeText(scale: number) {
  const elements = [...document.querySelectorAll<HTMLElement>('div, span, h1, input, textarea')];
  const textStyles = elements
    .filter((element) => !element.closest('[role=tab]'))
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    })
    .filter(({ fontFamily }) => fontFamily.startsWith('Inter'));
  for (const { element, fontSize, lineHeight } of textStyles) {
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Saves what `arrange` (in Russian) leaves on screen, in both themes and languages, four sizes and with large text. */
export function defineScene(name: string, arrange: (app: PreviewApp) => Promise<void>) {
  testWithSamples(name, async ({ app, page }) => {
    await arrange(app);
    for (const { theme, language, width, height } of VARIANTS) {
      await page.setViewportSize({ width, height });
      await page.evaluate(
        (preferences) => {
          const { dispatch } = window.preview.store;
          dispatch({ type: 'preferences/themeChosen', payload: preferences.theme });
          dispatch({ type: 'preferences/languageChosen', payload: preferences.language });
        },
        { theme, language },
      );
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({ path: `screenshots/${name}.${theme}-${language}-${width}.png` });
    }

    await page.setViewportSize({ width: 360, height: 780 });
    await page.waitForTimeout(ANIMATION_MS);
    await page.evaluate(enlargeText, LARGE_TEXT_SCALE);
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `screenshots/${name}.large-text-kk-360.png` });
  });
}
