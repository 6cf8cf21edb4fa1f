import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useContentWidth } from '@/hooks/use-content-width';
import { useTimeFormat } from '@/hooks/use-time-format';
import { padTwoDigits } from '@/lib/dates/calendar-date';
import {
  DAY_PERIODS,
  getDayPeriod,
  getPeriodHour,
  HOURS_PER_PERIOD,
  setDayPeriod,
  shiftTimeOfDay,
  type TimeOfDay,
} from '@/lib/dates/time-of-day';

import { OptionGrid } from './option-grid';

const COLUMN_COUNT = 6;
const HOURS = Array.from({ length: 24 }, (_, index) => index);
const PERIOD_HOURS = { am: HOURS.slice(0, HOURS_PER_PERIOD), pm: HOURS.slice(HOURS_PER_PERIOD) };
const MINUTES = [0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55];

interface TimePickerProps {
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

/** The grids set the hour and a multiple of five minutes. The buttons reach the other minutes. */
export function TimePicker({ time, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { uses24HourClock, formatTime } = useTimeFormat();
  const readoutWidth = useContentWidth() - 2 * (MIN_TOUCH_SIZE + SPACING.xs);
  return (
    <>
      <View style={styles.readout}>
        <IconButton
          icon="remove"
          label={t('settings.time.earlier')}
          onPress={() => onChange(shiftTimeOfDay(time, -1))}
        />
        <AppText
          variant="figure"
          maxScale={1.1}
          fitWidth={readoutWidth}
          aria-live="polite"
          style={styles.time}
        >
          {formatTime(time)}
        </AppText>
        <IconButton
          icon="add"
          label={t('settings.time.later')}
          onPress={() => onChange(shiftTimeOfDay(time, 1))}
        />
      </View>
      {!uses24HourClock && (
        <SegmentedControl
          label={t('settings.time.period')}
          options={DAY_PERIODS}
          value={getDayPeriod(time)}
          getOptionLabel={(period) => t(`settings.time.${period}`)}
          onChange={(period) => onChange(setDayPeriod(time, period))}
        />
      )}
      <AppText variant="overline" color="textSecondary" style={styles.gridTitle}>
        {t('settings.time.hour')}
      </AppText>
      <OptionGrid
        label={t('settings.time.hour')}
        options={uses24HourClock ? HOURS : PERIOD_HOURS[getDayPeriod(time)]}
        columnCount={COLUMN_COUNT}
        value={time.hour}
        getOptionLabel={uses24HourClock ? padTwoDigits : (hour) => String(getPeriodHour(hour))}
        onChange={(hour) => onChange({ ...time, hour })}
      />
      <AppText variant="overline" color="textSecondary" style={styles.gridTitle}>
        {t('settings.time.minute')}
      </AppText>
      <OptionGrid
        label={t('settings.time.minute')}
        options={MINUTES}
        columnCount={COLUMN_COUNT}
        value={time.minute}
        getOptionLabel={(minute) => `:${padTwoDigits(minute)}`}
        onChange={(minute) => onChange({ ...time, minute })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.xs },
  time: { flex: 1, textAlign: 'center' },
  gridTitle: { marginTop: SPACING.xs },
});
