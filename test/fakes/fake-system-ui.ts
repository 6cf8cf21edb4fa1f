import type { HexColor } from '@/constants/theme';
import type { SystemUi } from '@/lib/services';
import type { ThemeMode } from '@/lib/settings/settings';

export class FakeSystemUi implements SystemUi {
  theme: ThemeMode | null = null;
  backgroundColor: HexColor | null = null;
  isSplashScreenVisible = true;
  hapticCount = 0;

  applyTheme(theme: ThemeMode, backgroundColor: HexColor): void {
    this.theme = theme;
    this.backgroundColor = backgroundColor;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  playLightHaptic(): void {
    this.hapticCount += 1;
  }
}
