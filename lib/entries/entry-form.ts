import { isCalendarDate, type CalendarDate } from '@/lib/dates/calendar-date';
import { formatDateInput, parseDateInput, type DateOrder } from '@/lib/dates/date-input';
import type { MoneyFormat } from '@/lib/money/cents';
import { formatAmount } from '@/lib/money/format-money';
import { parseAmount, type AmountError } from '@/lib/money/parse-amount';

import { MAX_DESCRIPTION_LENGTH, MAX_NOTE_LENGTH, type Entry, type EntryType } from './entry';
import {
  getOccurrenceDate,
  type AmountMode,
  type EntryDraft,
  type SeriesPlan,
} from './entry-draft';
import type { EditableFields } from './entry-edit';
import { MAX_SERIES_COUNT, MIN_SERIES_COUNT, type SeriesInterval } from './series';
import { countCodePoints, isStorableText } from './text';
import { isIntegerInRange } from './validate-entry';

/** The form's state. Text fields hold exactly what the user typed. */
export interface EntryFormValues {
  type: EntryType;
  amount: string;
  description: string;
  dueDate: string;
  note: string;
  installmentCount: string;
  amountMode: AmountMode;
  isRepeating: boolean;
  interval: SeriesInterval;
  /** Null until the user edits it, so that it follows `interval`. */
  repeatCount: string | null;
  /** Has no field. A renewal passes it on to the new series. */
  originalDay?: number;
  areEarlierPaid: boolean;
  isPaid: boolean;
  paidDate: string;
}

export interface EntryFormContext {
  moneyFormat: MoneyFormat;
  dateOrder: DateOrder;
  today: CalendarDate;
  /** The stored paid date of the entry being edited. It is accepted even if it is after `today`. */
  storedPaidDate?: CalendarDate | null;
}

export type EntryFormError =
  | AmountError
  | 'totalTooSmall'
  | 'descriptionMissing'
  | 'descriptionTooLong'
  | 'noteTooLong'
  | 'unsupportedCharacter'
  | 'invalidDate'
  | 'futurePaidDate'
  | 'seriesTooLate'
  | 'invalidInstallmentCount'
  | 'invalidRepeatCount';

export type EntryFormErrors = Partial<Record<keyof EntryFormValues, EntryFormError>>;

export interface EntryFormResult {
  fields: EditableFields;
  draft: EntryDraft;
}

/** One year of entries, or five for a yearly series. */
export const DEFAULT_REPEAT_COUNTS: Record<SeriesInterval, number> = {
  weekly: 52,
  biweekly: 26,
  monthly: 12,
  quarterly: 4,
  semiannual: 2,
  yearly: 5,
};

type FormSource = Pick<Entry, 'dueDate'> & Partial<EditableFields & Pick<EntryDraft, 'seriesPlan'>>;

/** `source` is an entry to edit, the draft of a renewal, or only a due date. */
export function buildFormValues(source: FormSource, context: EntryFormContext): EntryFormValues {
  const { amountCents, paidDate = null, seriesPlan } = source;
  return {
    type: source.type ?? 'payable',
    amount:
      amountCents === undefined
        ? ''
        : formatAmount(amountCents, context.moneyFormat.decimalSeparator),
    description: source.description ?? '',
    dueDate: formatDateInput(source.dueDate, context.dateOrder),
    note: source.note ?? '',
    installmentCount: '1',
    amountMode: 'perInstallment',
    isRepeating: seriesPlan?.kind === 'recurring',
    interval: seriesPlan?.kind === 'recurring' ? seriesPlan.interval : 'monthly',
    repeatCount: null,
    ...(seriesPlan?.kind === 'recurring' && { originalDay: seriesPlan.originalDay }),
    areEarlierPaid: false,
    isPaid: paidDate !== null,
    paidDate: formatDateInput(paidDate ?? context.today, context.dateOrder),
  };
}

