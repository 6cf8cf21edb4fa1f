import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { BUNDLED_FAMILIES } from '@/constants/typography';

const FONT_SOURCES = {
  ...Ionicons.font,
  [BUNDLED_FAMILIES.serif.regular]: require('@/assets/fonts/Lora_400Regular.ttf'),
  [BUNDLED_FAMILIES.serif.bold]: require('@/assets/fonts/Lora_700Bold.ttf'),
  [BUNDLED_FAMILIES.rounded.regular]: require('@/assets/fonts/Nunito_500Medium.ttf'),
  [BUNDLED_FAMILIES.rounded.bold]: require('@/assets/fonts/Nunito_800ExtraBold.ttf'),
};

/** Returns true once loading has ended. After a failure, text is drawn in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
