import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AppState, Runtime } from '@/lib/store/runtime';

import { useRequiredContext } from './use-required-context';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'AppProviders');
}

/** `selector` must return a primitive or an object that the store holds. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useRuntime().store, selector);
}

export function useToday(): AppState['today'] {
  return useAppState((state) => state.today);
}
