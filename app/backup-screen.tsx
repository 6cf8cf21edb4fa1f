import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionCard } from '@/components/backup/action-card';
import { BackupStatusCard } from '@/components/backup/backup-status-card';
import { ImportModeSheet } from '@/components/backup/import-mode-sheet';
import { AppText } from '@/components/ui/app-text';
import { QueryErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Screen } from '@/components/ui/screen';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useBackupExport } from '@/hooks/use-backup-export';
import { useBackupPicker } from '@/hooks/use-backup-picker';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useQuery } from '@/hooks/use-query';
import { getBackupStatus } from '@/lib/storage/backup-repository';
import { previewImport } from '@/lib/store/import-actions';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { data: status, hasError, retry } = useQuery(getBackupStatus);
  const { busyDestination, shareBackup, saveBackup } = useBackupExport();
  const picker = useBackupPicker(previewImport);
  // The system shows one picker or share sheet at a time.
  const isAnyActionBusy = busyDestination !== null || picker.isBusy;

  return (
    <Screen>
      <Header title={t('backup.title')} onBack={closeScreen} />
      {hasError && <QueryErrorState onRetry={retry} />}
      {!hasError && !status && <LoadingIndicator />}
      {!hasError && status && (
        <ScrollView contentContainerStyle={styles.content}>
          <BackupStatusCard status={status} />
          <ActionCard
            icon="share-outline"
            label={t('backup.export.share')}
            detail={t('backup.export.shareHint')}
            isBusy={busyDestination === 'shareSheet'}
            isDisabled={isAnyActionBusy}
            onPress={shareBackup}
          />
          {saveBackup && (
            <ActionCard
              icon="folder-outline"
              label={t('backup.export.save')}
              detail={t('backup.export.saveHint')}
              isBusy={busyDestination === 'directory'}
              isDisabled={isAnyActionBusy}
              onPress={saveBackup}
            />
          )}
          <ActionCard
            icon="download-outline"
            label={t('backup.import.title')}
            detail={t('backup.import.hint')}
            isBusy={picker.isBusy}
            isDisabled={isAnyActionBusy}
            onPress={picker.openPicker}
          />
          <View style={styles.notice}>
            <Icon name="lock-open-outline" color="textSecondary" size={16} />
            <AppText variant="caption" color="textSecondary" style={styles.noticeText}>
              {t('backup.notEncrypted')}
            </AppText>
          </View>
        </ScrollView>
      )}
      {picker.preview && <ImportModeSheet preview={picker.preview} onClose={picker.closePreview} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
  notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm },
  noticeText: { flex: 1 },
});
