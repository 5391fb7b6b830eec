import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Input, type InputProps } from '@/components/ui/Input';
import { useTheme } from '@/hooks/useTheme';
import { type ColorName, radii, sizes } from '@/theme';
import { fontFamilies } from '@/theme/typography';

export const RATE_CELL_GAP = 6;
const MAX_FONT_SCALE = 1.3;
const MAX_PRICE_LENGTH = 14;

/** Also the width of the column's heading. */
export function useRateCellWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return (width < 360 ? 74 : 84) * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
}

interface Props extends InputProps {
  isEdited: boolean;
  /** The colour of the frame of a focused or refused cell. */
  outline: ColorName | undefined;
}

export function RateCell({ isEdited, outline, ...inputProps }: Props): ReactNode {
  const { colors } = useTheme();
  const width = useRateCellWidth();
  return (
    <Input
      keyboardType="decimal-pad"
      submitBehavior="submit"
      selectTextOnFocus
      placeholder="—"
      maxLength={MAX_PRICE_LENGTH}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[
        styles.cell,
        {
          width,
          borderColor: colors[outline ?? 'border'],
          backgroundColor: colors[isEdited ? 'primaryContainer' : 'surface'],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: sizes.touchTarget,
    padding: 0,
    borderWidth: 1.5,
    borderRadius: radii.cell,
    fontFamily: fontFamilies.semibold,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
