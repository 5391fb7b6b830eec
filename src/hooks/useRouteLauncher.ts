import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDevice } from '@/device';
import type { Coordinates } from '@/utils/region';
import { buildRouteLinks, buildWebRouteUrl, type RouteLink } from '@/utils/routeLinks';
import { showErrorToast } from '@/utils/toast';

export interface RouteSheetProps {
  /** The sheet is open while there are any. */
  routeLinks: RouteLink[];
  onSelect: (url: string) => void;
  onClose: () => void;
}

interface RouteLauncher {
  /** Offers the installed navigation apps, or opens the web map if there is none. Stable. */
  openRoute: (destination: Coordinates) => Promise<void>;
  /** Render `<RouteSheet {...routeSheet} />` beside the control. */
  routeSheet: RouteSheetProps;
}

export function useRouteLauncher(): RouteLauncher {
  const { t } = useTranslation();
  const { links } = useDevice();
  const [routeLinks, setRouteLinks] = useState<RouteLink[]>([]);

  const openUrl = useCallback(
    (url: string) => links.openUrl(url).catch(() => showErrorToast(t('map.route.failed'))),
    [links, t],
  );

  const openRoute = useCallback(
    async (destination: Coordinates) => {
      Keyboard.dismiss();
      const candidates = buildRouteLinks(destination);
      const installedFlags = await Promise.all(
        candidates.map(({ url }) => links.canOpenUrl(url).catch(() => false)),
      );
      const installedLinks = candidates.filter((_link, index) => installedFlags[index]);
      if (installedLinks.length > 0) setRouteLinks(installedLinks);
      else await openUrl(buildWebRouteUrl(destination));
    },
    [links, openUrl],
  );

  return {
    openRoute,
    routeSheet: { routeLinks, onSelect: openUrl, onClose: () => setRouteLinks([]) },
  };
}
