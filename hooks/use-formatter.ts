import { createContext } from 'react';

import type { Formatter } from '@/lib/i18n/formatter';

import { useRequiredContext } from './use-required-context';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'AppProviders');
}
