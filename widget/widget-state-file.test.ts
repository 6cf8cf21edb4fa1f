import { Paths } from 'expo-file-system';

import { clearFileSystem, createFile } from '@/test/support/file-system';
import { buildWidgetState } from '@/test/support/widget-tree';

import { readWidgetState, writeWidgetState } from './widget-state-file';

const STATE = buildWidgetState({ snapshots: [{ month: '2027-01', days: [5, 20] }] });

beforeEach(clearFileSystem);

test('reads the state that was written last', async () => {
  writeWidgetState(buildWidgetState({ theme: 'dark' }));
  writeWidgetState(STATE);

  expect(await readWidgetState()).toEqual(STATE);
});

test('reads a missing file as null', async () => {
  expect(await readWidgetState()).toBeNull();
});

test.each(['', '{"snapshots":[{"mon', 'null', '[]'])('reads the text %j as null', async (text) => {
  createFile(Paths.document, 'widget-state.json', text);

  expect(await readWidgetState()).toBeNull();
});

test.each([
  [{}, STATE],
  [{ snapshots: null }, null],
  [{ snapshots: [null] }, null],
  [{ snapshots: [{ month: '2027-01', days: ['5'] }] }, null],
  [{ theme: 'sepia' }, null],
  [{ accentColor: 7 }, null],
  [{ language: 'fr' }, null],
  [{ firstWeekday: 7 }, null],
])('validates a stored state with %j', async (overrides, expected) => {
  createFile(Paths.document, 'widget-state.json', JSON.stringify({ ...STATE, ...overrides }));

  expect(await readWidgetState()).toEqual(expected);
});
