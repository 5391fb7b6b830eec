import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapPin } from '@/components/map/MapPin';
import { Card } from '@/components/ui/Card';
import { useDevice } from '@/device';
import { useTheme } from '@/hooks/useTheme';
import { type Coordinates, createRegion, REGION_WIDTHS } from '@/utils/region';

interface Props {
  position: Coordinates;
  onChange: (position: Coordinates) => void;
}

/** A map whose pin moves with a press or a drag. */
export function PinPicker({ position, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { MapView, Marker } = useDevice().map;
  const { isDark } = useTheme();
  return (
    <Card style={styles.map}>
      <MapView
        initialRegion={createRegion(position, REGION_WIDTHS.district)}
        isDark={isDark}
        onPress={onChange}
      >
        <Marker position={position} label={t('map.place')} onDragEnd={onChange}>
          <MapPin icon="location" isSelected />
        </Marker>
      </MapView>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 220 } });
