import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Entry } from '@/lib/entries/entry';

import { EntryRow } from './entry-row';

/** Keeps the last row clear of the toast and the raised "+". */
export const LIST_BOTTOM_PADDING = 88;

/** By default FlashList scrolls to keep the first visible row in place when the data changes. */
export const FIXED_SCROLL_POSITION = { disabled: true };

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
  return (
    <FlashList
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_BOTTOM_PADDING },
});
