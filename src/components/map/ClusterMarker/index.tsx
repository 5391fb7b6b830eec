import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device';
import type { Coordinates } from '@/utils/region';

import { MapPin } from '../MapPin';

interface Props {
  position: Coordinates;
  count: number;
  /** There may be more items than `count`. */
  isCountPartial: boolean;
  /** The text of the pin. `count` then moves to a badge. */
  description: string | undefined;
  onPress: () => void;
}

export function ClusterMarker({
  position,
  count,
  isCountPartial,
  description,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { Marker } = useDevice().map;
  const places = t('map.cluster', { count });
  const countLabel = isCountPartial ? t('map.partialCluster', { places }) : places;
  return (
    <Marker
      position={position}
      label={description ? `${countLabel}, ${description}` : countLabel}
      onPress={onPress}
    >
      {description ? (
        <MapPin text={description} count={count} />
      ) : (
        <MapPin text={isCountPartial ? `${count}+` : String(count)} />
      )}
    </Marker>
  );
}
