import { failStatements, findButton, findField, openDay, suspendConnection } from './actions';
import type { ScreenState, StateContext } from './screen-state';

/** Has 60 characters, the maximum. */
const LONGEST_DESCRIPTION = 'Reforma da cozinha e da área de serviço do apartamento nº 12';

async function openNewForm({ page }: StateContext) {
  await page.getByTestId('add-entry').tap();
}

async function fillNewForm(context: StateContext) {
  const { page, t, usesExtremes } = context;
  await openNewForm(context);
  await findField(page, t('form.amount')).fill(usesExtremes ? '999999999,99' : '1000');
  await findField(page, t('form.description')).fill(usesExtremes ? LONGEST_DESCRIPTION : 'Sofa');
}

async function openEditForm({ page, usesExtremes }: StateContext) {
  await openDay(page, '12');
  await page.getByRole('button', { name: usesExtremes ? /^Financiamento/ : /^Laptop/ }).tap();
}

async function openDeleteSheet(context: StateContext) {
  await openEditForm(context);
  await findButton(context.page, context.t('form.delete.open')).tap();
  return context.page.getByRole('dialog');
}

export const FORM_STATES: ScreenState[] = [
  {
    name: 'form-new',
    isScrollable: true,
    open: async (context) => {
      await openNewForm(context);
      return context.page.getByTestId('save-entry');
    },
  },
  {
    name: 'form-suggestions',
    open: async (context) => {
      const { page, t } = context;
      await openNewForm(context);
      await findField(page, t('form.description')).fill('In');
      return page.getByRole('button', {
        name: t('form.useSuggestion', { description: 'Internet' }),
      });
    },
  },
  {
    name: 'form-installments',
    isScrollable: true,
    open: async (context) => {
      const { page, t } = context;
      await fillNewForm(context);
      await findField(page, t('form.installmentCount')).fill('3');
      await page.getByRole('radio', { name: t('form.amountMode.total') }).tap();
      return page.getByTestId('series-preview');
    },
  },
  {
    name: 'form-repeat',
    isScrollable: true,
    open: async (context) => {
      const { page, t } = context;
      await fillNewForm(context);
      await findField(page, t('form.dueDate')).fill('10/10/2026');
      await page.getByRole('switch').tap();
      return page.getByText(t('form.earlierPaid'));
    },
  },
  {
    name: 'form-invalid',
    open: async (context) => {
      const { page, t } = context;
      await openNewForm(context);
      await findField(page, t('form.dueDate')).fill('31/31/2027');
      await page.getByTestId('save-entry').tap();
      return page.getByText(t('form.errors.notPositive'));
    },
  },
  {
    name: 'form-date-picker',
    open: async (context) => {
      const { page, t } = context;
      await openNewForm(context);
      await findButton(page, t('calendar.openPicker', { label: t('form.dueDate') })).tap();
      return page.getByRole('dialog');
    },
  },
  {
    name: 'form-saving',
    open: async (context) => {
      await fillNewForm(context);
      await suspendConnection(context.page, 'runStatement');
      await context.page.getByTestId('save-entry').tap();
      return context.page.locator('[aria-busy=true]');
    },
  },
  {
    name: 'form-save-failed',
    open: async (context) => {
      await fillNewForm(context);
      await failStatements(context.page, 'BEGIN');
      await context.page.getByTestId('save-entry').tap();
      return context.page.getByText(context.t('common.saveFailed'));
    },
  },
  {
    name: 'form-discard-dialog',
    open: async (context) => {
      await fillNewForm(context);
      await findButton(context.page, context.t('common.close')).tap();
      return context.page.getByRole('alertdialog');
    },
  },
  {
    name: 'form-edit',
    isScrollable: true,
    open: async (context) => {
      const { page, t } = context;
      await openEditForm(context);
      await page.getByRole('switch').tap();
      return findField(page, t('form.paidDate.payable'));
    },
  },
  {
    name: 'form-save-scope',
    open: async (context) => {
      const { page, t } = context;
      await openEditForm(context);
      await findField(page, t('form.amount')).fill('135');
      await page.getByTestId('save-entry').tap();
      return page.getByRole('dialog');
    },
  },
  { name: 'form-delete-scope', open: openDeleteSheet },
  {
    name: 'form-delete-dialog',
    open: async (context) => {
      await openDeleteSheet(context);
      await findButton(context.page, context.t('form.delete.confirm')).tap();
      return context.page.getByRole('alertdialog');
    },
  },
];
