import { buildColors } from '@/constants/theme';

import type { Markup } from './html';
import { COLUMN_PERCENTS, PDF_METRICS } from './pdf-layout';

/** Uses the light palette in every theme, and only fonts that the system has. */
export function buildPdfStyles(accentColor: string): Markup {
  const colors = buildColors('light', accentColor);
  const { fontSize, lineHeight, cellPadding, pageHeaderHeight, summaryHeight } = PDF_METRICS;
  const source = `<style>
* { box-sizing: border-box; margin: 0; padding: 0; }
html { color-scheme: only light; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
body {
  background: ${colors.background}; color: ${colors.text};
  font: ${fontSize}pt/${lineHeight}pt -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere;
}
section + section { page-break-before: always; }
header {
  display: flex; align-items: baseline; gap: 12pt; height: ${pageHeaderHeight}pt;
  color: ${colors.textSecondary}; line-height: 20pt;
}
.brand { flex: 1; color: ${colors.accent}; font-size: 14pt; font-weight: 800; }
.summary { min-height: ${summaryHeight}pt; padding: 12pt 0; border-top: 1.5pt solid ${colors.accent}; }
h1 { font-size: 17pt; line-height: 22pt; letter-spacing: -0.2pt; }
.period { margin-bottom: 10pt; font-size: 11pt; line-height: 17pt; }
dl { display: flex; flex-wrap: wrap; }
dt { color: ${colors.textSecondary}; font-size: 7pt; letter-spacing: 0.5pt; text-transform: uppercase; }
dd { font-weight: 700; }
.filters { gap: 8pt 32pt; }
.search-text { width: 100%; }
.totals { margin-top: 14pt; padding: 8pt 14pt; border-radius: 8pt; background: ${colors.surface}; }
.totals div { width: 33.3%; padding: 5pt 0; }
.totals dd { font-size: 11.5pt; line-height: 17pt; }
.totals .forecast dd { color: ${colors.accent}; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { page-break-inside: avoid; }
th, td { padding: ${cellPadding}pt; text-align: left; vertical-align: top; }
td { border-bottom: 0.75pt solid ${colors.border}; }
thead th { border-bottom: 0.75pt solid ${colors.text}; font-size: 7.5pt; }
tfoot th { border-top: 0.75pt solid ${colors.text}; }
.date { width: ${COLUMN_PERCENTS.date}%; white-space: nowrap; }
.status { width: ${COLUMN_PERCENTS.status}%; white-space: nowrap; }
.amount { width: ${COLUMN_PERCENTS.amount}%; text-align: right; }
.long { padding-left: 0; font-size: 6.5pt; white-space: nowrap; }
.series { color: ${colors.textSecondary}; white-space: nowrap; }
.overdue { color: ${colors.payable}; font-weight: 700; }
</style>`;
  return { source };
}
