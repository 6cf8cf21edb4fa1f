import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { App } from '@/app/app';
import type { Services } from '@/lib/services';
import type { Runtime } from '@/lib/store/runtime';
import type { FakeServices } from '@/test/fakes/create-fake-services';

import { createTestRuntime, type TestOptions } from './test-runtime';

type Element = ReturnType<typeof screen.getByTestId>;

/** Long enough for queries, transitions and background syncs; shorter than a toast. */
const IDLE_DURATION_MS = 600;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function waitForIdle() {
  // Effects that the first step commits start timers of their own.
  await advanceTime(0);
  await advanceTime(IDLE_DURATION_MS / 2);
  await advanceTime(IDLE_DURATION_MS / 2);
}

/** Mounts the app on existing services, as a cold start does. */
export async function mountApp(services: Services) {
  render(<App services={services} />);
  await waitForIdle();
}

export async function restartApp(services: Services) {
  screen.unmount();
  await mountApp(services);
}

/** Seeds a database and starts the app. `configure` sets up the fakes before the start. */
export async function renderApp(
  options: TestOptions & { configure?: (services: FakeServices) => void } = {},
): Promise<{ services: FakeServices; database: Runtime['database'] }> {
  const { services, database } = await createTestRuntime(options);
  options.configure?.(services);
  await mountApp(services);
  return { services, database };
}

export async function pressElement(element: Element) {
  fireEvent.press(element);
  await waitForIdle();
}

/** Presses again before the app has handled the first press. */
export async function pressTwice(element: Element) {
  fireEvent.press(element);
  await pressElement(element);
}

export function pressByTestId(testId: string) {
  return pressElement(screen.getByTestId(testId));
}

export function pressByRole(role: string, name: string | RegExp) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** Replaces the text of the field with this accessibility label. */
export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

export async function blurField(label: string) {
  fireEvent(screen.getByLabelText(label), 'blur');
  await waitForIdle();
}

/** Lists the dots of a Month cell: `payable`, `receivable` or `paid`. */
export function listDayDots(date: string): string[] {
  return within(screen.getByTestId(`day-cell-${date}`))
    .queryAllByTestId(/^dot-/)
    .map((dot) => dot.props.testID.replace('dot-', ''));
}

/** Lists the accessibility label of each visible entry row. */
export function listRowLabels(): string[] {
  return screen
    .queryAllByTestId('entry-row')
    .map((row) => within(row).getByRole('button').props.accessibilityLabel);
}
