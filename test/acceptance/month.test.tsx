import { screen } from '@testing-library/react-native';

import { listDayDots, listRowLabels, pressByTestId, renderApp } from '@/test/support/render-app';
import { HOUSEHOLD } from '@/test/support/test-runtime';

test('shows the totals of the sample household', async () => {
  await renderApp(HOUSEHOLD);

  expect(screen.getByTestId('total-forecast-net')).toHaveTextContent('+$1,474.37');
  expect(screen.getByTestId('required-balance')).toHaveTextContent('$1,501.64');
  expect(listDayDots('2027-01-12')).toEqual(['payable', 'receivable', 'paid']);
  await pressByTestId('day-cell-2027-01-12');
  expect(listRowLabels()).toHaveLength(4);
});
