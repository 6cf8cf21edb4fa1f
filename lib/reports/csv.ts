import type { Entry } from '@/lib/entries/entry';
import { formatPlainAmount } from '@/lib/money/format-money';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const HEADER = 'id,type,description,amount,due_date,status,paid_date,installment';

const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r]/;
// Some spreadsheets also split at a semicolon or a tab, which could start a formula in mid-field.
const QUOTED_CHARACTER_PATTERN = /[",;\t\r\n]/;

/** Encodes `text` as one RFC 4180 field that a spreadsheet does not evaluate. */
function encodeTextField(text: string): string {
  const inertText = FORMULA_PREFIX_PATTERN.test(text) ? `'${text}` : text;
  return QUOTED_CHARACTER_PATTERN.test(inertText)
    ? `"${inertText.replaceAll('"', '""')}"`
    : inertText;
}

function encodeRow(entry: Entry): string {
  return [
    // An imported id can start with `-`.
    encodeTextField(entry.id),
    entry.type,
    encodeTextField(entry.description),
    formatPlainAmount(entry.amountCents, '.'),
    entry.dueDate,
    entry.status,
    entry.paidDate ?? '',
    // Spreadsheets convert `3/10` to a date.
    entry.seriesIndex === null ? '' : `${entry.seriesIndex} of ${entry.seriesCount}`,
  ].join(',');
}

/** The format is the same in every language and for every money setting. */
export function buildCsv(entries: readonly Entry[]): string {
  return BYTE_ORDER_MARK + [HEADER, ...entries.map(encodeRow)].join(LINE_END) + LINE_END;
}
