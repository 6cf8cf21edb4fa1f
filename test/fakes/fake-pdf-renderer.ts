import type { Files, PdfPage, PdfRenderer } from '@/lib/services';

/** Writes the HTML itself as the content of the PDF file. */
export class FakePdfRenderer implements PdfRenderer {
  /** With `pending`, `renderPdf` never settles. */
  outcome: 'success' | 'throws' | 'pending' = 'success';
  /** The page of the latest call. */
  page: PdfPage | null = null;
  renderCount = 0;

  constructor(private readonly files: Files) {}

  async renderPdf(html: string, fileName: string, page: PdfPage): Promise<string> {
    this.renderCount += 1;
    this.page = page;
    if (this.outcome === 'throws') {
      throw new Error(`Rendering ${fileName} failed because outcome is 'throws'`);
    }
    if (this.outcome === 'pending') {
      return new Promise(() => undefined);
    }
    return this.files.writeTemporaryFile(fileName, html);
  }
}
