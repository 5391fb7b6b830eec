import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStyles, useTheme } from '@/hooks/useTheme';
import { type ColorName, type Hue, radii, sizes, spacing, type Theme } from '@/theme';
import { pinShadow } from '@/theme/mapStyles';

export interface MapPinProps {
  icon?: IconName;
  /** Short text after the icon, such as a rate or a count. */
  text?: string;
  /** How many items the pin stands for, in a corner badge. */
  count?: number;
  hue?: Hue | 'primary';
  isSelected?: boolean;
  /** Draws the pin hollow, with a moon. */
  isClosed?: boolean;
}

function getPinColors({ hue = 'primary', isSelected, isClosed }: MapPinProps): {
  background: ColorName;
  content: ColorName;
} {
  if (isSelected) return { background: 'accent', content: 'onAccent' };
  if (isClosed) return { background: 'surface', content: 'textSecondary' };
  return { background: hue, content: 'onPrimary' };
}

/** Memoized, because each move of the camera re-renders every marker. */
export const MapPin = memo(function MapPin(props: MapPinProps): ReactNode {
  const { icon, text, count, isSelected, isClosed } = props;
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { background, content } = getPinColors(props);
  return (
    // Android rasterizes a marker from its first native view, which must not be flattened away.
    <View collapsable={false} style={styles.frame}>
      <View
        style={[
          styles.pin,
          { backgroundColor: colors[background] },
          isClosed && !isSelected && styles.closed,
          isSelected && styles.selected,
          text !== undefined && styles.withText,
        ]}
      >
        {icon && <Icon name={icon} size={isSelected ? 22 : 16} color={content} />}
        {text !== undefined && (
          <Text variant="caption" weight="bold" color={content} tabular allowFontScaling={false}>
            {text}
          </Text>
        )}
      </View>
      {count !== undefined && (
        <View style={[styles.badge, styles.countBadge]}>
          <Text variant="badge" color="onInverse" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
      {isClosed && (
        <View style={[styles.badge, styles.closedBadge]}>
          <Icon name="moon" size={9} color="onInverse" />
        </View>
      )}
    </View>
  );
});

const PIN_SIZE = 34;

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    // The padding completes the touch target and keeps the shadow inside the marker's bitmap.
    frame: { padding: (sizes.touchTarget - PIN_SIZE) / 2 },
    pin: {
      minWidth: PIN_SIZE,
      height: PIN_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: colors.surface,
      boxShadow: pinShadow,
    },
    closed: { borderColor: colors.textSecondary },
    selected: { minWidth: 46, height: 46 },
    withText: { paddingHorizontal: 7 },
    closedBadge: { top: 2, right: 2, width: 15, height: 15 },
    countBadge: { top: 0, right: 0, minWidth: 16, paddingHorizontal: spacing.xs },
    badge: {
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.inverse,
    },
  });
}
