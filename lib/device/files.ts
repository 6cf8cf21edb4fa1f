import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files, MimeType } from '@/lib/services';

import { lifecycle } from './lifecycle';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-document-picker and expo-print create the other two.
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

/** Creates the export directory in the cache and returns the location of `fileName` in it. */
export function prepareExportFile(fileName: string): File {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  exportDirectory.create({ idempotent: true });
  return new File(exportDirectory, fileName);
}

/** Writes bytes, because a native string conversion can drop a byte order mark. */
function writeText(file: File, text: string): void {
  file.write(new TextEncoder().encode(text));
}

async function saveToDirectory(
  fileName: string,
  mimeType: MimeType,
  text: string,
): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    writeText(directory.createFile(fileName, mimeType), text);
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') {
      return false;
    }
    throw error;
  }
}

/** On iOS the app closes the sheet when it leaves, and that may not settle `shareAsync`. */
function shareFile(uri: string, mimeType: MimeType): Promise<void> {
  const sharing = shareAsync(uri, { mimeType });
  if (Platform.OS !== 'ios') {
    return sharing;
  }
  return new Promise((resolve, reject) => {
    const unsubscribe = lifecycle.subscribe((status) => status === 'background' && resolve());
    void sharing.then(resolve, reject).finally(unsubscribe);
  });
}

export const files: Files = {
  async writeTemporaryFile(fileName, text) {
    const file = prepareExportFile(fileName);
    writeText(file, text);
    return file.uri;
  },

  shareFile,

  async pickFile() {
    // Android providers often report a JSON file as `application/octet-stream`.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const uri = assets?.[0]?.uri;
    // The picker's own `size` is optional, so the copy is measured.
    return uri ? { uri, sizeBytes: new File(uri).size } : null;
  },

  readText: async (uri) => new File(uri).text(),

  saveToDirectory: Platform.OS === 'android' ? saveToDirectory : null,

  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    }
  },
};
