import { File, Paths } from 'expo-file-system';

import type { WidgetState } from '@/lib/services';

import { isWidgetState } from './widget-state';

/** The file is in the document directory because the system purges the cache. */
function getStateFile(): File {
  return new File(Paths.document, 'widget-state.json');
}

export function writeWidgetState(state: WidgetState): void {
  getStateFile().write(JSON.stringify(state));
}

/** Resolves to null if the file is missing or corrupt. A write is not atomic. */
export async function readWidgetState(): Promise<WidgetState | null> {
  try {
    const value: unknown = JSON.parse(await getStateFile().text());
    return isWidgetState(value) ? value : null;
  } catch {
    return null;
  }
}
