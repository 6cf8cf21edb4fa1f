import { toggleLeadDay } from './lead-days';

test('toggleLeadDay inserts an absent day count in ascending order', () => {
  expect(toggleLeadDay([0, 7], 3)).toEqual([0, 3, 7]);
});

test('toggleLeadDay removes a present day count', () => {
  expect(toggleLeadDay([0, 7], 0)).toEqual([7]);
});
