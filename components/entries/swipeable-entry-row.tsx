import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';
import type { Entry } from '@/lib/entries/entry';
import { togglePaid } from '@/lib/store/payment-actions';

import { areEntryPropsEqual, EntryRow } from './entry-row';

function SwipeAction({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOpen = entry.status === 'open';
  return (
    // Screen readers use the row's checkbox instead.
    <View
      aria-hidden
      style={[
        styles.action,
        { backgroundColor: isOpen ? colors.receivable : colors.textSecondary },
      ]}
    >
      <Icon name={isOpen ? 'checkmark' : 'arrow-undo'} color="onAccent" size={22} />
      <AppText variant="caption" weight="bold" color="onAccent">
        {t(isOpen ? `entries.settled.${entry.type}` : 'entries.reopen')}
      </AppText>
    </View>
  );
}

/** A swipe to the left marks the entry as paid, or reopens it. */
export const SwipeableEntryRow = memo(function SwipeableEntryRow({
  entry,
}: {
  entry: Entry;
}): ReactElement {
  const runtime = useRuntime();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // FlashList recycles a row for other entries, which must not inherit its offset.
  useEffect(() => swipeableRef.current?.reset(), [entry.id]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => <SwipeAction entry={entry} />}
      onSwipeableWillOpen={() =>
        void togglePaid(runtime, entry).then(() => swipeableRef.current?.close())
      }
    >
      <EntryRow entry={entry} caption="type" />
    </ReanimatedSwipeable>
  );
}, areEntryPropsEqual);

const styles = StyleSheet.create({
  action: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
