import * as Linking from 'expo-linking';
import type { EmitterSubscription } from 'react-native';

import { linkSource } from './link-source';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const DAY_LINK = 'duedot://day/2027-03-10';
const library = jest.mocked(Linking);
const listener = jest.fn();
const subscription = { remove: jest.fn() };

function storeUrl(url: string | null) {
  library.getLinkingURL.mockReturnValue(url);
}

function openUrl(url: string) {
  storeUrl(url);
  library.addEventListener.mock.lastCall?.[1]({ url });
}

beforeEach(() => {
  jest.clearAllMocks();
  storeUrl(null);
  library.clearInitialURL.mockImplementation(() => storeUrl(null));
  library.addEventListener.mockReturnValue(subscription as unknown as EmitterSubscription);
});

test('reports the launch URL to the first subscription only', () => {
  storeUrl(DAY_LINK);

  linkSource.subscribe(listener);
  linkSource.subscribe(listener);

  expect(listener.mock.calls).toEqual([[DAY_LINK]]);
});

test('reports a URL each time that it is opened', () => {
  linkSource.subscribe(listener);

  openUrl(DAY_LINK);
  openUrl(DAY_LINK);

  expect(library.addEventListener.mock.lastCall?.[0]).toBe('url');
  expect(listener.mock.calls).toEqual([[DAY_LINK], [DAY_LINK]]);
});

test('ignores the launch URL of a development build', () => {
  storeUrl('duedot://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081');

  linkSource.subscribe(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('returns a function that removes the subscription', () => {
  linkSource.subscribe(listener)();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
