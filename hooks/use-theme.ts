import { createContext } from 'react';

import type { Colors, ColorScheme } from '@/constants/theme';
import type { FontFamily } from '@/lib/settings/settings';

import { useRequiredContext } from './use-required-context';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  fontFamily: FontFamily;
  fontScale: number;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'AppProviders');
}

/**
 * Returns a hook for styles that depend on the colors. They are built once for each theme, which
 * matters for components that a screen draws dozens of times.
 */
export function createThemedStyles<Styles>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useThemedStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? buildStyles(theme.colors);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
