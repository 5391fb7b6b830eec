import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/device';
import { useTheme } from '@/hooks/useTheme';
import { type ColorName, radii, sizes, spacing } from '@/theme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

const PALETTES = {
  page: { track: 'surfaceMuted', thumb: 'selection', idle: 'textSecondary', selected: 'text' },
  header: {
    track: 'headerSurface',
    thumb: 'headerSelection',
    idle: 'onHeader',
    selected: 'onHeaderSelection',
  },
} satisfies Record<string, Record<string, ColorName>>;

const TRACK_PADDING = 3;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The ground that the control stands on. */
  on?: keyof typeof PALETTES;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  on = 'page',
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const palette = PALETTES[on];
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors[palette.track] }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => {
              haptics.playSelection();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && { backgroundColor: colors[palette.thumb] }]}
          >
            <Text
              weight="semibold"
              align="center"
              color={isSelected ? palette.selected : palette.idle}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: radii.field },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - TRACK_PADDING,
  },
  label: { fontSize: 14 },
});
