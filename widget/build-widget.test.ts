import { readFileSync } from 'node:fs';

import { LOGO_SVG } from '@/constants/logo-svg';
import type { WidgetState } from '@/lib/services';
import {
  buildNativeTrees,
  buildWidgetState,
  listDayCells,
  listDottedDays,
  listTexts,
  WIDGET_INFO,
} from '@/test/support/widget-tree';

import { buildWidget, type WidgetSize } from './build-widget';

const SNAPSHOTS = [
  { month: '2027-01', days: [11, 20] },
  { month: '2027-02', days: [5] },
];

function drawWidget(overrides: Partial<WidgetState> = {}, size: WidgetSize = WIDGET_INFO) {
  const state = buildWidgetState({ snapshots: SNAPSHOTS, ...overrides });
  return buildNativeTrees(buildWidget(state, size));
}

/** Returns the day number of each cell by row, with an empty string for a blank cell. */
function readGrid(overrides: Partial<WidgetState> = {}) {
  const weekRows = drawWidget(overrides).light.children.slice(2);
  return weekRows.map((row) => row.children.map((cell) => listTexts(cell).join('')));
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 30) }));
afterEach(() => jest.useRealTimers());

test("draws a dot on each day in the current month's snapshot", () => {
  expect(listDottedDays(drawWidget().light)).toEqual([11, 20]);
});

test('draws the next month from its first minute', () => {
  jest.setSystemTime(new Date(2027, 1, 1, 0, 0));

  const { light } = drawWidget();

  expect(listTexts(light)[0]).toBe('February 2027');
  expect(listDottedDays(light)).toEqual([5]);
});

test('draws no dots for a month without a snapshot', () => {
  jest.setSystemTime(new Date(2028, 0, 11));

  expect(listDottedDays(drawWidget().light)).toEqual([]);
});

test('highlights only today', () => {
  const cells = listDayCells(drawWidget().light);

  expect(cells.filter((cell) => cell.badgeColor === '#2563EB').map(({ day }) => day)).toEqual([11]);
});

test('links each day to its Day list', () => {
  const expectedLinks = Array.from({ length: 31 }, (_, index) => [
    index + 1,
    `duedot://day/2027-01-${String(index + 1).padStart(2, '0')}`,
  ]);

  expect(listDayCells(drawWidget().light).map(({ day, uri }) => [day, uri])).toEqual(expectedLinks);
});

test('opens the app from the header', () => {
  expect(drawWidget().light.children[0]?.props).toMatchObject({
    clickAction: 'OPEN_APP',
    accessibilityLabel: 'January 2027. Open Duedot',
  });
});

test.each([
  [11, 'Today, Monday, January 11: has entries'],
  [12, 'Tuesday, January 12'],
  [20, 'Wednesday, January 20: has entries'],
])('labels day %i for screen readers', (day, expected) => {
  expect(listDayCells(drawWidget().light)[day - 1]?.label).toBe(expected);
});

test('draws six weeks for January 2027 when weeks start on Sunday', () => {
  const grid = readGrid({ firstWeekday: 0 });

  expect(grid).toHaveLength(6);
  expect(grid[0]).toEqual(['', '', '', '', '', '1', '2']);
  expect(grid[5]).toEqual(['31', '', '', '', '', '', '']);
});

test('draws five weeks for January 2027 when weeks start on Monday', () => {
  const grid = readGrid({ firstWeekday: 1 });

  expect(grid).toHaveLength(5);
  expect(grid[0]).toEqual(['', '', '', '', '1', '2', '3']);
});

test('gives every column the same weight and no intrinsic width', () => {
  const rows = drawWidget().light.children.slice(1);

  expect(rows.flatMap((row) => row.children.map(({ props }) => props))).toEqual(
    Array(49).fill(expect.objectContaining({ weight: 1, width: 0 })),
  );
});

test("writes the title and weekdays in the state's language", () => {
  const texts = listTexts(drawWidget({ language: 'es', firstWeekday: 1 }).light);

  expect(texts.slice(0, 8)).toEqual(['Enero de 2027', 'L', 'M', 'M', 'J', 'V', 'S', 'D']);
});

test.each([
  ['light', '#FFFFFF', undefined],
  ['dark', '#1C1C1E', undefined],
  ['system', '#FFFFFF', '#1C1C1E'],
] as const)('the %s theme has the background %s and the night variant %s', (theme, ...expected) => {
  const { light, dark } = drawWidget({ theme });

  expect([light.props.backgroundColor, dark?.props.backgroundColor]).toEqual(expected);
});

test.each([
  ['light', '#0F766E'],
  ['dark', '#2DD4BF'],
] as const)("draws dots in the accent's %s value", (theme, expected) => {
  const cells = listDayCells(drawWidget({ theme, accentColor: '#0F766E' }).light);

  expect(cells[19]?.dotColor).toBe(expected);
});

test.each([
  [{ width: 280, height: 304 }, 24],
  [{ width: 400, height: 228 }, 18],
  [{ width: 210, height: 500 }, 18],
  [{ width: 700, height: 700 }, 30],
])('scales a day number in a widget of %j to %d', (size, expected) => {
  const badge = drawWidget({}, size).light.children[3]?.children[0]?.children[0];

  expect(badge?.props).toMatchObject({ text: '3', width: expected, height: expected });
});

test('LOGO_SVG equals assets/logo.svg', () => {
  expect(LOGO_SVG.split(/\s+/)).toEqual(
    readFileSync('assets/logo.svg', 'utf8').trim().split(/\s+/),
  );
});
