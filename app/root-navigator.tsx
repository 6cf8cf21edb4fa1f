import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { followIncomingLinks } from '@/lib/store/incoming-links';

import { BackupScreen } from './backup-screen';
import { DayScreen } from './day-screen';
import { EntryFormScreen } from './entry-form-screen';
import { MonthScreen } from './month-screen';
import type { StackParams, TabParams } from './routes';
import { SearchScreen } from './search-screen';
import { SettingsScreen } from './settings-screen';
import { TabBar } from './tab-bar';
import { YearScreen } from './year-screen';

// `getComponent` and inline requires keep a screen's modules out of the start-up.
const Stack = createNativeStackNavigator<StackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Month" component={MonthScreen} />
      <Tabs.Screen name="Year" getComponent={() => YearScreen} />
      <Tabs.Screen name="Search" getComponent={() => SearchScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}

/** Opens the Day list above the current screen, or Month for a malformed link. */
function openLinkedDate(
  navigation: NavigationContainerRef<StackParams>,
  date: CalendarDate | null,
): void {
  if (date !== null) {
    navigation.navigate('Day', { date });
    return;
  }
  // Returning to Month would close an open form and discard its input.
  if (!navigation.getRootState()?.routes.some(({ name }) => name === 'EntryForm')) {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Month' }));
  }
}

export function RootNavigator(): ReactElement {
  const runtime = useRuntime();
  const [isReady, setIsReady] = useState(false);
  const { colors, colorScheme } = useTheme();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );

  useEffect(
    () =>
      isReady
        ? followIncomingLinks(runtime, (date) => openLinkedDate(navigationRef, date))
        : undefined,
    [runtime, navigationRef, isReady],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Day" getComponent={() => DayScreen} />
        <Stack.Screen
          name="EntryForm"
          getComponent={() => EntryFormScreen}
          // Not `presentation: 'modal'`, which iOS would draw above the Lock gate.
          options={{ animation: 'slide_from_bottom', animationDuration: 250 }}
        />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
