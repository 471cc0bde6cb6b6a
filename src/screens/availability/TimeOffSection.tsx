import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { MonthCalendar } from '../../components/MonthCalendar';
import { SectionHeader } from '../../components/SectionHeader';
import type { DateRange } from '../../types/api.generated';
import { countDaysBetween, formatRelativeDate } from '../../utils/dateTime';
import { formatCount } from '../../utils/formatCount';
import { addTimeOff } from './timeOff';

interface TimeOffSectionProps {
  timeOff: DateRange[];
  today: string;
  onChange(timeOff: DateRange[]): void;
}

function formatDateRange({ from, to }: DateRange, today: string): string {
  const dates = from === to ? [from] : [from, to];
  return dates.map((date) => formatRelativeDate(date, today)).join(' – ');
}

function formatDayCount({ from, to }: DateRange): string {
  return formatCount(countDaysBetween(from, to) + 1, 'day');
}

export function TimeOffSection({ timeOff, today, onChange }: TimeOffSectionProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [newRange, setNewRange] = useState<DateRange | null>(null);

  function openSheet() {
    setNewRange(null);
    setIsSheetVisible(true);
  }

  function selectDate(date: string) {
    const isLastDay = newRange && newRange.from === newRange.to && date > newRange.from;
    setNewRange({ from: isLastDay ? newRange.from : date, to: date });
  }

  function addNewRange() {
    if (newRange) onChange(addTimeOff(timeOff, newRange));
    setIsSheetVisible(false);
  }

  return (
    <View>
      <SectionHeader title="Time off" />
      <ListCard>
        {timeOff
          .filter(({ to }) => to >= today)
          .map((range) => (
            <ListRow
              key={`${range.from}/${range.to}`}
              icon="beach"
              title={formatDateRange(range, today)}
              subtitle={formatDayCount(range)}
              trailing={
                <IconButton
                  icon="trash-can-outline"
                  variant="plain"
                  color="textSecondary"
                  accessibilityLabel={`Remove ${formatDateRange(range, today)}`}
                  onPress={() => onChange(timeOff.filter((other) => other !== range))}
                />
              }
            />
          ))}
        <ListRow icon="plus" title="Add time off" trailing={null} onPress={openSheet} />
      </ListCard>
      <BottomSheet
        isVisible={isSheetVisible}
        title="Time off"
        onClose={() => setIsSheetVisible(false)}
        footer={
          <ActionButton
            label={newRange ? `Add ${formatDayCount(newRange)} off` : 'Add'}
            variant="light"
            isDisabled={!newRange}
            onPress={addNewRange}
          />
        }
      >
        <AppText color="textSecondary">Tap the first day, then the last.</AppText>
        <MonthCalendar selectedRange={newRange} minDate={today} onSelectDate={selectDate} />
      </BottomSheet>
    </View>
  );
}
