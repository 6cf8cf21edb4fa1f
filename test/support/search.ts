import { screen, within } from '@testing-library/react-native';

import { fillField, listRowLabels, pressByTestId, pressElement, renderApp } from './render-app';
import type { TestOptions } from './test-runtime';

export const SEARCH_TEXT_LABEL = 'Search description or note';

export async function openSearch(options: TestOptions = {}) {
  const app = await renderApp(options);
  await pressByTestId('tab-search');
  return app;
}

export function getFilterOption(group: 'Type' | 'Status', name: string) {
  return within(screen.getByLabelText(group)).getByRole('radio', { name });
}

export function selectFilter(group: 'Type' | 'Status', name: string) {
  return pressElement(getFilterOption(group, name));
}

export async function fillPeriod(from: string, to: string) {
  await fillField('From', from);
  await fillField('To', to);
}

export function getPeriodTexts(): string[] {
  return ['From', 'To'].map((label) => screen.getByLabelText(label).props.value);
}

/** Sorted, because the order of recycled list rows in the tree is arbitrary. */
export function listResultDescriptions(): string[] {
  return listRowLabels()
    .map((label) => label.slice(0, label.indexOf(', ')))
    .sort();
}
