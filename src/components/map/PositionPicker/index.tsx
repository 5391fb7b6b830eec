import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/layout/ToastHost';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/device';
import type { MapCamera } from '@/device/map';
import { useStyles, useTheme } from '@/hooks/useTheme';
import { useUserPosition } from '@/hooks/useUserPosition';
import { selectCity } from '@/store/city';
import { useAppSelector } from '@/store/hooks';
import { spacing, type Theme } from '@/theme';
import { type Coordinates, createRegion, REGION_WIDTHS } from '@/utils/region';

import { LocateButton } from '../LocateButton';
import { MapPin } from '../MapPin';

interface Props {
  /** Without it the map shows the city, and the first press places the pin. */
  initialPosition: Coordinates | null;
  title: string;
  onConfirm: (position: Coordinates) => void;
  onClose: () => void;
}

/** A full-screen map on which the editor places and drags a pin. */
export function PositionPicker({ initialPosition, title, onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { MapView, Marker } = useDevice().map;
  const { center } = useAppSelector(selectCity);
  const userPosition = useUserPosition().position;
  const [position, setPosition] = useState(initialPosition);
  const camera = useRef<MapCamera>(null);
  const regionWidth = REGION_WIDTHS[initialPosition ? 'street' : 'city'];

  return (
    <Modal
      visible={isFocused}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={styles.map}>
        <MapView
          ref={camera}
          initialRegion={createRegion(initialPosition ?? center, regionWidth)}
          isDark={isDark}
          userPosition={userPosition}
          onPress={setPosition}
        >
          {position && (
            <Marker
              position={position}
              label={t('editor.positionPicker.pin')}
              onDragEnd={setPosition}
            >
              <MapPin icon="location" isSelected />
            </Marker>
          )}
        </MapView>
        <View style={[styles.close, { top: insets.top + spacing.sm }]}>
          <IconButton
            icon="close"
            variant="floating"
            label={t('common.cancel')}
            onPress={onClose}
          />
        </View>
        <View style={styles.locate}>
          <LocateButton onLocate={(region) => camera.current?.moveTo(region)} />
        </View>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
        <Text variant="heading" role="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text color="textSecondary">{t('editor.positionPicker.instruction')}</Text>
        <Button
          label={t('common.done')}
          disabled={!position}
          onPress={() => {
            if (position) onConfirm(position);
            onClose();
          }}
        />
      </View>
      {/* A modal covers the root's toasts, such as a denied location permission. */}
      <ToastHost />
    </Modal>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    map: { flex: 1, backgroundColor: colors.background },
    close: { position: 'absolute', left: spacing.gutter },
    locate: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
    panel: { gap: spacing.sm, padding: spacing.gutter, backgroundColor: colors.surface },
  });
}
