import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { clearFileSystem, createFile, readDirectory } from '@/test/support/file-system';

import { files } from './files';
import { lifecycle } from './lifecycle';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

beforeEach(clearFileSystem);

test('writeTemporaryFile writes UTF-8 and keeps a byte order mark', async () => {
  const uri = await files.writeTemporaryFile('report.csv', '\uFEFFÁ');

  expect([...new File(uri).bytesSync()]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0x81]);
});

test('writeTemporaryFile replaces a file of the same name', async () => {
  await files.writeTemporaryFile('report.csv', 'first export');
  await files.writeTemporaryFile('report.csv', 'second');

  expect(readDirectory(Paths.cache, 'exports')).toEqual({ 'report.csv': 'second' });
});

test('shareFile passes the MIME type', async () => {
  await files.shareFile('file:///report.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///report.csv', { mimeType: 'text/csv' });
});

test('shareFile resolves when the app leaves, on iOS only', async () => {
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => undefined));
  jest.spyOn(lifecycle, 'subscribe').mockImplementationOnce((listener) => {
    listener('background');
    return () => undefined;
  });

  const outcome = await Promise.race([
    files.shareFile('file:///report.csv', 'text/csv').then(() => 'resolved'),
    new Promise((resolve) => setTimeout(resolve, 0, 'pending')),
  ]);

  expect(outcome).toBe(Platform.OS === 'ios' ? 'resolved' : 'pending');
});

test('pickFile accepts any type and measures the copy', async () => {
  const { uri } = createFile(Paths.cache, 'DocumentPicker/backup.json', '{"a":1}');
  const assets = [{ uri, name: 'backup.json', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  expect(await files.pickFile()).toEqual({ uri, sizeBytes: 7 });
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('pickFile resolves to null on cancel', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('readText decodes UTF-8', async () => {
  const { uri } = createFile(Paths.cache, 'DocumentPicker/backup.json', 'Água');

  expect(await files.readText(uri)).toBe('Água');
});

test('deleteTemporaryFiles deletes exported, picked and printed files only', async () => {
  for (const directoryName of ['exports', 'DocumentPicker', 'Print', 'fonts']) {
    createFile(Paths.cache, `${directoryName}/file`, 'text');
  }

  await files.deleteTemporaryFiles();

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['fonts']);
});

test('deleteTemporaryFiles accepts an empty cache', async () => {
  await expect(files.deleteTemporaryFiles()).resolves.toBeUndefined();
});

describe('saveToDirectory', () => {
  if (Platform.OS === 'ios') {
    test('is null, because the share sheet can save a file', () => {
      expect(files.saveToDirectory).toBeNull();
    });
    return;
  }

  function saveBackup() {
    return files.saveToDirectory?.('backup.json', 'application/json', '{}');
  }

  function rejectPicker(code: string) {
    const error = Object.assign(new Error(code), { code });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);
  }

  test('writes the file in the picked directory', async () => {
    const directory = Paths.document.createDirectory('Downloads');
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);

    expect(await saveBackup()).toBe(true);
    expect(readDirectory(Paths.document, 'Downloads')).toEqual({ 'backup.json': '{}' });
    expect(new File(directory, 'backup.json').type).toBe('application/json');
  });

  test('resolves to false on cancel', async () => {
    rejectPicker('ERR_PICKER_CANCELLED');

    expect(await saveBackup()).toBe(false);
  });

  test('rejects on any other error', async () => {
    rejectPicker('ERR_INVALID_PERMISSION');

    await expect(saveBackup()).rejects.toThrow('ERR_INVALID_PERMISSION');
  });
});
