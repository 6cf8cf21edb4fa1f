import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { clearFileSystem, createFile, readDirectory } from '@/test/support/file-system';

import { pdfRenderer } from './pdf-renderer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

function renderReport() {
  return pdfRenderer.renderPdf('<p>Rent</p>', 'report.pdf', {
    width: 595,
    height: 842,
    margin: 36,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  clearFileSystem();
  jest.mocked(printToFileAsync).mockImplementation(async () => ({
    uri: createFile(Paths.cache, 'Print/0f8fad5b.pdf', 'new PDF').uri,
    numberOfPages: 1,
  }));
});

afterEach(() => jest.useRealTimers());

test('passes the page size and the margins in the form that the platform reads', async () => {
  await renderReport();

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    ...Platform.select<object>({
      android: { html: '<p>Rent</p><style>@page { margin: 36pt; }</style>', textZoom: 100 },
      ios: { html: '<p>Rent</p>', margins: { top: 36, right: 36, bottom: 36, left: 36 } },
    }),
  });
});

test('resolves to a file named fileName', async () => {
  const file = new File(await renderReport());

  expect([file.name, file.textSync()]).toEqual(['report.pdf', 'new PDF']);
});

test('replaces an earlier export of the same name', async () => {
  createFile(Paths.cache, 'exports/report.pdf', 'earlier PDF');

  await renderReport();

  expect(readDirectory(Paths.cache, 'exports')).toEqual({ 'report.pdf': 'new PDF' });
});

test('rejects when printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('PDF was not rendered'));

  await expect(renderReport()).rejects.toThrow('PDF was not rendered');
});

test('rejects when printing has not finished after 60 seconds', async () => {
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => undefined));

  const rendering = renderReport();
  jest.advanceTimersByTime(60_000);

  await expect(rendering).rejects.toThrow('printToFileAsync timed out after 60000 ms');
});
