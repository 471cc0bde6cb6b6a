import { createContext, memo, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CalendarProvider, type DateData, WeekCalendar } from 'react-native-calendars';
import { DAY_BUTTON_HEIGHT, DayButton } from '../../../components/DayButton';
import { colors } from '../../../config/theme';
import { countDaysBetween, getMonday } from '../../../utils/dateTime';
import { GRID_INSETS } from './gridMetrics';

interface WeekStripProps {
  /** Any date of the week shown. */
  date: string;
  today: string;
  onChangeDate(date: string): void;
  onPressDay(date: string): void;
}

/** WeekCalendar holds 50 weeks either side of its first date, so it remounts before they run out. */
const REMOUNT_INTERVAL_DAYS = 40 * 7;
const THEME = { calendarBackground: colors.background };

/** WeekCalendar memoizes its days, so they read changing values from a context. */
const StripContext = createContext({ today: '', monday: '', onPressDay: (_date: string) => {} });

/** WeekCalendar mounts 11 weeks. Only the shown week and those a swipe reveals have content. */
function StripDay({ date }: { date?: DateData }) {
  const { today, monday, onPressDay } = useContext(StripContext);
  if (!date) return null;
  const { dateString } = date;
  const weekOffset = Math.floor(countDaysBetween(monday, dateString) / 7);
  if (Math.abs(weekOffset) > 1) return null;
  return (
    <View aria-hidden={weekOffset !== 0} style={styles.day}>
      <DayButton
        date={dateString}
        isSelected={dateString === today}
        onPress={() => onPressDay(dateString)}
      />
    </View>
  );
}

/** The day headings of the week. Swiping them changes the week. */
export const WeekStrip = memo(function WeekStripContent({
  date,
  today,
  onChangeDate,
  onPressDay,
}: WeekStripProps) {
  const width = useWindowDimensions().width - GRID_INSETS.left - GRID_INSETS.right;
  const remountIndex = Math.round(countDaysBetween(today, date) / REMOUNT_INTERVAL_DAYS);
  return (
    <StripContext value={{ today, monday: getMonday(date), onPressDay }}>
      <View style={[styles.strip, { width }]}>
        <CalendarProvider key={`${remountIndex}/${width}`} date={date} onDateChanged={onChangeDate}>
          <WeekCalendar
            firstDay={1}
            hideDayNames
            allowShadow={false}
            calendarWidth={width}
            calendarHeight={DAY_BUTTON_HEIGHT}
            dayComponent={StripDay}
            theme={THEME}
            style={styles.week}
          />
        </CalendarProvider>
      </View>
    </StripContext>
  );
});

const styles = StyleSheet.create({
  strip: { height: DAY_BUTTON_HEIGHT, marginLeft: GRID_INSETS.left },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
  day: { width: '100%' },
});
