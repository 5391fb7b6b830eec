import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from '@/components/layout/ScrollPage';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/device';
import type { MapCamera } from '@/device/map';
import { useDistanceText } from '@/hooks/useDistanceText';
import { useRouteLauncher } from '@/hooks/useRouteLauncher';
import { useStyles, useTheme } from '@/hooks/useTheme';
import { useUserPosition } from '@/hooks/useUserPosition';
import { spacing, type Theme } from '@/theme';
import { type Coordinates, createRegion, REGION_WIDTHS } from '@/utils/region';

import { LocateButton } from '../LocateButton';
import { MapPin } from '../MapPin';
import { RouteSheet } from '../RouteSheet';

interface Props {
  position: Coordinates;
  title: string;
}

/** An interactive map of one place, with its distance and the route to it. */
export function PlaceMap({ position, title }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();
  const { MapView, Marker } = useDevice().map;
  const userPosition = useUserPosition().position;
  const distanceText = useDistanceText(position);
  const { openRoute, routeSheet } = useRouteLauncher();
  const paddingBottom = useBottomPadding();
  const camera = useRef<MapCamera>(null);

  return (
    <>
      <View style={styles.map}>
        <MapView
          ref={camera}
          initialRegion={createRegion(position, REGION_WIDTHS.street)}
          isDark={isDark}
          userPosition={userPosition}
        >
          <Marker position={position} label={title}>
            <MapPin icon="location" isSelected />
          </Marker>
        </MapView>
        <View style={styles.locate}>
          <LocateButton onLocate={(region) => camera.current?.moveTo(region)} />
        </View>
      </View>
      <View style={[styles.panel, { paddingBottom }]}>
        <Row gap={spacing.md}>
          <Text variant="heading" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {distanceText && <Text color="textSecondary">{distanceText}</Text>}
        </Row>
        <Button label={t('map.route.action')} icon="navigate" onPress={() => openRoute(position)} />
      </View>
      <RouteSheet {...routeSheet} />
    </>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    map: { flex: 1 },
    locate: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
    panel: { gap: spacing.md, padding: spacing.gutter, backgroundColor: colors.surface },
    title: { flex: 1 },
  });
}
