import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/constants/theme';

/** Returns the width between the screen margins, without waiting for a layout event. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
}
