import type { FakeLinks } from '../../device/links';

/** Opens web links in a new tab and shares a link by opening its page. */
export function connectBrowserLinks(links: FakeLinks): void {
  links.installedSchemes = ['dgis', 'yandexnavi', 'yandexmaps'];
  // An automated browser only records the links.
  if (navigator.webdriver) return;
  links.openUrl = async (url) => void window.open(url, '_blank', 'noopener');
  links.shareLink = ({ url }) => links.openUrl(url);
  links.copyText = (text) => navigator.clipboard.writeText(text);
}
