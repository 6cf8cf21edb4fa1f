import { format } from 'node:util';

import { restoreTimeZone } from './time-zone';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, so FlashList gets a fixed viewport and row height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 64 }),
}));

// Hermes lacks these, so code that uses one must fail here too.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');
Reflect.deleteProperty(Intl, 'ListFormat');
Reflect.deleteProperty(Intl, 'Segmenter');
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(Array, 'fromAsync');
Reflect.deleteProperty(Object, 'groupBy');
Reflect.deleteProperty(Map, 'groupBy');

const consoleMessages: string[] = [];
console.warn = console.error = (...parameters: unknown[]) => {
  consoleMessages.push(format(...parameters));
};

afterEach(() => {
  restoreTimeZone();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
