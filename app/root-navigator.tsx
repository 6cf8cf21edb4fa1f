import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { useTheme } from '@/hooks/use-theme';

import { BackupScreen } from './backup-screen';
import { DayScreen } from './day-screen';
import { EntryFormScreen } from './entry-form-screen';
import { MonthScreen } from './month-screen';
import type { StackParams, TabParams } from './routes';
import { SearchScreen } from './search-screen';
import { SettingsScreen } from './settings-screen';
import { TabBar } from './tab-bar';
import { YearScreen } from './year-screen';

const Stack = createNativeStackNavigator<StackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Month" component={MonthScreen} />
      <Tabs.Screen name="Year" component={YearScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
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

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Day" component={DayScreen} />
        <Stack.Screen
          name="EntryForm"
          component={EntryFormScreen}
          // Not `presentation: 'modal'`, which iOS would draw above the Lock gate.
          options={{ animation: 'slide_from_bottom', animationDuration: 250 }}
        />
        <Stack.Screen name="Backup" component={BackupScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
