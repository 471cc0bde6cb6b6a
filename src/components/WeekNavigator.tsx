import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../config/theme';
import { addDays, formatDate, getMonday } from '../utils/dateTime';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { IconButton } from './IconButton';
import { MonthCalendar } from './MonthCalendar';
import { ScalePressable } from './ScalePressable';

interface WeekNavigatorProps {
  /** Any date of the week shown. */
  date: string;
  onChangeDate(date: string): void;
}

/** Steps by a week. The label between the arrows opens a month to jump further. */
export function WeekNavigator({ date, onChangeDate }: WeekNavigatorProps) {
  const [isMonthVisible, setIsMonthVisible] = useState(false);
  const monday = getMonday(date);
  const label = `${formatDate(monday, 'D')}–${formatDate(addDays(monday, 6), 'D MMM')}`;

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        accessibilityLabel="Previous week"
        onPress={() => onChangeDate(addDays(date, -7))}
      />
      <ScalePressable
        accessibilityLabel={`${label}, go to a date`}
        onPress={() => setIsMonthVisible(true)}
        style={styles.label}
      >
        <AppText variant="small" font="bold" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </ScalePressable>
      <IconButton
        icon="chevron-right"
        variant="plain"
        accessibilityLabel="Next week"
        onPress={() => onChangeDate(addDays(date, 7))}
      />
      <BottomSheet
        isVisible={isMonthVisible}
        title="Go to a date"
        onClose={() => setIsMonthVisible(false)}
      >
        <MonthCalendar
          selectedRange={{ from: date, to: date }}
          onSelectDate={(selectedDate) => {
            setIsMonthVisible(false);
            onChangeDate(selectedDate);
          }}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -sizes.screenMargin / 2 },
  label: {
    minWidth: 68,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
