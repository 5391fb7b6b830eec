export interface LinksAdapter {
  /** Rejects if no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  canOpenUrl: (url: string) => Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  shareLink: (link: { title: string; url: string }) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}
