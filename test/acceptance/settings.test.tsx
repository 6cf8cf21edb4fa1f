import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '@/test/fakes/create-fake-services';
import { buildEntry } from '@/test/support/builders';
import {
  fillField,
  pressButton,
  pressByRole,
  pressByTestId,
  waitForIdle,
} from '@/test/support/render-app';
import {
  getRowValue,
  openRow,
  renderSettings,
  restartOnSettings,
} from '@/test/support/settings-screen';
import { failStatements, restoreStatements } from '@/test/support/statements';

const SAVE_FAILED_MESSAGE = 'The change could not be saved. Try again.';

function failCommits(services: FakeServices) {
  failStatements(services, 'database or disk is full', /^COMMIT$/);
}

describe('money', () => {
  test('the currency symbol and decimal separator start from the region', async () => {
    await renderSettings({ locale: { currencySymbol: 'R$', decimalSeparator: ',' } });

    expect(getRowValue('Currency symbol')).toBe('R$');
    expect(getRowValue('Decimal separator')).toBe('1.234,56');
  });

  test('a later change of region keeps the currency symbol', async () => {
    const { services } = await renderSettings();

    services.locale = { ...services.locale, currencySymbol: '€' };
    await restartOnSettings(services);

    expect(getRowValue('Currency symbol')).toBe('$');
  });

  test('a common currency symbol applies to the Month totals', async () => {
    await renderSettings({ entries: [buildEntry({ amountCents: 120000 })] });
    await openRow('Currency symbol');

    await pressByRole('radio', '€');
    await pressButton('Save');

    await pressByTestId('tab-month');
    expect(screen.getByTestId('total-open-payable')).toHaveTextContent('€1,200.00');
  });

  test('a typed currency symbol is trimmed and survives a restart', async () => {
    const { services } = await renderSettings();
    await openRow('Currency symbol');

    await fillField('Symbol', ' MOP$ ');
    await pressButton('Save');

    await restartOnSettings(services);
    expect(getRowValue('Currency symbol')).toBe('MOP$');
  });

  test('an empty currency symbol is shown as None', async () => {
    await renderSettings();
    await openRow('Currency symbol');

    await fillField('Symbol', '');
    await pressButton('Save');

    expect(getRowValue('Currency symbol')).toBe('None');
  });

  test.each([
    ['pesos', 'Use at most 4 characters'],
    ['12', 'Use letters or a currency sign, not part of a number'],
  ])('the currency symbol "%s" is refused at the field', async (symbol, expectedError) => {
    await renderSettings();
    await openRow('Currency symbol');

    await fillField('Symbol', symbol);
    fireEvent(screen.getByLabelText('Symbol'), 'submitEditing');
    await waitForIdle();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('the decimal separator applies to the Month totals', async () => {
    await renderSettings({ entries: [buildEntry({ amountCents: 120050 })] });
    await openRow('Decimal separator');

    await pressByRole('radio', /^Comma/);

    await pressByTestId('tab-month');
    expect(screen.getByTestId('total-open-payable')).toHaveTextContent('$1.200,50');
  });

  test('the decimal separator survives a restart', async () => {
    const { services } = await renderSettings();
    await openRow('Decimal separator');
    await pressByRole('radio', /^Comma/);

    await restartOnSettings(services);

    expect(getRowValue('Decimal separator')).toBe('1.234,56');
  });
});

describe('a failed save', () => {
  test('on the screen is shown and changes nothing', async () => {
    const { services } = await renderSettings();
    failCommits(services);

    await pressByRole('radio', 'Dark');

    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
    restoreStatements(services);
    await restartOnSettings(services);
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  test.each([
    ['Font', /^Serif/],
    ['Text size', /^130%/],
    ['Decimal separator', /^Comma/],
  ])('in the %s sheet is shown there and selects nothing', async (label, optionName) => {
    const { services } = await renderSettings();
    await openRow(label);
    failCommits(services);

    await pressByRole('radio', optionName);

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);
    expect(screen.getByRole('radio', { name: optionName })).not.toBeChecked();
  });

  test.each([
    ['Notification time', '18', '18:00'],
    ['Currency symbol', '€', '€'],
  ])('in the %s sheet keeps the input for a retry', async (label, optionName, expectedValue) => {
    const { services } = await renderSettings();
    await openRow(label);
    await pressByRole('radio', optionName);
    failCommits(services);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);

    restoreStatements(services);
    await pressButton('Save');

    expect(getRowValue(label)).toBe(expectedValue);
  });
});

test('the Backup row shows the age of the last backup', async () => {
  const { services } = await renderSettings();
  await openRow('Backup');
  await pressButton('Save to a folder');
  jest.setSystemTime(new Date('2027-01-20T09:00'));

  await restartOnSettings(services);

  expect(getRowValue('Backup')).toBe('9 days ago');
});

test('the Backup row opens the Backup screen', async () => {
  await renderSettings();

  await openRow('Backup');

  expect(screen.getByRole('button', { name: /^Create backup/ })).toBeOnTheScreen();
});

test('the widget row explains how to add the widget', async () => {
  await renderSettings();

  await openRow('Add the widget');

  expect(screen.getByText('Drag “Bill calendar” to where you want it.')).toBeOnTheScreen();
});

test('a platform without the widget has no widget row', async () => {
  await renderSettings({ configure: (services) => Object.assign(services, { widget: null }) });

  expect(screen.getByText('About')).toBeOnTheScreen();
  expect(screen.queryByText('Add the widget')).toBeNull();
});

test('About shows the version of the app', async () => {
  await renderSettings({ configure: (services) => (services.appVersion = '2.3.4') });

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});
