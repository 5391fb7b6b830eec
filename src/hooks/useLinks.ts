import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device';
import { useAppDispatch } from '@/store/hooks';
import { getServerUrl } from '@/store/serverUrl';
import { showErrorToast } from '@/utils/toast';

import { useLanguage } from './useLanguage';

const ALLOWED_SCHEME = /^(https?|mailto|tel):/i;

interface Links {
  /** Opens an `http`, `https`, `mailto` or `tel` link and refuses any other. */
  openLink: (url: string) => Promise<void>;
  openLegalPage: (page: 'terms' | 'privacy') => Promise<void>;
  shareItem: (
    kind: 'news' | 'events' | 'organizations',
    item: { id: string; title: string },
  ) => Promise<void>;
}

export function useLinks(): Links {
  const { t } = useTranslation();
  const { links } = useDevice();
  const dispatch = useAppDispatch();
  const language = useLanguage();

  const reportFailure = (): void => showErrorToast(t('common.linkFailed'));
  const getPageUrl = (path: string): string => dispatch(getServerUrl(`${path}?lang=${language}`));

  async function openLink(url: string): Promise<void> {
    if (!ALLOWED_SCHEME.test(url)) return reportFailure();
    await links.openUrl(url).catch(reportFailure);
  }

  return {
    openLink,
    openLegalPage: (page) => openLink(getPageUrl(`/legal/${page}`)),
    shareItem: (kind, { id, title }) =>
      links.shareLink({ title, url: getPageUrl(`/share/${kind}/${id}`) }).catch(reportFailure),
  };
}
