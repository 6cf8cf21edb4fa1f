import {
  buildFormValues,
  parseEntryForm,
  type EntryFormContext,
  type EntryFormValues,
} from './entry-form';

const CONTEXT: EntryFormContext = {
  moneyFormat: { currencySymbol: '$', decimalSeparator: '.' },
  dateOrder: 'MDY',
  today: '2027-01-11',
};

function parseValues(overrides: Partial<EntryFormValues>, context = CONTEXT) {
  const values = buildFormValues(
    { dueDate: '2027-01-11', amountCents: 1000, description: 'Rent' },
    context,
  );
  return parseEntryForm({ ...values, ...overrides }, context);
}

test.each<[Partial<EntryFormValues>, object]>([
  [{ description: '   ' }, { description: 'descriptionMissing' }],
  [{ description: 'a'.repeat(61) }, { description: 'descriptionTooLong' }],
  [{ description: 'a\0b' }, { description: 'unsupportedCharacter' }],
  [{ note: 'a'.repeat(201) }, { note: 'noteTooLong' }],
  [{ dueDate: '02/31/2027' }, { dueDate: 'invalidDate' }],
  [{ dueDate: '12/01/2199', installmentCount: '2' }, { dueDate: 'seriesTooLate' }],
  [{ installmentCount: '0' }, { installmentCount: 'invalidInstallmentCount' }],
  [{ installmentCount: '121' }, { installmentCount: 'invalidInstallmentCount' }],
  [{ installmentCount: '2.5' }, { installmentCount: 'invalidInstallmentCount' }],
  [{ isRepeating: true, repeatCount: '1' }, { repeatCount: 'invalidRepeatCount' }],
  [{ amount: '0.05', installmentCount: '10', amountMode: 'total' }, { amount: 'totalTooSmall' }],
  [{ isPaid: true, paidDate: '01/12/2027' }, { paidDate: 'futurePaidDate' }],
  [{ isPaid: true, paidDate: '01/1' }, { paidDate: 'invalidDate' }],
])('parseEntryForm rejects %j', (overrides, errors) => {
  expect(parseValues(overrides)).toEqual({ errors });
});

test('parseEntryForm accepts a total of one cent for each installment', () => {
  const result = parseValues({ amount: '0.10', installmentCount: '10', amountMode: 'total' });

  expect(result).toMatchObject({ draft: { amountCents: 10 } });
});

test('parseEntryForm trims the description and the note', () => {
  expect(parseValues({ description: ' Rent ', note: ' flat 2\n' })).toMatchObject({
    fields: { description: 'Rent', note: 'flat 2' },
  });
});

test('parseEntryForm counts the description in code points', () => {
  const description = '🏠'.repeat(60);

  expect(parseValues({ description })).toMatchObject({ fields: { description } });
});

test('parseEntryForm ignores the installment count of a repeating entry', () => {
  expect(parseValues({ installmentCount: '3', isRepeating: true })).toMatchObject({
    draft: { seriesPlan: { kind: 'recurring', count: 12 } },
  });
});

test.each([
  ['weekly', 52],
  ['biweekly', 26],
  ['quarterly', 4],
  ['semiannual', 2],
  ['yearly', 5],
] as const)('parseEntryForm repeats a %s series %i times by default', (interval, count) => {
  expect(parseValues({ isRepeating: true, interval })).toMatchObject({
    draft: { seriesPlan: { interval, count } },
  });
});

test('parseEntryForm does not mark a single past entry as paid', () => {
  expect(parseValues({ dueDate: '01/01/2027', areEarlierPaid: true })).toMatchObject({
    draft: { paidBeforeDate: null },
  });
});

test('parseEntryForm accepts a stored paid date that is after today', () => {
  const result = parseValues(
    { isPaid: true, paidDate: '01/12/2027' },
    { ...CONTEXT, storedPaidDate: '2027-01-12' },
  );

  expect(result).toMatchObject({ fields: { paidDate: '2027-01-12' } });
});
