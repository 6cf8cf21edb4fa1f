import { screen } from '@testing-library/react-native';

import type { DeviceLocale } from '@/lib/i18n/locale';
import type { FakeServices } from '@/test/fakes/create-fake-services';
import { buildEntry } from '@/test/support/builders';
import { leaveApp, returnToApp } from '@/test/support/lifecycle';
import { renderApp } from '@/test/support/render-app';
import { getRowValue, renderSettings } from '@/test/support/settings-screen';

async function changeLocaleInBackground(services: FakeServices, changes: Partial<DeviceLocale>) {
  await leaveApp(services, 0);
  services.locale = { ...services.locale, ...changes };
  await returnToApp(services);
}

test.each([
  ['en', 'Appearance'],
  ['pt', 'Aparência'],
  ['es', 'Apariencia'],
  ['id', 'Tampilan'],
] as const)('texts follow the device language %s', async (language, expectedHeading) => {
  await renderSettings({ locale: { language } });

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test.each([
  ['en', 'Wednesday, January 20: 1 to pay'],
  ['pt', 'Quarta-feira, 20 de janeiro: 1 a pagar'],
  ['es', 'Miércoles, 20 de enero: 1 por pagar'],
  ['id', 'Rabu, 20 Januari: 1 perlu dibayar'],
] as const)('the label of a day follows the device language %s', async (language, expected) => {
  await renderApp({ locale: { language }, entries: [buildEntry({ dueDate: '2027-01-20' })] });

  expect(screen.getByTestId('day-cell-2027-01-20')).toHaveAccessibleName(expected);
});

test('a language changed in the background applies to texts on foreground', async () => {
  const { services } = await renderSettings();

  await changeLocaleInBackground(services, { language: 'es' });

  expect(screen.getByRole('heading', { name: 'Apariencia' })).toBeOnTheScreen();
});

test('a language changed in the background applies to the calendar on foreground', async () => {
  const { services } = await renderApp();

  await changeLocaleInBackground(services, { language: 'pt' });

  expect(screen.getByText('SÁB', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByTestId('day-cell-2027-01-20')).toHaveAccessibleName(
    'Quarta-feira, 20 de janeiro',
  );
});

test('a clock format changed in the background applies on foreground', async () => {
  const { services } = await renderSettings();

  await changeLocaleInBackground(services, { uses24HourClock: false });

  expect(getRowValue('Notification time')).toBe('9:00 AM');
});
