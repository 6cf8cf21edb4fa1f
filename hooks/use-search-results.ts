import { useCallback, useState } from 'react';

import type { EntryFilter } from '@/lib/entries/entry-filter';
import { loadSearchView, type SearchView } from '@/lib/store/search-view';

import { useQuery, type QueryLoader } from './use-query';

const FIRST_PAGE_ROW_COUNT = 50;

interface SearchResults {
  /** Undefined until the first result. */
  view: SearchView | undefined;
  hasError: boolean;
  retry: () => void;
  loadMoreRows: () => void;
}

/** While `filter` is null, the results of the last valid filter remain. */
export function useSearchResults(filter: EntryFilter | null): SearchResults {
  const [request, setRequest] = useState({ filter, rowLimit: FIRST_PAGE_ROW_COUNT });
  if (filter !== null && filter !== request.filter) {
    setRequest({ filter, rowLimit: FIRST_PAGE_ROW_COUNT });
  }

  const loadView = useCallback<QueryLoader<SearchView | undefined>>(
    async (sql) =>
      request.filter ? loadSearchView(sql, request.filter, request.rowLimit) : undefined,
    [request],
  );
  const { data: view, hasError, retry } = useQuery(loadView);

  function loadMoreRows(): void {
    if (view?.entries.length === request.rowLimit && view.totals.entryCount > request.rowLimit) {
      // Each page reads from the first row again. Doubling keeps the total rows read linear.
      setRequest({ ...request, rowLimit: 2 * request.rowLimit });
    }
  }

  return { view, hasError, retry, loadMoreRows };
}
