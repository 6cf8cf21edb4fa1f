import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState } from 'react';

import type { SqlReader } from '@/lib/storage/database';
import { detectCorruption } from '@/lib/store/failure-feedback';
import { incrementRevision } from '@/lib/store/runtime';

import { useRuntime } from './use-runtime';

export type QueryLoader<Data> = (sql: SqlReader) => Promise<Data>;

interface QueryState<Data> {
  /** Undefined until the first result. Later, the old result stays until a new one is ready. */
  data: Data | undefined;
  hasError: boolean;
}

/**
 * Runs `load`, which must be memoized, and runs it again after each change to the data.
 * A tab that is not selected waits until it is. A screen under another one does not wait, so that
 * it is current when it is revealed.
 */
export function useQuery<Data>(
  load: QueryLoader<Data>,
  { followsRevision = true } = {},
): QueryState<Data> & { retry: () => void } {
  const runtime = useRuntime();
  const navigation = useContext(NavigationContext);
  const routeKey = useContext(NavigationRouteContext)?.key;
  const [state, setState] = useState<QueryState<Data>>({ data: undefined, hasError: false });

  useEffect(() => {
    let requestedRevision: number | undefined;
    let isActive = true;

    async function runQuery(): Promise<void> {
      try {
        await runtime.database.read(async (sql) => {
          // A request that was superseded while it was queued is skipped.
          if (!isActive) {
            return;
          }
          const data = await load(sql);
          if (isActive) {
            setState({ data, hasError: false });
          }
        });
      } catch (error) {
        detectCorruption(runtime, error);
        if (isActive) {
          setState((previous) => ({ ...previous, hasError: true }));
        }
      }
    }

    function isUnselectedTab(): boolean {
      const parent = navigation?.getState();
      return parent?.type === 'tab' && parent.routes[parent.index]?.key !== routeKey;
    }

    function refreshIfOutdated(): void {
      const { revision } = runtime.store.getState();
      const isOutdated = followsRevision && revision !== requestedRevision;
      if (requestedRevision === undefined || (isOutdated && !isUnselectedTab())) {
        requestedRevision = revision;
        void runQuery();
      }
    }

    refreshIfOutdated();
    const unsubscribeFromStore = runtime.store.subscribe(refreshIfOutdated);
    const removeFocusListener = navigation?.addListener('focus', refreshIfOutdated);
    return () => {
      isActive = false;
      unsubscribeFromStore();
      removeFocusListener?.();
    };
  }, [runtime, navigation, routeKey, load, followsRevision]);

  const retry = useCallback(() => incrementRevision(runtime), [runtime]);
  return { ...state, retry };
}
