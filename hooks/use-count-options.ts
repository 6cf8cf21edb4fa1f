import { useFormatter } from './use-formatter';

/** Builds i18next options in which `count` selects the plural and `formattedCount` is shown. */
export function useCountOptions(): (count: number) => { count: number; formattedCount: string } {
  const formatter = useFormatter();
  return (count) => ({ count, formattedCount: formatter.formatCount(count) });
}
