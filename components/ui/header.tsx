import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { MAX_TITLE_SCALE } from '@/constants/typography';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface HeaderProps {
  title: ReactNode;
  /** Adds a button before the title, for a screen above the tabs. */
  onBack?: () => void;
  backKind?: 'back' | 'close';
  /** Buttons after the title. */
  children?: ReactNode;
}

export function Header({ title, onBack, backKind = 'back', children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={backKind === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${backKind}`)}
          onPress={onBack}
        />
      )}
      <AppText
        variant={onBack ? 'heading' : 'title'}
        role="heading"
        maxScale={MAX_TITLE_SCALE}
        style={[styles.title, onBack && styles.indented]}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  indented: { marginLeft: SPACING.xs },
});
