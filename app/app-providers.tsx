import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { buildColors } from '@/constants/theme';
import { FormatterContext } from '@/hooks/use-formatter';
import { RuntimeContext } from '@/hooks/use-runtime';
import { ThemeContext, type Theme } from '@/hooks/use-theme';
import { createFormatter } from '@/lib/i18n/formatter';
import type { Runtime } from '@/lib/store/runtime';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  const {
    themeMode,
    accentColor,
    fontFamily,
    fontScale,
    currencySymbol,
    decimalSeparator,
    language,
  } = useStore(
    runtime.store,
    useShallow(({ settings, locale }) => ({
      themeMode: settings.theme,
      accentColor: settings.accentColor,
      fontFamily: settings.fontFamily,
      fontScale: settings.fontScale,
      currencySymbol: settings.currencySymbol,
      decimalSeparator: settings.decimalSeparator,
      language: locale.language,
    })),
  );
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeMode === 'system' ? systemScheme : themeMode;

  const theme = useMemo<Theme>(
    () => ({ colorScheme, colors: buildColors(colorScheme, accentColor), fontFamily, fontScale }),
    [colorScheme, accentColor, fontFamily, fontScale],
  );
  const formatter = useMemo(
    () => createFormatter(language, { currencySymbol, decimalSeparator }),
    [language, currencySymbol, decimalSeparator],
  );

  const backgroundColor = theme.colors.background;
  useEffect(
    () => runtime.services.systemUi.applyTheme(themeMode, backgroundColor),
    [runtime, themeMode, backgroundColor],
  );

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <ThemeContext value={theme}>
          <FormatterContext value={formatter}>
            <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
                {children}
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </FormatterContext>
        </ThemeContext>
      </I18nextProvider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
