import { getPresetRange, limitPeriod, parsePeriodInput } from './search-period';

describe('getPresetRange', () => {
  test.each([
    ['thisMonth', '2027-01-01', '2027-01-31'],
    ['next30Days', '2027-01-31', '2027-03-02'],
    ['lastMonth', '2026-12-01', '2026-12-31'],
    ['thisYear', '2027-01-01', '2027-12-31'],
  ] as const)('%s on January 31 is %s to %s', (preset, from, to) => {
    expect(getPresetRange(preset, '2027-01-31')).toEqual({ from, to });
  });
});

describe('parsePeriodInput', () => {
  test('reads the dates in the given order', () => {
    expect(parsePeriodInput({ from: '01/04/2027', to: '30/04/2027' }, 'DMY')).toEqual({
      range: { from: '2027-04-01', to: '2027-04-30' },
      errors: {},
    });
  });

  test.each([
    ['a single day', '01/11/2027', '01/11/2027'],
    ['exactly 10 years', '01/11/2027', '01/11/2037'],
    ['10 years from a leap day', '02/29/2028', '02/28/2038'],
    ['the last supported year', '01/01/2199', '12/31/2199'],
  ])('accepts %s', (_, from, to) => {
    expect(parsePeriodInput({ from, to }, 'MDY').errors).toEqual({});
  });

  test.each([
    ['01/12/2027', '01/11/2027', { to: 'reversed' }],
    ['01/11/2027', '01/12/2037', { to: 'tooLong' }],
    ['02/30/2027', '03/01/2027', { from: 'invalidDate' }],
    ['', '03/01/20', { from: 'invalidDate', to: 'invalidDate' }],
  ])('rejects "%s" to "%s" with %j', (from, to, errors) => {
    expect(parsePeriodInput({ from, to }, 'MDY')).toEqual({ range: null, errors });
  });
});

describe('limitPeriod', () => {
  test('keeps a period within the limit', () => {
    const period = { from: '2026-12-01', to: '2027-01-11' };
    expect(limitPeriod(period)).toEqual(period);
  });

  test('ends a longer period 10 years after its start', () => {
    expect(limitPeriod({ from: '2010-03-05', to: '2027-01-11' })).toEqual({
      from: '2010-03-05',
      to: '2020-03-05',
    });
  });
});
