import { type Colors, darkColors, lightColors } from './colors';

export type { ColorName, Colors, Hue } from './colors';
export { typography, type TextVariant } from './typography';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16 } as const;

export const radii = {
  badge: 8,
  cell: 10,
  field: 12,
  button: 14,
  card: 16,
  header: 20,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = { chip: 36, touchTarget: 44, field: 48, button: 52 } as const;

/** For controls that float over content. */
export const floatingShadow = '0 2px 10px rgba(16, 24, 32, 0.18)';
