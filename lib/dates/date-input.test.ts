import { formatDateInput, parseDateInput } from './date-input';

const CASES = [
  ['MDY', '02/03/2027'],
  ['DMY', '03/02/2027'],
  ['YMD', '2027/02/03'],
] as const;

test.each(CASES)('formatDateInput writes February 3 in %s order as %s', (dateOrder, expected) => {
  expect(formatDateInput('2027-02-03', dateOrder)).toBe(expected);
});

test.each(CASES)('parseDateInput in %s order reads %s as February 3', (dateOrder, text) => {
  expect(parseDateInput(text, dateOrder)).toBe('2027-02-03');
});

test.each(['31/02/2027', '10/02/7', '10/02/27', '01/01/1899', ''])(
  'parseDateInput rejects "%s"',
  (text) => {
    expect(parseDateInput(text, 'DMY')).toBeNull();
  },
);
