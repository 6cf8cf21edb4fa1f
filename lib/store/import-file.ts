import { MAX_BACKUP_SIZE_BYTES, type Backup } from '@/lib/backup/backup';
import { InvalidBackupError } from '@/lib/backup/invalid-backup-error';
import { parseBackup } from '@/lib/backup/parse-backup';
import type { Files } from '@/lib/services';

/** Resolves to null on cancel, and rejects with `InvalidBackupError` for an invalid file. */
export async function pickBackup(files: Files): Promise<Backup | null> {
  const file = await files.pickFile();
  if (file === null) {
    return null;
  }
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new InvalidBackupError({ kind: 'tooLarge' });
  }
  const text = await files.readText(file.uri).catch(() => {
    // iOS rejects binary content.
    throw new InvalidBackupError({ kind: 'unreadable' });
  });
  return parseBackup(text);
}
