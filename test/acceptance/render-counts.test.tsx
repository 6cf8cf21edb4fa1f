import { DayNumber } from '@/components/calendar/day-number';
import { Badge } from '@/components/ui/badge';
import { buildDraft } from '@/test/support/builders';
import { pressByRole, pressByTestId, renderApp } from '@/test/support/render-app';

// A day cell renders one DayNumber and a series row renders one Badge, so these count their renders.
jest.mock('@/components/calendar/day-number', () => ({ DayNumber: jest.fn(() => null) }));
jest.mock('@/components/ui/badge', () => ({ Badge: jest.fn(() => null) }));

async function markSecondEntryPaid() {
  const drafts = ['Gym', 'Rent', 'Water'].map((description, index) =>
    buildDraft({
      description,
      dueDate: `2027-02-1${index}`,
      seriesPlan: { kind: 'recurring', interval: 'monthly', count: index + 2 },
    }),
  );
  await renderApp({ drafts });
  await pressByTestId('next-month');
  jest.clearAllMocks();
  await pressByRole('checkbox', 'Mark Rent as paid');
}

test('marking an entry as paid re-renders only its day cell', async () => {
  await markSecondEntryPaid();

  expect(jest.mocked(DayNumber).mock.calls.map(([props]) => props.date)).toEqual(['2027-02-11']);
});

test('marking an entry as paid re-renders only its row', async () => {
  await markSecondEntryPaid();

  expect(jest.mocked(Badge).mock.calls.map(([props]) => props.label)).toEqual(['1/3']);
});
