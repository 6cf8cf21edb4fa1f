import { isCalendarDate } from '@/lib/dates/calendar-date';
import { ENTRY_STATUSES, ENTRY_TYPES, type Entry } from '@/lib/entries/entry';
import {
  MAX_SERIES_COUNT,
  SERIES_INTERVALS,
  SERIES_KINDS,
  type Series,
} from '@/lib/entries/series';
import { isStorableText } from '@/lib/entries/text';
import {
  isAmountCents,
  isDescription,
  isIntegerInRange,
  isNote,
  isSeriesCount,
} from '@/lib/entries/validate-entry';
import { DECIMAL_SEPARATORS, MAX_AMOUNT_CENTS } from '@/lib/money/cents';
import {
  FONT_FAMILIES,
  LEAD_DAY_OPTIONS,
  MAX_CURRENCY_SYMBOL_LENGTH,
  MAX_FONT_SCALE,
  MIN_FONT_SCALE,
  THEME_MODES,
  type Settings,
} from '@/lib/settings/settings';

import { rejectRecord, type RecordLocation } from './invalid-backup-error';
import { isArray, isDateTime, isId, isOneOf, matchesPattern, RecordReader } from './record-reader';

const isEntryType = isOneOf(ENTRY_TYPES);
const isEntryStatus = isOneOf(ENTRY_STATUSES);
const isSeriesKind = isOneOf(SERIES_KINDS);
const isSeriesInterval = isOneOf(SERIES_INTERVALS);
const isHexColor = matchesPattern(/^#([\da-f]{3}|[\da-f]{6}|[\da-f]{8})$/i);
const isTimeOfDay = matchesPattern(/^([01]\d|2[0-3]):[0-5]\d$/);

function isSeriesIndex(value: unknown): value is number {
  return isIntegerInRange(value, 1, MAX_SERIES_COUNT);
}

function isTotalCents(value: unknown): value is number {
  return isIntegerInRange(value, 1, MAX_SERIES_COUNT * MAX_AMOUNT_CENTS);
}

function isFontScale(value: unknown): value is number {
  return typeof value === 'number' && value >= MIN_FONT_SCALE && value <= MAX_FONT_SCALE;
}

function isLeadDayList(value: unknown): value is number[] {
  return isArray(value) && value.every(isOneOf(LEAD_DAY_OPTIONS));
}

function isCurrencySymbol(value: unknown): value is string {
  return isStorableText(value, MAX_CURRENCY_SYMBOL_LENGTH);
}

export function parseSettings(record: unknown): Settings {
  const reader = new RecordReader(record, { record: 'settings' });
  return {
    fontFamily: reader.readRequired('fontFamily', isOneOf(FONT_FAMILIES)),
    fontScale: reader.readRequired('fontScale', isFontScale),
    accentColor: reader.readRequired('accentColor', isHexColor),
    theme: reader.readRequired('theme', isOneOf(THEME_MODES)),
    soundOn: reader.readRequired('soundOn', isOneOf([true, false])),
    notifyTime: reader.readRequired('notifyTime', isTimeOfDay),
    leadDays: [...new Set(reader.readRequired('leadDays', isLeadDayList))],
    currencySymbol: reader.readRequired('currencySymbol', isCurrencySymbol),
    decimalSeparator: reader.readRequired('decimalSeparator', isOneOf(DECIMAL_SEPARATORS)),
    lastUnlockAt: reader.readOptional('lastUnlockAt', isDateTime),
  };
}

export function parseSeries(record: unknown, location: RecordLocation): Series {
  const reader = new RecordReader(record, location);
  const series: Series = {
    id: reader.readRequired('id', isId),
    kind: reader.readRequired('kind', isSeriesKind),
    interval: reader.readOptional('interval', isSeriesInterval) ?? 'monthly',
    count: reader.readRequired('count', isSeriesCount),
    totalCents: reader.readOptional('totalCents', isTotalCents),
    firstDueDate: reader.readRequired('firstDueDate', isCalendarDate),
  };
  if (series.kind === 'installments' && series.interval !== 'monthly') {
    rejectRecord(location, 'interval');
  }
  return series;
}

export function parseEntry(record: unknown, location: RecordLocation): Entry {
  const reader = new RecordReader(record, location);
  const entry: Entry = {
    id: reader.readRequired('id', isId),
    type: reader.readRequired('type', isEntryType),
    description: reader.readRequired('description', isDescription),
    amountCents: reader.readRequired('amountCents', isAmountCents),
    dueDate: reader.readRequired('dueDate', isCalendarDate),
    status: reader.readRequired('status', isEntryStatus),
    paidDate: reader.readOptional('paidDate', isCalendarDate),
    seriesId: reader.readOptional('seriesId', isId),
    seriesIndex: reader.readOptional('seriesIndex', isSeriesIndex),
    seriesCount: reader.readOptional('seriesCount', isSeriesCount),
    note: reader.readOptional('note', isNote) ?? '',
    createdAt: reader.readRequired('createdAt', isDateTime),
    updatedAt: reader.readRequired('updatedAt', isDateTime),
  };
  if ((entry.status === 'open') !== (entry.paidDate === null)) {
    rejectRecord(location, 'statusMismatch');
  }
  if (entry.seriesId === null && (entry.seriesIndex !== null || entry.seriesCount !== null)) {
    rejectRecord(location, 'unknownSeries');
  }
  return entry;
}
