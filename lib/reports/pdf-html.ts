import type { TFunction } from 'i18next';

import type { CalendarDate } from '@/lib/dates/calendar-date';
import { ENTRY_TYPES, formatSeriesLabel, getDisplayStatus, type Entry } from '@/lib/entries/entry';
import { describeStatus } from '@/lib/entries/entry-labels';
import type { PeriodTotals } from '@/lib/forecast/period-totals';
import type { Formatter } from '@/lib/i18n/formatter';
import type { Language } from '@/lib/i18n/locale';
import type { Cents } from '@/lib/money/cents';
import { formatAmount } from '@/lib/money/format-money';
import type { PdfPage } from '@/lib/services';

import { describePeriod, describeStatusFilter, describeTypeFilter } from './filter-labels';
import { html, type Markup } from './html';
import { paginateEntries } from './pdf-layout';
import { buildPdfStyles } from './pdf-styles';
import type { Report } from './report';

/** A longer total is set in a smaller font, so that it stays on one line. */
const MAX_FULL_SIZE_TOTAL_LENGTH = '999,999,999.99'.length;

interface PdfOptions {
  t: TFunction;
  formatter: Formatter;
  language: Language;
  accentColor: string;
  page: PdfPage;
}

function renderField(label: string, value: string, className = ''): Markup {
  return html`<div class="${className}">
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderFilters({ filter, totals }: Report, { t, formatter }: PdfOptions): Markup {
  const searchText = filter.text.trim();
  const fields = [
    renderField(t('search.type'), describeTypeFilter(filter.type, t)),
    renderField(t('search.status'), describeStatusFilter(filter.status, t)),
    renderField(t('report.entryCount'), formatter.formatCount(totals.entryCount)),
    renderField(t('report.createdOn'), formatter.formatDate(filter.today, 'monthDayYear')),
  ];
  if (searchText !== '') {
    fields.push(renderField(t('report.text'), searchText, 'search-text'));
  }
  return html`<dl class="filters">${fields}</dl>`;
}

function renderTotals(totals: PeriodTotals, { t, formatter }: PdfOptions): Markup {
  const { formatMoney, formatSignedMoney } = formatter;
  const renderSum = (
    field: `${'openPayable' | 'openReceivable' | 'paid' | 'received'}Cents`,
  ): Markup => renderField(t(`calendar.totals.period.${field}`), formatMoney(totals[field]));
  const fields = [
    renderSum('openPayableCents'),
    renderSum('openReceivableCents'),
    renderField(t('calendar.totals.openNet'), formatSignedMoney(totals.openNetCents)),
    renderSum('paidCents'),
    renderSum('receivedCents'),
    renderField(
      t('calendar.totals.forecastNet'),
      formatSignedMoney(totals.forecastNetCents),
      'forecast',
    ),
  ];
  return html`<dl class="totals">${fields}</dl>`;
}

function renderSummary(report: Report, options: PdfOptions): Markup {
  const { t, formatter } = options;
  return html`<div class="summary">
    <h1>${t('report.title')}</h1>
    <p class="period">${describePeriod(report.filter, formatter, t)}</p>
    ${renderFilters(report, options)} ${renderTotals(report.totals, options)}
  </div>`;
}

function renderColumnHeadings({ t, formatter }: PdfOptions): Markup {
  const { currencySymbol } = formatter.moneyFormat;
  const unit = currencySymbol === '' ? '' : ` (${currencySymbol})`;
  return html`<thead>
    <tr>
      <th class="date">${t('report.columns.dueDate')}</th>
      <th>${t('report.columns.description')}</th>
      <th class="status">${t('search.status')}</th>
      <th class="date">${t('report.columns.paidDate')}</th>
      ${ENTRY_TYPES.map((type) => html`<th class="amount">${t(`entries.type.${type}`) + unit}</th>`)}
    </tr>
  </thead>`;
}

function formatColumnAmount(cents: Cents, { formatter }: PdfOptions): string {
  return formatAmount(cents, formatter.moneyFormat.decimalSeparator);
}

function renderRow(entry: Entry, today: CalendarDate, options: PdfOptions): Markup {
  const { t, formatter } = options;
  const seriesLabel = formatSeriesLabel(entry);
  const status = getDisplayStatus(entry, today);
  const statusText = describeStatus(entry, today, t);
  const amountText = formatColumnAmount(entry.amountCents, options);
  // <bdi> keeps a right-to-left description from reordering the series label.
  return html`<tr>
    <td class="date">${formatter.formatDate(entry.dueDate, 'monthDayYear')}</td>
    <td><bdi>${entry.description}</bdi> <span class="series">${seriesLabel}</span></td>
    <td class="status ${status}">${statusText}</td>
    <td class="date">${entry.paidDate && formatter.formatDate(entry.paidDate, 'monthDayYear')}</td>
    <td class="amount">${entry.type === 'payable' ? amountText : null}</td>
    <td class="amount">${entry.type === 'receivable' ? amountText : null}</td>
  </tr>`;
}

function renderTotalCell(cents: Cents, options: PdfOptions): Markup {
  const text = formatColumnAmount(cents, options);
  const className = text.length > MAX_FULL_SIZE_TOTAL_LENGTH ? 'amount long' : 'amount';
  return html`<th class="${className}">${text}</th>`;
}

function renderTotalRow(totals: PeriodTotals, options: PdfOptions): Markup {
  return html`<tfoot>
    <tr>
      <th colspan="4">${options.t('report.total')}</th>
      ${renderTotalCell(totals.openPayableCents + totals.paidCents, options)}
      ${renderTotalCell(totals.openReceivableCents + totals.receivedCents, options)}
    </tr>
  </tfoot>`;
}

/** Builds a static document with one table for each page. It loads no resource. */
export function buildPdfHtml(report: Report, options: PdfOptions): string {
  const { t, formatter } = options;
  const periodText = describePeriod(report.filter, formatter, t);
  const columnHeadings = renderColumnHeadings(options);
  const pages = paginateEntries(report, options.page);
  const sections = pages.map((entries, index) => {
    const isFirstPage = index === 0;
    const isLastPage = index === pages.length - 1;
    return html`<section>
      <header>
        <span class="brand">${t('report.appName')}</span>
        <span>${isFirstPage ? null : periodText}</span>
        <span>${t('report.page', { pageNumber: index + 1, pageCount: pages.length })}</span>
      </header>
      ${isFirstPage ? renderSummary(report, options) : null}
      <table>
        ${columnHeadings}
        <tbody>
          ${entries.map((entry) => renderRow(entry, report.filter.today, options))}
        </tbody>
        ${isLastPage ? renderTotalRow(report.totals, options) : null}
      </table>
    </section>`;
  });
  return html`<!doctype html>
    <html lang="${options.language}">
      <head>
        <meta charset="utf-8" />
        <title>${t('report.appName')}: ${periodText}</title>
        ${buildPdfStyles(options.accentColor)}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.source;
}
