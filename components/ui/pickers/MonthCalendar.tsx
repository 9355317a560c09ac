import dayjs from 'dayjs';
import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
// The package root also bundles the agenda and timeline views, five times the size.
import Calendar from 'react-native-calendars/src/calendar';

import { SPACE } from '@/constants/spacing';
import { toCalendarDate } from '@/domain/dates';

import { Deferred } from '../Deferred';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

type MonthCalendarProps = {
  value: string | null;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
};

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const SIX_WEEKS_HEIGHT = 276;

function getInitialMonth({ value, minDate, maxDate }: MonthCalendarProps): dayjs.Dayjs {
  let date = dayjs(value ?? undefined);
  if (minDate && date.isBefore(minDate)) date = dayjs(minDate);
  if (maxDate && date.isAfter(maxDate)) date = dayjs(maxDate);
  return date.startOf('month');
}

function EmptyHeader() {
  return null;
}

export function MonthCalendar(props: MonthCalendarProps) {
  const { value, onChange, minDate, maxDate } = props;
  const [month, setMonth] = useState(() => getInitialMonth(props));
  // expo-localization counts weekdays from 1 for Sunday, and the calendar from 0.
  const firstWeekday = (useCalendars()[0].firstWeekday ?? 1) - 1;

  return (
    <View style={styles.container}>
      <CalendarHeader
        month={month}
        onMonthChange={setMonth}
        firstWeekday={firstWeekday}
        minDate={minDate}
        maxDate={maxDate}
      />
      <View style={styles.weeks}>
        <Deferred>
          <Calendar
            initialDate={toCalendarDate(month.toDate())}
            firstDay={firstWeekday}
            minDate={minDate}
            maxDate={maxDate}
            markedDates={value ? { [value]: { selected: true } } : undefined}
            onDayPress={(day) => onChange(day.dateString)}
            hideExtraDays
            disableMonthChange
            customHeader={EmptyHeader}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
        </Deferred>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point days need part of the gutters on a 320-point screen.
  container: { marginHorizontal: -SPACE.md },
  // A constant height keeps the month buttons in place while paging.
  weeks: { minHeight: SIX_WEEKS_HEIGHT },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
