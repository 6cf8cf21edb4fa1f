import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/lib/i18n/create-i18n';

import { expect } from '../fixtures';

/** Covers a sheet's entrance, a pressed style and the delay of the loading indicator. */
const SETTLE_TIME_MS = 350;

export interface StateContext {
  page: Page;
  t: TFunction;
  /** True in the small variant, where typed values are the longest that are valid. */
  usesExtremes: boolean;
}

export interface ScreenState {
  name: string;
  /** Defaults to `household`. */
  scenario?: string;
  /** Further query parameters of the preview. */
  parameters?: Record<string, string>;
  /** The screenshots continue below the first viewport. */
  isScrollable?: boolean;
  /** Resolves to an element that proves that the state was reached. */
  open: (context: StateContext) => Promise<Locator>;
}

export const VARIANTS = {
  light: { viewport: { width: 390, height: 844 }, locale: 'en', colorScheme: 'light' },
  dark: { viewport: { width: 390, height: 844 }, locale: 'en', colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 }, locale: 'pt', colorScheme: 'light' },
} as const;

export type VariantName = keyof typeof VARIANTS;

function addExtremes(scenario: string): string {
  return scenario.includes('household')
    ? scenario.replace('household', 'extremes')
    : `large-text,${scenario}`;
}

/** The test must use the options in `VARIANTS[variantName]`. */
export async function openState(page: Page, state: ScreenState, variantName: VariantName) {
  const { scenario = 'household', parameters } = state;
  const usesExtremes = variantName === 'small';
  const query = new URLSearchParams({
    scenario: usesExtremes ? addExtremes(scenario) : scenario,
    ...parameters,
  });
  await page.goto(`/?${query}`);
  await page.waitForFunction(() => window.previewServices);
  const { t } = createI18n(VARIANTS[variantName].locale);
  await expect(await state.open({ page, t, usesExtremes })).toBeVisible();
  await page.waitForTimeout(SETTLE_TIME_MS);
}
