import { screen, within } from '@testing-library/react-native';

import type { Services } from '@/lib/services';

import { pressByTestId, pressElement, renderApp, restartApp } from './render-app';

export async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressByTestId('tab-settings');
  return app;
}

export async function restartOnSettings(services: Services) {
  await restartApp(services);
  await pressByTestId('tab-settings');
}

/** Finds a row by its label, which its value follows. */
function getRow(label: string) {
  return screen.getByRole('button', { name: new RegExp(`^${label}`) });
}

export function openRow(label: string) {
  return pressElement(getRow(label));
}

export function getRowValue(label: string): string {
  return within(getRow(label)).getAllByText(/./)[1]!.props.children;
}
