import { useMemo, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import type { DateRange } from '@/lib/dates/calendar-date';
import {
  formatPeriodInput,
  getPresetRange,
  parsePeriodInput,
  type PeriodErrors,
  type PeriodField,
  type PeriodInput,
  type PeriodPreset,
} from '@/lib/dates/search-period';
import type { EntryFilter, StatusFilter, TypeFilter } from '@/lib/entries/entry-filter';

import { useAppState, useToday } from './use-runtime';

const COMPLETE_DATE_LENGTH = 'YYYY/MM/DD'.length;

interface SearchValues {
  text: string;
  /** A preset follows today. Typed dates stay as they are. */
  period: PeriodPreset | PeriodInput;
  type: TypeFilter;
  status: StatusFilter;
}

export type InitialSearch = DateRange & { status: StatusFilter };

export interface SearchForm {
  control: Control<SearchValues>;
  /** Null while the period is incomplete or invalid. */
  filter: EntryFilter | null;
  preset: PeriodPreset | null;
  periodInput: PeriodInput;
  /** Omits the error of a date that is still being typed. */
  periodErrors: PeriodErrors;
  selectPreset: (preset: PeriodPreset) => void;
  changeDate: (field: PeriodField, text: string) => void;
  finishDateEdit: () => void;
  /** Resets everything but the period. */
  clearFilters: () => void;
}

const CLEARED_FILTERS = { text: '', type: 'all', status: 'all' } as const;

/** `initialSearch` is read on mount only. Without it, the period is the current month. */
export function useSearchForm(initialSearch: InitialSearch | undefined): SearchForm {
  const today = useToday();
  const dateOrder = useAppState((state) => state.locale.dateOrder);
  const [editedField, setEditedField] = useState<PeriodField | null>(null);
  const { control, setValue, reset } = useForm<SearchValues>({
    defaultValues: {
      ...CLEARED_FILTERS,
      period: initialSearch ? formatPeriodInput(initialSearch, dateOrder) : 'thisMonth',
      status: initialSearch?.status ?? 'all',
    },
  });
  const [text, period, type, status] = useWatch({
    control,
    name: ['text', 'period', 'type', 'status'],
  });

  const periodInput =
    typeof period === 'string'
      ? formatPeriodInput(getPresetRange(period, today), dateOrder)
      : period;
  const { range, errors } = parsePeriodInput(periodInput, dateOrder);
  const from = range?.from;
  const to = range?.to;
  const filter = useMemo(
    () => (from && to ? { from, to, type, status, text, today } : null),
    [from, to, type, status, text, today],
  );
  const isTypingDate =
    editedField !== null && periodInput[editedField].length < COMPLETE_DATE_LENGTH;

  return {
    control,
    filter,
    preset: typeof period === 'string' ? period : null,
    periodInput,
    periodErrors: isTypingDate ? { ...errors, [editedField]: undefined } : errors,
    selectPreset: (preset) => setValue('period', preset),
    changeDate: (field, dateText) => {
      setEditedField(field);
      setValue('period', { ...periodInput, [field]: dateText });
    },
    finishDateEdit: () => setEditedField(null),
    clearFilters: () => reset({ ...CLEARED_FILTERS, period }),
  };
}
