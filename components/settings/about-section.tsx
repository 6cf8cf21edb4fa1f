import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Logo } from '@/components/ui/logo';
import { RADII, SPACING } from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';

import { SettingsSection } from './settings-section';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { appVersion } = useRuntime().services;
  return (
    <SettingsSection title={t('settings.about.title')}>
      <View style={[styles.panel, { backgroundColor: colors.surface }]}>
        <View style={styles.identity}>
          <Logo size={44} />
          <View style={styles.texts}>
            <AppText variant="section">{t('settings.about.name')}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('settings.about.version', { version: appVersion })}
            </AppText>
          </View>
        </View>
        <AppText variant="label" weight="regular" color="textSecondary">
          {t('settings.about.privacy')}
        </AppText>
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.panel },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
