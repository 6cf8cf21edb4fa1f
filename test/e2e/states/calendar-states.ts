import {
  failStatements,
  findButton,
  openDay,
  openTab,
  scrollToElement,
  suspendConnection,
  waitForMonth,
} from './actions';
import type { ScreenState } from './screen-state';

const MONTH_STATES: ScreenState[] = [
  { name: 'month', isScrollable: true, open: async ({ page }) => page.getByTestId('total-paid') },
  {
    name: 'month-reminders-off',
    parameters: { notifications: 'denied' },
    open: async ({ page, t }) => page.getByText(t('reminders.off')),
  },
  {
    name: 'month-renewal-notice',
    scenario: 'household,notices',
    open: async ({ page, t }) => {
      const button = findButton(page, t('form.renewal.renew')).first();
      await button.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      return button;
    },
  },
  {
    name: 'month-backup-link',
    scenario: 'household,notices',
    open: ({ page, t }) => scrollToElement(page, page.getByText(t('backup.reminder.action'))),
  },
  {
    name: 'month-other',
    open: async ({ page }) => {
      for (let index = 0; index < 4; index++) {
        await page.getByTestId('previous-month').tap();
      }
      return page.getByTestId('day-cell-2026-09-15');
    },
  },
  {
    name: 'month-nothing-due',
    open: async ({ page, t }) => {
      await openTab(page, 'year');
      for (let index = 0; index < 4; index++) {
        await page.getByTestId('next-year').tap();
      }
      await page.getByTestId('mini-month-2031-11').tap();
      return page.getByText(t('calendar.emptyMonthHint')).first();
    },
  },
  {
    name: 'month-first-run',
    scenario: 'empty',
    isScrollable: true,
    open: async ({ page, t }) => page.getByText(t('calendar.firstRun')),
  },
  {
    name: 'month-error',
    open: async ({ page, t }) => {
      await waitForMonth(page);
      await failStatements(page, 'SELECT');
      await page.getByTestId('next-month').tap();
      return page.getByText(t('common.loadFailed'));
    },
  },
];

const DAY_STATES: ScreenState[] = [
  {
    name: 'day',
    isScrollable: true,
    open: async ({ page, t }) => {
      await openDay(page, '12');
      return page.getByRole('heading', { name: t('entries.day.section.open') });
    },
  },
  {
    name: 'day-overdue',
    open: async ({ page }) => {
      await openDay(page, '08');
      return page.getByRole('progressbar');
    },
  },
  {
    name: 'day-settled-undo',
    open: async ({ page, t }) => {
      await openDay(page, '15');
      await page.getByRole('checkbox', { name: 'Internet' }).tap();
      return findButton(page, t('common.undo'));
    },
  },
  {
    name: 'day-empty',
    open: async ({ page, t }) => {
      await openDay(page, '13');
      return page.getByText(t('entries.day.empty'));
    },
  },
  {
    name: 'day-loading',
    open: async ({ page, t }) => {
      await waitForMonth(page);
      await suspendConnection(page, 'queryRows');
      await openDay(page, '12');
      return page.getByRole('progressbar', { name: t('common.loading') });
    },
  },
];

const YEAR_STATES: ScreenState[] = [
  {
    name: 'year',
    isScrollable: true,
    open: async ({ page }) => {
      await openTab(page, 'year');
      return page.getByTestId('year-forecast-net');
    },
  },
  {
    name: 'year-empty',
    scenario: 'empty',
    open: async ({ page, t }) => {
      await openTab(page, 'year');
      return page.getByText(t('year.empty', { year: 2027 }));
    },
  },
];

export const CALENDAR_STATES = [...MONTH_STATES, ...DAY_STATES, ...YEAR_STATES];
