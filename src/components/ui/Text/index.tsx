import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { type ColorName, type TextVariant, typography } from '@/theme';
import { fontFamilies, type FontWeight } from '@/theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives all digits one width, so that columns of numbers line up. */
  tabular?: boolean;
  'aria-live'?: 'polite';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular,
  style,
  'aria-live': liveRegion,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      // The native Text ignores `aria-live`.
      accessibilityLiveRegion={liveRegion}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
