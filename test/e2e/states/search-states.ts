import {
  failStatements,
  findButton,
  findField,
  openTab,
  suspendConnection,
  waitForMonth,
} from './actions';
import type { ScreenState, StateContext } from './screen-state';

async function exportPdf({ page, t }: StateContext, outcome: 'pending' | 'throws') {
  await page.evaluate((value) => (window.previewServices.pdfRenderer.outcome = value), outcome);
  await openTab(page, 'search');
  await findButton(page, t('report.export.pdf')).tap();
}

export const SEARCH_STATES: ScreenState[] = [
  {
    name: 'search',
    isScrollable: true,
    open: async ({ page }) => {
      await openTab(page, 'search');
      return page.getByTestId('search-results').getByTestId('total-forecast-net');
    },
  },
  {
    name: 'search-presets',
    open: async ({ page, t }) => {
      await openTab(page, 'search');
      await findButton(page, t('search.choosePeriod')).tap();
      return page.getByRole('dialog');
    },
  },
  {
    name: 'search-no-matches',
    isScrollable: true,
    open: async ({ page, t }) => {
      await openTab(page, 'search');
      await findField(page, t('search.text')).fill('Dentist');
      return page.getByText(t('search.noMatches'));
    },
  },
  {
    name: 'search-empty',
    scenario: 'empty',
    open: async ({ page, t }) => {
      await openTab(page, 'search');
      return page.getByText(t('search.emptyPeriod'));
    },
  },
  {
    name: 'search-invalid-period',
    open: async ({ page, t }) => {
      await openTab(page, 'search');
      await findField(page, t('search.to')).fill('01/01/2026');
      return page.getByText(t('search.periodErrors.reversed'));
    },
  },
  {
    name: 'search-loading',
    open: async ({ page, t }) => {
      await waitForMonth(page);
      await suspendConnection(page, 'queryRows');
      await openTab(page, 'search');
      return page.getByRole('progressbar', { name: t('common.loading') });
    },
  },
  {
    name: 'search-error',
    open: async ({ page, t }) => {
      await waitForMonth(page);
      await failStatements(page, 'SELECT');
      await openTab(page, 'search');
      return page.getByTestId('search-results').getByText(t('common.loadFailed'));
    },
  },
  {
    name: 'search-exporting',
    open: async (context) => {
      await exportPdf(context, 'pending');
      return context.page.locator('[aria-busy=true]');
    },
  },
  {
    name: 'search-export-failed',
    open: async (context) => {
      await exportPdf(context, 'throws');
      return context.page.getByRole('alertdialog');
    },
  },
];
