import { useWindowDimensions } from 'react-native';

import { MAX_TOTAL_FONT_SCALE } from '@/constants/typography';

import { useTheme } from './use-theme';

/** Returns the scale at which text is drawn: the app's multiplied by the system's. */
export function useTotalFontScale(): number {
  return Math.min(useTheme().fontScale * useWindowDimensions().fontScale, MAX_TOTAL_FONT_SCALE);
}
