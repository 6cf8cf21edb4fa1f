import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions, type FilePrintResult } from 'expo-print';
import { Platform } from 'react-native';

import type { PdfPage, PdfRenderer } from '@/lib/services';

import { prepareExportFile } from './files';

const RENDER_TIMEOUT_MS = 60_000;

/** Android takes margins only from CSS, and iOS only from the `margins` option. */
function buildPrintOptions(html: string, { width, height, margin }: PdfPage): FilePrintOptions {
  if (Platform.OS === 'android') {
    // A style after the document still applies. Before the doctype it would select quirks mode.
    const pageStyle = `<style>@page { margin: ${margin}pt; }</style>`;
    // A fixed `textZoom` keeps the system font size from changing the layout.
    return { html: html + pageStyle, width, height, textZoom: 100 };
  }
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return { html, width, height, margins };
}

function printWithTimeout(options: FilePrintOptions): Promise<FilePrintResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync timed out after ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    printToFileAsync(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html, fileName, page) {
    const { uri } = await printWithTimeout(buildPrintOptions(html, page));
    // expo-print names its output with a UUID, which the share sheet would show.
    const exportFile = prepareExportFile(fileName);
    await new File(uri).move(exportFile, { overwrite: true });
    return exportFile.uri;
  },
};
