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
