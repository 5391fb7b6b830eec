import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useUserPosition } from '@/hooks/useUserPosition';
import { createRegion, type Region, REGION_WIDTHS } from '@/utils/region';

/** Asks for the user's position and reports the region around it. */
export function LocateButton({ onLocate }: { onLocate: (region: Region) => void }): ReactNode {
  const { t } = useTranslation();
  const { requestPosition } = useUserPosition();

  async function locateUser(): Promise<void> {
    const position = await requestPosition();
    if (position) onLocate(createRegion(position, REGION_WIDTHS.district));
  }

  return (
    <IconButton icon="locate" variant="floating" label={t('map.locate')} onPress={locateUser} />
  );
}
