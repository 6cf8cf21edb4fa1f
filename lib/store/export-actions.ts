import type { EntryFilter } from '@/lib/entries/entry-filter';
import { computePeriodTotals } from '@/lib/forecast/period-totals';
import { createFormatter, type Formatter } from '@/lib/i18n/formatter';
import { buildCsv } from '@/lib/reports/csv';
import { buildPdfHtml } from '@/lib/reports/pdf-html';
import { MAX_PDF_ROW_COUNT, PDF_PAGES } from '@/lib/reports/pdf-layout';
import { buildReportFileName, type Report, type ReportFormat } from '@/lib/reports/report';
import type { SqlReader } from '@/lib/storage/database';
import { listEntries } from '@/lib/storage/entry-repository';
import { listDaySummaries } from '@/lib/storage/summary-repository';

import { reportFailure } from './failure-feedback';
import { showDialog } from './feedback';
import type { Runtime } from './runtime';
import { shareWhenUnlocked } from './share-file';

function createCurrentFormatter({ store }: Runtime): Formatter {
  const { locale, settings } = store.getState();
  return createFormatter(locale.language, settings);
}

async function loadPdfReport(sql: SqlReader, filter: EntryFilter): Promise<Report> {
  return {
    filter,
    totals: computePeriodTotals(await listDaySummaries(sql, filter)),
    entries: await listEntries(sql, filter, MAX_PDF_ROW_COUNT),
  };
}

async function shareCsv(runtime: Runtime, filter: EntryFilter): Promise<void> {
  const { database, services } = runtime;
  const entries = await database.read((sql) => listEntries(sql, filter));
  const fileName = buildReportFileName(filter, 'csv');
  const uri = await services.files.writeTemporaryFile(fileName, buildCsv(entries));
  await shareWhenUnlocked(runtime, uri, 'text/csv');
}

async function offerCsvExport(runtime: Runtime, { filter, totals }: Report): Promise<void> {
  const { i18n } = runtime;
  const { formatCount } = createCurrentFormatter(runtime);
  const isConfirmed = await showDialog(runtime, {
    title: i18n.t('report.tooLarge'),
    message: i18n.t('report.tooLargeHint', {
      maxRowCount: formatCount(MAX_PDF_ROW_COUNT),
      entryCount: formatCount(totals.entryCount),
    }),
    confirmLabel: i18n.t('report.export.csv'),
    cancelLabel: i18n.t('common.cancel'),
  });
  if (isConfirmed) {
    await exportReport(runtime, filter, 'csv');
  }
}

async function sharePdf(runtime: Runtime, filter: EntryFilter): Promise<void> {
  const { database, services, store, i18n } = runtime;
  const report = await database.read((sql) => loadPdfReport(sql, filter));
  if (report.totals.entryCount > MAX_PDF_ROW_COUNT) {
    return offerCsvExport(runtime, report);
  }
  const { locale, settings } = store.getState();
  const page = PDF_PAGES[locale.paperSize];
  const html = buildPdfHtml(report, {
    t: i18n.t,
    formatter: createCurrentFormatter(runtime),
    language: locale.language,
    accentColor: settings.accentColor,
    page,
  });
  const uri = await services.pdfRenderer.renderPdf(html, buildReportFileName(filter, 'pdf'), page);
  await shareWhenUnlocked(runtime, uri, 'application/pdf');
}

/** Writes the entries that match `filter` to a file and opens the share sheet. Never rejects. */
export async function exportReport(
  runtime: Runtime,
  filter: EntryFilter,
  format: ReportFormat,
): Promise<void> {
  const { i18n } = runtime;
  try {
    await (format === 'pdf' ? sharePdf(runtime, filter) : shareCsv(runtime, filter));
  } catch (error) {
    reportFailure(runtime, error, {
      title: i18n.t(`report.failed.${format}`),
      message: i18n.t('report.failedHint'),
    });
  }
}
