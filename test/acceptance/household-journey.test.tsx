import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/test/fakes/create-fake-services';
import { openBackupScreen, pickBackupFile } from '@/test/support/backup-screen';
import { fillNewEntry } from '@/test/support/entry-form';
import { returnAfter } from '@/test/support/lifecycle';
import { isContentExposed } from '@/test/support/lock-gate';
import { listDeliveredReminders, listPendingReminders } from '@/test/support/reminders';
import {
  fillField,
  listDayDots,
  listRowLabels,
  pressButton,
  pressByRole,
  pressByTestId,
  renderApp,
} from '@/test/support/render-app';
import { fillPeriod, selectFilter } from '@/test/support/search';

const TOTAL_NAMES = ['open-payable', 'open-receivable', 'paid', 'received', 'forecast-net'];

/** Lists to pay, to receive, paid, received and the forecast net. */
function listTotals(): string[] {
  return TOTAL_NAMES.map((name) => screen.getByTestId(`total-${name}`).props.children);
}

/** Keeps the app in the background until the local datetime `now`. */
function returnAt(services: FakeServices, now: string) {
  return returnAfter(services, new Date(now).getTime() - Date.now());
}

/** Marks an entry as paid or received on the Day list of `date`. */
async function settleEntry(date: string, description: string) {
  await pressByTestId(`day-cell-${date}`);
  await pressByRole('checkbox', new RegExp(`^Mark ${description} as`));
  await pressButton('Back');
}

async function enterHousehold() {
  await fillNewEntry({ Amount: '1200', Description: 'Rent', 'Due date': '01/05/2027' });
  await pressByRole('switch', 'Repeat monthly');
  await pressButton('Save 12 entries');

  await fillNewEntry({ Amount: '1500', Description: 'Paycheck', 'Due date': '01/08/2027' });
  await pressByRole('radio', 'Receivable');
  await pressByRole('switch', 'Repeat monthly');
  await pressByRole('radio', '2 weeks');
  await pressButton('Save 26 entries');

  await fillNewEntry({ Amount: '1000', Description: 'Sofa', 'Due date': '01/31/2027' });
  await fillField('Installments', '3');
  await pressByRole('radio', 'Total');
  await pressButton('Save 3 installments');

  expect(listTotals()).toEqual(['$1,533.34', '$3,000.00', '$0.00', '$0.00', '+$1,466.66']);
  expect(screen.getByText('Keep $1,200.00 on hand for bills through Jan 5')).toBeOnTheScreen();
}

async function payRentLate(services: FakeServices) {
  await returnAt(services, '2027-01-08T19:00');
  expect(await listDeliveredReminders(services)).toEqual([
    '01-05 09:00 Rent is due today',
    '01-06 09:00 Rent is overdue',
    '01-07 09:00 Paycheck is due tomorrow',
    '01-08 09:00 Paycheck is due today',
  ]);
  expect(listRowLabels()[0]).toBe('Rent, 1/12, −$1,200.00, Payable, Jan 5, Overdue');

  await settleEntry('2027-01-08', 'Paycheck');
  await settleEntry('2027-01-05', 'Rent');

  expect(listTotals()).toEqual(['$333.34', '$1,500.00', '$1,200.00', '$1,500.00', '+$1,466.66']);
  expect(await listDeliveredReminders(services)).toEqual([]);
}

async function undoWrongPayment(services: FakeServices) {
  await returnAt(services, '2027-01-31T19:00');
  await settleEntry('2027-01-22', 'Paycheck');
  await settleEntry('2027-01-31', 'Sofa');
  await settleEntry('2027-02-05', 'Rent');
  expect(listDayDots('2027-02-05')).toEqual(['receivable', 'paid']);

  await pressButton('Undo');

  expect(listDayDots('2027-02-05')).toEqual(['payable', 'receivable']);
  expect(listTotals()).toEqual(['$0.00', '$0.00', '$1,533.34', '$3,000.00', '+$1,466.66']);
}

async function raiseRentFromMarch(services: FakeServices) {
  await returnAt(services, '2027-02-05T19:00');
  await settleEntry('2027-02-05', 'Rent');
  await settleEntry('2027-02-05', 'Paycheck');

  await pressButton(/^Rent, 3\/12/);
  await fillField('Amount', '1275.50');
  await pressByTestId('save-entry');
  await pressByRole('radio', 'This and following');
  await pressButton('Save');

  expect(listTotals()).toEqual(['$333.33', '$1,500.00', '$1,200.00', '$1,500.00', '+$1,466.67']);
  expect(
    listRowLabels()
      .filter((label) => label.startsWith('Rent'))
      .sort(),
  ).toEqual([
    'Rent, 3/12, −$1,275.50, Payable, Mar 5, Open',
    'Rent, 4/12, −$1,275.50, Payable, Apr 5, Open',
  ]);
}

