import { fireEvent, screen, within } from '@testing-library/react-native';

import type { FakeServices } from '@/test/fakes/create-fake-services';
import { buildEntry } from '@/test/support/builders';
import { formatFireAt } from '@/test/support/reminders';
import { pressButton, pressByRole, waitForIdle } from '@/test/support/render-app';
import {
  getRowValue,
  openRow,
  renderSettings,
  restartOnSettings,
} from '@/test/support/settings-screen';

function listCheckedLeadDays(): string[] {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map((chip) => within(chip).getByText(/./).props.children);
}

test('reminders start on the same day and one day before, at 09:00, with sound', async () => {
  await renderSettings();

  expect(listCheckedLeadDays()).toEqual(['Same day', '1 day']);
  expect(getRowValue('Notification time')).toBe('09:00');
  expect(screen.getByRole('switch', { name: 'Alert sound' })).toBeChecked();
});

test('a lead day survives a restart', async () => {
  const { services } = await renderSettings();

  await pressByRole('checkbox', '7 days');

  await restartOnSettings(services);
  expect(listCheckedLeadDays()).toEqual(['Same day', '1 day', '7 days']);
});

test('two lead days tapped before the first save ends both count', async () => {
  await renderSettings();

  fireEvent.press(screen.getByRole('checkbox', { name: '3 days' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Same day' }));
  await waitForIdle();

  expect(listCheckedLeadDays()).toEqual(['1 day', '3 days']);
});

test('clearing the last lead day explains which reminder remains', async () => {
  await renderSettings({ settings: { leadDays: [1] } });

  await pressByRole('checkbox', '1 day');

  expect(screen.getByText('You will be reminded only once an entry is overdue.')).toBeOnTheScreen();
});

test('the alert sound survives a restart', async () => {
  const { services } = await renderSettings();

  await pressByRole('switch', 'Alert sound');

  await restartOnSettings(services);
  expect(screen.getByRole('switch', { name: 'Alert sound' })).not.toBeChecked();
});

test('a notification time at any minute survives a restart', async () => {
  const { services } = await renderSettings();
  await openRow('Notification time');

  await pressByRole('radio', '18');
  await pressByRole('radio', ':45');
  await pressButton('One minute earlier');
  await pressButton('Save');

  await restartOnSettings(services);
  expect(getRowValue('Notification time')).toBe('18:44');
});

test('a device with a 12-hour clock chooses the time with AM and PM', async () => {
  await renderSettings({ locale: { uses24HourClock: false } });
  await openRow('Notification time');

  await pressByRole('radio', 'PM');
  await pressByRole('radio', '12');
  await pressButton('One minute later');
  await pressButton('Save');

  expect(getRowValue('Notification time')).toBe('12:01 PM');
});

test('Cancel keeps the notification time', async () => {
  await renderSettings();
  await openRow('Notification time');
  await pressByRole('radio', '18');

  await pressButton('Cancel');

  expect(getRowValue('Notification time')).toBe('09:00');
});

describe('the pending reminders of an entry due on January 20', () => {
  const entries = [buildEntry({ dueDate: '2027-01-20' })];

  async function listFireTimes({ notifier }: FakeServices): Promise<string[]> {
    const reminders = await notifier.listPending();
    return reminders.map(({ fireAt }) => formatFireAt(fireAt)).sort();
  }

  test('move to a new notification time', async () => {
    const { services } = await renderSettings({ entries });
    await openRow('Notification time');

    await pressByRole('radio', '18');
    await pressByRole('radio', ':30');
    await pressButton('Save');

    expect(await listFireTimes(services)).toEqual(['01-19 18:30', '01-20 18:30', '01-21 18:30']);
  });

  test('follow the lead days', async () => {
    const { services } = await renderSettings({ entries });

    await pressByRole('checkbox', '7 days');
    await pressByRole('checkbox', '1 day');

    expect(await listFireTimes(services)).toEqual(['01-13 09:00', '01-20 09:00', '01-21 09:00']);
  });

  test('reduce to the overdue reminder without a lead day', async () => {
    const { services } = await renderSettings({ entries, settings: { leadDays: [1] } });

    await pressByRole('checkbox', '1 day');

    expect(await listFireTimes(services)).toEqual(['01-21 09:00']);
  });

  test('become silent when the alert sound is turned off', async () => {
    const { services } = await renderSettings({ entries });

    await pressByRole('switch', 'Alert sound');

    const reminders = await services.notifier.listPending();
    expect(reminders.map(({ sound }) => sound)).toEqual([false, false, false]);
  });
});
