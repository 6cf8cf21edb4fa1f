import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getFirstDateOf, type CalendarMonth } from '@/lib/dates/calendar-month';

import { useFormatter } from './use-formatter';

/** Tells screen readers the name of `month` each time it changes. */
export function useMonthAnnouncement(month: CalendarMonth): void {
  const formatter = useFormatter();
  const announcedMonthRef = useRef(month);
  useEffect(() => {
    if (announcedMonthRef.current !== month) {
      announcedMonthRef.current = month;
      AccessibilityInfo.announceForAccessibility(
        formatter.formatDate(getFirstDateOf(month), 'monthYear'),
      );
    }
  }, [formatter, month]);
}
