export function BackupReminderLink(_: { backupOutdatedAt: string | null }): null {
  return null;
}
