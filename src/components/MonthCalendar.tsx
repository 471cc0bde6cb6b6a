import { Calendar, type CalendarProps } from 'react-native-calendars';
import { colors, fonts } from '../config/theme';
import type { DateRange } from '../types/api.generated';
import { addDays, countDaysBetween } from '../utils/dateTime';
import { Icon } from './Icon';

interface MonthCalendarProps {
  selectedRange: DateRange | null;
  minDate?: string;
  onSelectDate(date: string): void;
}

const THEME: CalendarProps['theme'] = {
  calendarBackground: colors.background,
  monthTextColor: colors.textPrimary,
  dayTextColor: colors.textPrimary,
  todayTextColor: colors.accent,
  textDisabledColor: colors.borderInput,
  textSectionTitleColor: colors.textSecondary,
  textMonthFontFamily: fonts.semiBold,
  textDayFontFamily: fonts.medium,
  textDayHeaderFontFamily: fonts.regular,
};

function createMarkedDates({ from, to }: DateRange): CalendarProps['markedDates'] {
  const dates = Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    addDays(from, index),
  );
  return Object.fromEntries(
    dates.map((date) => [
      date,
      {
        startingDay: date === from,
        endingDay: date === to,
        color: colors.selected,
        textColor: colors.onAccent,
      },
    ]),
  );
}

function renderArrow(direction: 'left' | 'right') {
  return <Icon name={`chevron-${direction}`} />;
}

export function MonthCalendar({ selectedRange, minDate, onSelectDate }: MonthCalendarProps) {
  return (
    <Calendar
      current={selectedRange?.from ?? minDate}
      minDate={minDate}
      firstDay={1}
      showSixWeeks
      enableSwipeMonths
      markingType="period"
      markedDates={selectedRange ? createMarkedDates(selectedRange) : undefined}
      theme={THEME}
      renderArrow={renderArrow}
      onDayPress={({ dateString }) => onSelectDate(dateString)}
    />
  );
}
