import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/device';
import { useTheme } from '@/hooks/useTheme';
import { radii } from '@/theme';
import { type Coordinates, createRegion, REGION_WIDTHS } from '@/utils/region';

import { MapPin, type MapPinProps } from '../MapPin';

interface Props extends Pick<MapPinProps, 'icon' | 'hue'> {
  position: Coordinates;
}

/** A still map of one place that fills its parent. Wrap it in a `Touchable` to open `/location`. */
export function LocationMap({ position, icon = 'location', hue }: Props): ReactNode {
  const { t } = useTranslation();
  const { MapView, Marker } = useDevice().map;
  const { isDark } = useTheme();
  return (
    <View aria-hidden style={styles.map}>
      <MapView
        key={`${position.lat},${position.lng}`}
        initialRegion={createRegion(position, REGION_WIDTHS.street)}
        isDark={isDark}
        isInteractive={false}
        bottomInset={radii.sheet}
      >
        <Marker position={position} label={t('map.place')}>
          <MapPin icon={icon} hue={hue} />
        </Marker>
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, pointerEvents: 'none' } });
