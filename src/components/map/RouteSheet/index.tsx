import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import type { RouteSheetProps } from '@/hooks/useRouteLauncher';

export function RouteSheet({ routeLinks, onSelect, onClose }: RouteSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionSheet
      title={t('map.route.title')}
      isOpen={routeLinks.length > 0}
      options={routeLinks.map(({ appId, url }) => ({
        value: url,
        label: t(`map.route.apps.${appId}`),
        icon: 'navigate-outline',
      }))}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
