import type { LinksAdapter } from '@/device/links';

export interface FakeLinks extends LinksAdapter {
  /** The URL schemes of the installed apps, such as `dgis`. */
  installedSchemes: string[];
  openedUrls: string[];
  sharedUrls: string[];
  copiedTexts: string[];
  settingsOpenCount: number;
}

export function createFakeLinks(): FakeLinks {
  const links: FakeLinks = {
    installedSchemes: [],
    openedUrls: [],
    sharedUrls: [],
    copiedTexts: [],
    settingsOpenCount: 0,
    openUrl: async (url) => void links.openedUrls.push(url),
    canOpenUrl: async (url) => links.installedSchemes.some((name) => url.startsWith(`${name}:`)),
    openSettings: async () => void (links.settingsOpenCount += 1),
    shareLink: async ({ url }) => void links.sharedUrls.push(url),
    copyText: async (text) => void links.copiedTexts.push(text),
  };
  return links;
}
