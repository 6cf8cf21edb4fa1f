import type { FlashListProps, ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { RecycledList } from '@/components/ui/recycled-list';
import type { Entry } from '@/lib/entries/entry';

import { EntryRow } from './entry-row';

function renderEntry({ item }: ListRenderItemInfo<Entry>): ReactElement {
  return <EntryRow entry={item} caption="dueDate" />;
}

function getEntryKey(entry: Entry): string {
  return entry.id;
}

/** A list of entries from more than one day. */
export function EntryList(
  listProps: Omit<FlashListProps<Entry>, 'renderItem' | 'keyExtractor'>,
): ReactElement {
  return <RecycledList renderItem={renderEntry} keyExtractor={getEntryKey} {...listProps} />;
}
