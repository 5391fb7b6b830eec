import { use } from 'react';

import { ThemeContext } from '@/providers/ThemeProvider';
import type { Theme } from '@/theme';

export function useTheme(): Theme {
  return use(ThemeContext);
}

const stylesByFactory = new WeakMap<object, Map<Theme, unknown>>();

/** Returns `createStyles(theme)`, computed once a theme for all instances of a component. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  const stylesByTheme = stylesByFactory.get(createStyles) ?? new Map<Theme, unknown>();
  stylesByFactory.set(createStyles, stylesByTheme);
  if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, createStyles(theme));
  return stylesByTheme.get(theme) as Styles;
}