async function unlockAfterLockout(services: FakeServices) {
  services.authenticator.outcome = 'lockout';
  await returnAt(services, '2027-03-05T19:00');
  expect(isContentExposed()).toBe(false);

  services.authenticator.outcome = 'success';
  await pressButton('Retry');

  expect(screen.getByRole('link', { name: '2 overdue' })).toBeOnTheScreen();
  expect(screen.getByText('Keep $333.33 on hand for bills through Mar 5')).toBeOnTheScreen();
}

async function settleOverdueEntries() {
  await pressByRole('link', '2 overdue');
  await pressByRole('checkbox', 'Mark Paycheck as received');
  await pressByRole('checkbox', 'Mark Sofa as paid');
  await pressByTestId('tab-month');
  await settleEntry('2027-03-05', 'Rent');
  await settleEntry('2027-03-05', 'Paycheck');

  expect(listTotals()).toEqual(['$333.33', '$1,500.00', '$1,275.50', '$1,500.00', '+$1,391.17']);
}

async function exportQuarter(services: FakeServices) {
  await returnAt(services, '2027-03-31T19:00');
  await settleEntry('2027-03-19', 'Paycheck');
  await pressByTestId('tab-search');
  await selectFilter('Status', 'All');
  await fillPeriod('01/01/2027', '03/31/2027');

  await pressButton('Export CSV');

  expect(listTotals()).toEqual(['$333.33', '$0.00', '$4,342.17', '$9,000.00', '+$4,324.50']);
  const rows = services.files.sharedFiles[0]!.text.split('\r\n').slice(1, -1);
  // The first column is a random id.
  expect(rows.map((row) => row.slice(row.indexOf(',') + 1))).toEqual([
    'payable,Rent,1200.00,2027-01-05,paid,2027-01-08,1 of 12',
    'receivable,Paycheck,1500.00,2027-01-08,paid,2027-01-08,1 of 26',
    'receivable,Paycheck,1500.00,2027-01-22,paid,2027-01-31,2 of 26',
    'payable,Sofa,333.34,2027-01-31,paid,2027-01-31,1 of 3',
    'payable,Rent,1200.00,2027-02-05,paid,2027-02-05,2 of 12',
    'receivable,Paycheck,1500.00,2027-02-05,paid,2027-02-05,3 of 26',
    'receivable,Paycheck,1500.00,2027-02-19,paid,2027-03-05,4 of 26',
    'payable,Sofa,333.33,2027-02-28,paid,2027-03-05,2 of 3',
    'payable,Rent,1275.50,2027-03-05,paid,2027-03-05,3 of 12',
    'receivable,Paycheck,1500.00,2027-03-05,paid,2027-03-05,5 of 26',
    'receivable,Paycheck,1500.00,2027-03-19,paid,2027-03-31,6 of 26',
    'payable,Sofa,333.33,2027-03-31,open,,3 of 3',
  ]);
}

async function moveToNewPhone({ files }: FakeServices) {
  await openBackupScreen();
  await pressButton('Create backup');
  await pressButton('Yes, I saved it');
  screen.unmount();

  const { services } = await renderApp({ now: '2027-04-01T08:00' });
  await pickBackupFile(services, files.sharedFiles.at(-1)!.text);
  expect(screen.getByText('41 entries, created 2027-03-31')).toBeOnTheScreen();
  await pressByTestId('confirm-import');

  expect(listTotals()).toEqual(['$1,275.50', '$4,500.00', '$0.00', '$0.00', '+$3,224.50']);
  expect((await listPendingReminders(services)).slice(0, 3)).toEqual([
    '04-01 09:00 Paycheck is due tomorrow',
    '04-01 09:00 Sofa is overdue',
    '04-02 09:00 Paycheck is due today',
  ]);
  await pressByTestId('tab-year');
  expect(screen.getByTestId('year-forecast-net')).toHaveTextContent('+$22,845.00');
  expect(screen.getByTestId('on-time-record')).toHaveTextContent('3 of 6');
}

test("a household's figures stay correct from its first entry to a new phone three months later", async () => {
  const { services } = await renderApp({ now: '2027-01-04T19:00' });

  await enterHousehold();
  await payRentLate(services);
  await undoWrongPayment(services);
  await raiseRentFromMarch(services);
  await unlockAfterLockout(services);
  await settleOverdueEntries();
  await exportQuarter(services);
  await moveToNewPhone(services);
}, 180_000);
