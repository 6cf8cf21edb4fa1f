import { memo, type ReactElement } from 'react';

import { TotalsCard } from '@/components/calendar/totals-card';
import { RunningNetChart } from '@/components/reports/running-net-chart';
import type { SearchView } from '@/lib/store/search-view';

function SearchTotalsContent({ view }: { view: SearchView }): ReactElement {
  const { totals, runningNet, filter } = view;
  return (
    <TotalsCard totals={totals} labelSet="period">
      {runningNet && (
        <RunningNetChart
          runningNet={runningNet}
          forecastNetCents={totals.forecastNetCents}
          filter={filter}
        />
      )}
    </TotalsCard>
  );
}

/** Memoized, so that a keystroke does not redraw the chart before its results arrive. */
export const SearchTotals = memo(SearchTotalsContent);
