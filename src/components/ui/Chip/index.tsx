import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useDevice } from '@/device';
import { useTheme } from '@/hooks/useTheme';
import { type ColorName, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type ChipColors = Record<'background' | 'border' | 'content', ColorName>;

const PALETTES = {
  page: {
    idle: { background: 'surface', border: 'border', content: 'text' },
    selected: { background: 'primary', border: 'primary', content: 'onPrimary' },
  },
  header: {
    idle: { background: 'headerSurface', border: 'headerSurface', content: 'onHeader' },
    selected: {
      background: 'headerSelection',
      border: 'headerSelection',
      content: 'onHeaderSelection',
    },
  },
} satisfies Record<string, Record<'idle' | 'selected', ChipColors>>;

const HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** The ground that the chip stands on. */
  on?: keyof typeof PALETTES;
  /** Shares the width of a compact `ChipRow` with the other chips. */
  compact?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  on = 'page',
  compact,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useDevice();
  const { background, border, content } = PALETTES[on][isSelected ? 'selected' : 'idle'];
  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={[
        styles.chip,
        compact && styles.compactChip,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={content} />}
      <Text
        weight="semibold"
        color={content}
        numberOfLines={1}
        style={[styles.label, compact && styles.compactLabel]}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={content} />}
    </Touchable>
  );
}

/** Scrolls chips sideways from edge to edge of a parent that has the screen's gutter. */
export function ChipRow({
  compact,
  children,
}: PropsWithChildren<{ compact?: boolean }>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.rowContent, compact && styles.compactRowContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  compactChip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6 },
  compactLabel: { fontSize: 13 },
  compactRowContent: { flexGrow: 1, gap: spacing.xs },
  label: { fontSize: 14, flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginVertical: -HIT_SLOP },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: HIT_SLOP },
});
