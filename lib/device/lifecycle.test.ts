import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

const subscription = { remove: jest.fn() };
const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('getStatus maps %s to %s', (currentState, expected) => {
  AppState.currentState = currentState;

  expect(lifecycle.getStatus()).toBe(expected);
});

test('subscribe reports change events', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  addEventListener.mock.lastCall?.[1]('background');

  expect(addEventListener.mock.lastCall?.[0]).toBe('change');
  expect(listener.mock.calls).toEqual([['background']]);
});

test('subscribe returns a function that removes the subscription', () => {
  lifecycle.subscribe(jest.fn())();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