export function parseCount(text: string, minimum: number): number | null {
  const count = /^\d+$/.test(text.trim()) ? Number(text) : null;
  return isIntegerInRange(count, minimum, MAX_SERIES_COUNT) ? count : null;
}

type SeriesValues = Pick<
  EntryFormValues,
  'isRepeating' | 'interval' | 'repeatCount' | 'installmentCount' | 'amountMode' | 'originalDay'
>;

/** Returns null for a single entry and undefined for an invalid count. */
export function parseSeriesPlan(values: SeriesValues): SeriesPlan | null | undefined {
  const { interval, repeatCount, amountMode, originalDay } = values;
  if (values.isRepeating) {
    const count =
      repeatCount === null
        ? DEFAULT_REPEAT_COUNTS[interval]
        : parseCount(repeatCount, MIN_SERIES_COUNT);
    return count === null ? undefined : { kind: 'recurring', count, interval, originalDay };
  }
  const count = parseCount(values.installmentCount, 1);
  if (count === null) {
    return undefined;
  }
  return count === 1 ? null : { kind: 'installments', count, amountMode };
}

function findTextErrors(description: string, note: string): EntryFormErrors {
  const errors: EntryFormErrors = {};
  if (description === '') {
    errors.description = 'descriptionMissing';
  } else if (!isStorableText(description, MAX_DESCRIPTION_LENGTH)) {
    const isTooLong = countCodePoints(description) > MAX_DESCRIPTION_LENGTH;
    errors.description = isTooLong ? 'descriptionTooLong' : 'unsupportedCharacter';
  }
  if (!isStorableText(note, MAX_NOTE_LENGTH)) {
    errors.note = countCodePoints(note) > MAX_NOTE_LENGTH ? 'noteTooLong' : 'unsupportedCharacter';
  }
  return errors;
}

export function parseEntryForm(
  values: EntryFormValues,
  context: EntryFormContext,
): EntryFormResult | { errors: EntryFormErrors } {
  const { dateOrder, today } = context;
  const description = values.description.trim();
  const note = values.note.trim();
  const amount = parseAmount(values.amount, context.moneyFormat);
  const dueDate = parseDateInput(values.dueDate, dateOrder);
  const paidDate = values.isPaid ? parseDateInput(values.paidDate, dateOrder) : null;
  const seriesPlan = parseSeriesPlan(values);
  const errors = findTextErrors(description, note);

  if ('error' in amount) {
    errors.amount = amount.error;
  } else if (
    seriesPlan?.kind === 'installments' &&
    seriesPlan.amountMode === 'total' &&
    amount.amountCents < seriesPlan.count
  ) {
    errors.amount = 'totalTooSmall';
  }
  if (dueDate === null) {
    errors.dueDate = 'invalidDate';
  } else if (
    seriesPlan &&
    !isCalendarDate(getOccurrenceDate(dueDate, seriesPlan, seriesPlan.count - 1))
  ) {
    errors.dueDate = 'seriesTooLate';
  }
  if (seriesPlan === undefined && values.isRepeating) {
    errors.repeatCount = 'invalidRepeatCount';
  } else if (seriesPlan === undefined) {
    errors.installmentCount = 'invalidInstallmentCount';
  }
  if (values.isPaid && paidDate === null) {
    errors.paidDate = 'invalidDate';
  } else if (paidDate !== null && paidDate > today && paidDate !== context.storedPaidDate) {
    errors.paidDate = 'futurePaidDate';
  }

  if (
    'error' in amount ||
    dueDate === null ||
    seriesPlan === undefined ||
    Object.keys(errors).length > 0
  ) {
    return { errors };
  }
  const commonFields = {
    type: values.type,
    description,
    note,
    amountCents: amount.amountCents,
    dueDate,
  };
  return {
    fields: { ...commonFields, paidDate },
    draft: {
      ...commonFields,
      seriesPlan,
      paidBeforeDate: seriesPlan && values.areEarlierPaid ? today : null,
    },
  };
}
