import { type PreviewApp, testWithSamples } from '../fixtures';

const VARIANTS = [
  { theme: 'light', language: 'ru', width: 390, height: 844 },
  { theme: 'dark', language: 'kk', width: 320, height: 640 },
  { theme: 'dark', language: 'ru', width: 390, height: 844 },
  { theme: 'light', language: 'kk', width: 430, height: 932 },
] as const;

const ANIMATION_MS = 600;

/** Saves what `arrange` (in Russian) leaves on screen, in both themes and languages and three sizes. */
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
  });
}
