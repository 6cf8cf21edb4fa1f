import type { TFunction } from 'i18next';

import type { DateRange } from '@/lib/dates/calendar-date';
import type { StatusFilter, TypeFilter } from '@/lib/entries/entry-filter';
import type { Formatter } from '@/lib/i18n/formatter';

export function describeTypeFilter(type: TypeFilter, t: TFunction): string {
  return t(type === 'all' ? 'search.all' : `entries.type.${type}`);
}

export function describeStatusFilter(status: StatusFilter, t: TFunction): string {
  return t(status === 'all' ? 'search.all' : `entries.status.${status}`);
}

export function describePeriod(range: DateRange, formatter: Formatter, t: TFunction): string {
  return t('search.period', {
    from: formatter.formatDate(range.from, 'monthDayYear'),
    to: formatter.formatDate(range.to, 'monthDayYear'),
  });
}
