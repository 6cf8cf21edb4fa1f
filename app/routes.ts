import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { InitialSearch } from '@/hooks/use-search-form';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { EntryDraft } from '@/lib/entries/entry-draft';

export type TabParams = {
  Month: undefined;
  Year: undefined;
  Search: InitialSearch | undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Day: { date: CalendarDate };
  /** Edits an entry, or starts a new one on a date or from a prefilled draft. */
  EntryForm: { entryId: string } | { dueDate: CalendarDate } | { draft: EntryDraft };
  Backup: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation`.
    interface RootParamList extends StackParams {}
  }
}
