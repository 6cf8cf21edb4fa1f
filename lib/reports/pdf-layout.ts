import { formatSeriesLabel, type Entry } from '@/lib/entries/entry';
import type { DeviceLocale } from '@/lib/i18n/locale';
import type { PdfPage } from '@/lib/services';

import type { Report } from './report';

/** The phone renders a PDF on its main thread, so a larger report is refused. */
export const MAX_PDF_ROW_COUNT = 5000;

export const PDF_PAGES: Record<DeviceLocale['paperSize'], PdfPage> = {
  a4: { width: 595, height: 842, margin: 36 },
  letter: { width: 612, height: 792, margin: 36 },
};

/** The dimensions, in points, that the style sheet and the pagination share. */
export const PDF_METRICS = {
  fontSize: 8.5,
  lineHeight: 11.5,
  cellPadding: 4,
  pageHeaderHeight: 36,
  /** The title, filters and totals, without the search text. */
  summaryHeight: 205,
};

export const COLUMN_PERCENTS = { date: 13, description: 32, status: 12, amount: 15 };

/** The remaining height absorbs differences between the print engines' scales and fonts. */
const USABLE_HEIGHT_RATIO = 0.92;
const ROW_BORDER_HEIGHT = 0.75;

/** Returns an upper estimate in em. Emoji and scripts other than Latin are the widest. */
function estimateGlyphWidth(character: string): number {
  if (character > '\u024f') {
    return 1.4;
  }
  if (/[MWmw@%ÆæŒœ]/.test(character)) {
    return 1.05;
  }
  return character === character.toUpperCase() ? 0.78 : 0.6;
}

/** Wraps `text` at spaces, and inside a word that is longer than `width` points. */
function estimateLineCount(text: string, width: number): number {
  const maxLineEm = width / PDF_METRICS.fontSize;
  const spaceEm = 0.3;
  let lineCount = 1;
  let lineEm = 0;
  for (const word of text.split(/[ \t\r\n]+/)) {
    const glyphWidths = Array.from(word, estimateGlyphWidth);
    const wordEm = glyphWidths.reduce((sum, glyphEm) => sum + glyphEm, 0);
    if (lineEm > 0 && lineEm + wordEm > maxLineEm) {
      lineCount += 1;
      lineEm = 0;
    }
    for (const glyphEm of glyphWidths) {
      if (lineEm + glyphEm > maxLineEm) {
        lineCount += 1;
        lineEm = 0;
      }
      lineEm += glyphEm;
    }
    lineEm += spaceEm;
  }
  return lineCount;
}

function getRowHeight(lineCount: number): number {
  return lineCount * PDF_METRICS.lineHeight + 2 * PDF_METRICS.cellPadding + ROW_BORDER_HEIGHT;
}

/**
 * Splits the entries into pages. iOS does not repeat a table's header, so each page gets its own
 * table, and its rows must fit without being measured. Returns at least one page.
 */
export function paginateEntries({ entries, filter }: Report, page: PdfPage): Entry[][] {
  const { cellPadding, lineHeight, pageHeaderHeight, summaryHeight } = PDF_METRICS;
  const contentWidth = page.width - 2 * page.margin;
  const descriptionWidth = (contentWidth * COLUMN_PERCENTS.description) / 100 - 2 * cellPadding;
  // Every page reserves its column headings and the total row, since any page can be the last.
  const rowsHeight =
    (page.height - 2 * page.margin) * USABLE_HEIGHT_RATIO - pageHeaderHeight - 2 * getRowHeight(1);
  const searchText = filter.text.trim();
  const searchTextHeight =
    searchText === '' ? 0 : (estimateLineCount(searchText, contentWidth) + 2) * lineHeight;

  let pageEntries: Entry[] = [];
  const pages = [pageEntries];
  let freeHeight = rowsHeight - summaryHeight - searchTextHeight;
  for (const entry of entries) {
    const text = [entry.description, formatSeriesLabel(entry)].filter(Boolean).join(' ');
    const rowHeight = getRowHeight(estimateLineCount(text, descriptionWidth));
    if (rowHeight > freeHeight) {
      pageEntries = [];
      pages.push(pageEntries);
      freeHeight = rowsHeight;
    }
    pageEntries.push(entry);
    freeHeight -= rowHeight;
  }
  return pages;
}
