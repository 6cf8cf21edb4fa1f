import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { LOGO_SVG } from '@/constants/logo-svg';

/** The app's mark. It is decorative, and keeps its colors in every theme and accent. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={LOGO_SVG} width={size} height={size} />
    </View>
  );
}
