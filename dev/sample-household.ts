import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@/lib/dates/calendar-date';
import { getFirstDateOf, getMonthOf } from '@/lib/dates/calendar-month';
import type { EntryType } from '@/lib/entries/entry';
import type { EntryDraft, SeriesPlan } from '@/lib/entries/entry-draft';

const MONTHLY: SeriesPlan = { kind: 'recurring', count: 12, interval: 'monthly' };

function planInstallments(count: number): SeriesPlan {
  return { kind: 'installments', count, amountMode: 'perInstallment' };
}

type Template = [
  description: string,
  type: EntryType,
  amountCents: number,
  monthOffset: number,
  dayOfMonth: number,
  seriesPlan: SeriesPlan | null,
];

const TEMPLATES: Template[] = [
  ['Rent', 'payable', 120000, 0, 1, MONTHLY],
  ['Gym', 'payable', 3900, 0, 4, MONTHLY],
  ['Salary', 'receivable', 245000, 0, 5, MONTHLY],
  ['Internet', 'payable', 5999, 0, 15, MONTHLY],
  ['Credit card', 'payable', 94215, 0, 18, MONTHLY],
  ['Salary', 'receivable', 245000, 0, 20, MONTHLY],
  ['Insurance', 'payable', 16400, 0, 22, MONTHLY],
  ['Daycare', 'payable', 62000, 0, 25, MONTHLY],
  ['Streaming', 'payable', 1599, 0, 31, MONTHLY],
  ['Laptop', 'payable', 12990, -2, 12, planInstallments(10)],
  ['Car loan', 'payable', 38500, -13, 18, planInstallments(48)],
  ['Loan repayment', 'receivable', 15000, -1, 28, planInstallments(4)],
  ['Property tax', 'payable', 186000, 3, 15, null],
  ['Summer trip', 'payable', 154000, 6, 9, null],
  ['Holiday gifts', 'payable', 65000, 11, 10, null],
];

/** A household whose past bills are paid, except for one that is three days overdue. */
export function buildHouseholdDrafts(today: CalendarDate): EntryDraft[] {
  const monthStart = getFirstDateOf(getMonthOf(today));
  const tomorrow = addCalendarDays(today, 1);
  const bill = {
    type: 'payable',
    note: '',
    seriesPlan: MONTHLY,
    dueDate: tomorrow,
    paidBeforeDate: null,
  } as const;
  return [
    ...TEMPLATES.map(([description, type, amountCents, monthOffset, dayOfMonth, seriesPlan]) => ({
      description,
      type,
      amountCents,
      seriesPlan,
      dueDate: addCalendarDays(addCalendarMonths(monthStart, monthOffset), dayOfMonth - 1),
      note: '',
      paidBeforeDate: today,
    })),
    { ...bill, description: 'Water', amountCents: 4620, dueDate: addCalendarDays(today, -3) },
    { ...bill, description: 'Electricity', amountCents: 11840 },
    { ...bill, description: 'Phone', amountCents: 3500 },
    {
      ...bill,
      description: 'Tutoring',
      type: 'receivable',
      amountCents: 18000,
      seriesPlan: null,
      note: 'Four lessons',
    },
  ];
}
