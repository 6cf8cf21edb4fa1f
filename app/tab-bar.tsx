import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import { getFirstDateOf, getMonthOf } from '@/lib/dates/calendar-month';

const ADD_BUTTON_SIZE = 62;

const TABS = [
  { name: 'Month', id: 'month', icon: 'calendar' },
  { name: 'Year', id: 'year', icon: 'grid' },
  { name: 'Search', id: 'search', icon: 'search' },
  { name: 'Settings', id: 'settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { store } = useRuntime();
  const focusedName = state.routes[state.index]?.name;

  function addEntry(): void {
    const { today, visibleMonth } = store.getState();
    const isOtherMonthShowing = focusedName === 'Month' && visibleMonth !== getMonthOf(today);
    navigation.navigate('EntryForm', {
      dueDate: isOtherMonthShowing ? getFirstDateOf(visibleMonth) : today,
    });
  }

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, id, icon }, index) => {
          const isFocused = name === focusedName;
          const color = isFocused ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={name}
              testID={`tab-${id}`}
              // VoiceOver does not announce the tab role as tappable.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={isFocused}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, index === TABS.length / 2 && styles.tabAfterAddButton]}
            >
              <Icon name={isFocused ? icon : `${icon}-outline`} color={color} size={24} />
              <AppText variant="micro" weight="bold" color={color} maxScale={1.1}>
                {t(`common.tabs.${id}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <Touchable
        testID="add-entry"
        aria-label={t('entries.add')}
        onPress={addEntry}
        style={[
          styles.addButton,
          {
            backgroundColor: colors.accent,
            borderColor: colors.background,
            boxShadow: `0 6px 14px ${colors.accent}40`,
          },
        ]}
      >
        <Icon name="add" color="onAccent" size={32} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row' },
  tab: { flex: 1, height: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  tabAfterAddButton: { marginLeft: ADD_BUTTON_SIZE + 4 },
  addButton: {
    position: 'absolute',
    top: -14,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ADD_BUTTON_SIZE / 2,
    borderWidth: 4,
  },
});
