import { screen } from '@testing-library/react-native';

import { createEntries, removeEntry } from '@/lib/store/entry-actions';
import { updateSettings } from '@/lib/store/settings-actions';
import { startWidgetSync } from '@/lib/store/widget-sync';
import type { FakeServices } from '@/test/fakes/create-fake-services';
import { buildDraft, buildEntry } from '@/test/support/builders';
import { returnAfter } from '@/test/support/lifecycle';
import { advanceTime, renderApp, waitForIdle } from '@/test/support/render-app';
import { createTestRuntime } from '@/test/support/test-runtime';
import { listDayCells, listDottedDays, listTexts, runWidgetTask } from '@/test/support/widget-tree';
import { writeWidgetState } from '@/widget/widget-state-file';

function buildEntriesDueOn(...dueDates: string[]) {
  return dueDates.map((dueDate) => buildEntry({ dueDate }));
}

/** Passes the app's latest state through the state file and the headless task. */
async function drawWidget({ widget }: FakeServices) {
  writeWidgetState(widget.state!);
  const [tree] = await runWidgetTask('WIDGET_UPDATE');
  return tree!;
}

test('acceptance check 11: only the 5th and the 20th carry dots', async () => {
  const { services } = await renderApp({ entries: buildEntriesDueOn('2027-01-05', '2027-01-20') });

  const dottedCells = listDayCells(await drawWidget(services)).filter((cell) => cell.dotColor);

  expect(dottedCells.map(({ day, uri }) => [day, uri])).toEqual([
    [5, 'duedot://day/2027-01-05'],
    [20, 'duedot://day/2027-01-20'],
  ]);
});

test('shows February when its first day arrives with the app closed', async () => {
  const { services } = await renderApp({ entries: buildEntriesDueOn('2027-01-20', '2027-02-05') });
  screen.unmount();

  jest.setSystemTime(new Date('2027-02-01T00:10'));
  const tree = await drawWidget(services);

  expect(listTexts(tree)[0]).toBe('February 2027');
  expect(listDottedDays(tree)).toEqual([5]);
});

test('still has dots 12 months after the app was last open', async () => {
  const { services } = await renderApp({ entries: buildEntriesDueOn('2028-01-31') });
  screen.unmount();

  jest.setSystemTime(new Date('2028-01-15T09:00'));

  expect(listDottedDays(await drawWidget(services))).toEqual([31]);
});

test('marks paid entries and receivables too', async () => {
  const { services } = await renderApp({
    entries: [
      buildEntry({ dueDate: '2027-01-05', paidDate: '2027-01-04' }),
      buildEntry({ dueDate: '2027-01-15', type: 'receivable' }),
    ],
  });

  expect(listDottedDays(await drawWidget(services))).toEqual([5, 15]);
});

test('sends no description or amount to Android', async () => {
  const entries = [buildEntry({ description: 'Therapy', amountCents: 98700 })];
  const { services } = await renderApp({ entries });

  const tree = await drawWidget(services);

  expect(listDottedDays(tree)).toEqual([20]);
  expect(JSON.stringify(tree)).not.toMatch(/Therapy|987/);
});

test("follows the device's language and first weekday", async () => {
  const { services } = await renderApp({ locale: { language: 'pt', firstWeekday: 1 } });

  const texts = listTexts(await drawWidget(services));

  expect(texts.slice(0, 8)).toEqual(['Janeiro de 2027', 'S', 'T', 'Q', 'Q', 'S', 'S', 'D']);
});

describe('after a change', () => {
  async function startRuntime() {
    const runtime = await createTestRuntime({ entries: [buildEntry({ id: 'rent' })] });
    startWidgetSync(runtime);
    await waitForIdle();
    return runtime;
  }

  test('adds the dot of a new entry', async () => {
    const runtime = await startRuntime();

    await createEntries(runtime, buildDraft({ dueDate: '2027-01-25' }));
    await waitForIdle();

    expect(listDottedDays(await drawWidget(runtime.services))).toEqual([20, 25]);
  });

  test('removes the dot of a deleted entry', async () => {
    const runtime = await startRuntime();

    await removeEntry(runtime, 'rent');
    await waitForIdle();

    expect(listDottedDays(await drawWidget(runtime.services))).toEqual([]);
  });

  test('applies a new theme', async () => {
    const runtime = await startRuntime();

    await updateSettings(runtime, { theme: 'dark' });
    await waitForIdle();

    expect((await drawWidget(runtime.services)).props.backgroundColor).toBe('#1C1C1E');
  });

  test('applies a new accent', async () => {
    const runtime = await startRuntime();

    await updateSettings(runtime, { accentColor: '#0F766E' });
    await waitForIdle();

    expect(listDayCells(await drawWidget(runtime.services))[19]?.dotColor).toBe('#0F766E');
  });
});

test('the snapshots start from the new month at midnight', async () => {
  const { services } = await renderApp({ now: '2027-01-31T23:59' });

  await advanceTime(61_000);

  expect(services.widget.state?.snapshots[0]?.month).toBe('2027-02');
});

test('a failed update is retried on foreground', async () => {
  const { services } = await renderApp({
    entries: buildEntriesDueOn('2027-01-20'),
    configure: ({ widget }) => (widget.shouldThrowOnUpdate = true),
  });
  services.widget.shouldThrowOnUpdate = false;

  await returnAfter(services, 1000);

  expect(listDottedDays(await drawWidget(services))).toEqual([20]);
});
