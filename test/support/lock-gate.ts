import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@/test/fakes/create-fake-services';
import type { FakeAuthenticator } from '@/test/fakes/fake-authenticator';

import { buildEntry } from './builders';
import { renderApp, waitForIdle } from './render-app';

/** Query options that also match elements under the gate. */
export const HIDDEN = { includeHiddenElements: true };

/** Starts the app with one entry, due on 2027-01-20. */
export function renderGate(state: Partial<Pick<FakeAuthenticator, 'outcome' | 'credential'>> = {}) {
  return renderApp({
    entries: [buildEntry({ dueDate: '2027-01-20' })],
    configure: ({ authenticator }) => Object.assign(authenticator, state),
  });
}

/** Queries skip elements that are hidden from screen readers. */
export function isContentExposed(): boolean {
  return screen.queryByTestId('gated-content') !== null;
}

export async function resolvePrompt({ authenticator }: FakeServices, isSuccess: boolean) {
  await act(async () => authenticator.resolvePrompt(isSuccess));
  await waitForIdle();
}
