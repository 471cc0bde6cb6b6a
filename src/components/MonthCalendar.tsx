import { createContext, useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { colors, fonts, sizes, type ColorName } from '../config/theme';
import type { DateRange } from '../types/api.generated';
import { formatDate } from '../utils/dateTime';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface MonthCalendarProps {
  selectedRange: DateRange | null;
  minDate?: string;
  onSelectDate(date: string): void;
}

interface MonthDayProps {
  date?: DateData;
  /** The library reports "disabled" also for the days of the neighbouring months. */
  state?: string;
  onPress?(date?: DateData): void;
}

const THEME: CalendarProps['theme'] = {
  calendarBackground: colors.background,
  monthTextColor: colors.textPrimary,
  textSectionTitleColor: colors.textSecondary,
  textMonthFontFamily: fonts.semiBold,
  textDayHeaderFontFamily: fonts.regular,
  weekVerticalMargin: 1,
};

const TEXT_COLORS: Record<string, ColorName> = { today: 'accent', disabled: 'textTertiary' };

/** Calendar memoizes its days, so they read changing values from a context. */
const MonthContext = createContext<Omit<MonthCalendarProps, 'onSelectDate'>>({
  selectedRange: null,
});

/** Replaces the library's day, which is 34 pt high. */
function MonthDay({ date, state = '', onPress }: MonthDayProps) {
  const { selectedRange: range, minDate = '' } = useContext(MonthContext);
  if (!date) return null;
  const { dateString, day } = date;
  const isSelected = !!range && range.from <= dateString && dateString <= range.to;
  const isDisabled = dateString < minDate;

  return (
    <Pressable
      role="button"
      accessibilityLabel={formatDate(dateString, 'dddd D MMMM YYYY')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      style={({ pressed }) => [
        styles.day,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        isSelected && styles.selected,
        isSelected && dateString !== range.from && styles.joinedLeft,
        isSelected && dateString !== range.to && styles.joinedRight,
      ]}
    >
      <AppText
        font="medium"
        color={isSelected ? 'onAccent' : TEXT_COLORS[state]}
        maxFontSizeMultiplier={1.5}
      >
        {day}
      </AppText>
    </Pressable>
  );
}

function renderArrow(direction: 'left' | 'right') {
  return <Icon name={`chevron-${direction}`} size={24} />;
}

export function MonthCalendar({ selectedRange, minDate, onSelectDate }: MonthCalendarProps) {
  return (
    <MonthContext value={{ selectedRange, minDate }}>
      <Calendar
        current={selectedRange?.from ?? minDate}
        minDate={minDate}
        firstDay={1}
        enableSwipeMonths
        style={styles.calendar}
        theme={THEME}
        dayComponent={MonthDay}
        renderArrow={renderArrow}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
      />
    </MonthContext>
  );
}

const styles = StyleSheet.create({
  // Six weeks and the header, so that the arrows keep their position from month to month.
  calendar: { minHeight: 360 },
  day: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  disabled: { opacity: 0.5 },
  selected: { backgroundColor: colors.selected },
  joinedLeft: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  joinedRight: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
