import { clearFileSystem } from '@/test/support/file-system';
import {
  buildWidgetState,
  listDottedDays,
  listTexts,
  runWidgetTask,
} from '@/test/support/widget-tree';

import { writeWidgetState } from './widget-state-file';

beforeEach(() => {
  clearFileSystem();
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) });
});

afterEach(() => jest.useRealTimers());

test.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'] as const)(
  'draws the stored state on %s',
  async (widgetAction) => {
    writeWidgetState(buildWidgetState({ snapshots: [{ month: '2027-01', days: [5, 20] }] }));

    const trees = await runWidgetTask(widgetAction);

    expect(trees.map(listDottedDays)).toEqual([[5, 20]]);
  },
);

test('draws nothing on WIDGET_DELETED', async () => {
  expect(await runWidgetTask('WIDGET_DELETED')).toEqual([]);
});

test("draws the month in the device's language when no state is stored", async () => {
  const trees = await runWidgetTask('WIDGET_ADDED', 'id');

  expect(trees.map((tree) => listTexts(tree)[0])).toEqual(['Januari 2027']);
});
