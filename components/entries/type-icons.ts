import type { IconName } from '@/components/ui/icon';
import type { EntryType } from '@/lib/entries/entry';

export const TYPE_ICONS: Record<EntryType, IconName> = {
  payable: 'arrow-up',
  receivable: 'arrow-down',
};
