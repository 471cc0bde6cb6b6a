import { useState } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import type { WeeklyRange } from '../../types/api.generated';
import { getWeekdayRanges } from '../../utils/openingHours';
import { DayHoursEditor } from './DayHoursEditor';
import { formatRanges, replaceRanges, type TimeRange, WEEKDAYS } from './weeklyHours';

interface WeeklyHoursSectionProps {
  weekly: WeeklyRange[];
  onChange(weekly: WeeklyRange[]): void;
}

export function WeeklyHoursSection({ weekly, onChange }: WeeklyHoursSectionProps) {
  const [editedDay, setEditedDay] = useState({ weekday: 0, name: '' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function applyRanges(ranges: TimeRange[], appliesToOpenDays: boolean) {
    const otherWeekdays = appliesToOpenDays ? weekly.map(({ weekday }) => weekday) : [];
    onChange(replaceRanges(weekly, [...new Set([editedDay.weekday, ...otherWeekdays])], ranges));
    setIsSheetVisible(false);
  }

  return (
    <View>
      <SectionHeader title="Weekly hours" />
      <ListCard>
        {WEEKDAYS.map((day) => (
          <ListRow
            key={day.weekday}
            title={day.name}
            value={formatRanges(getWeekdayRanges(weekly, day.weekday)) || 'Closed'}
            onPress={() => {
              setEditedDay(day);
              setIsSheetVisible(true);
            }}
          />
        ))}
      </ListCard>
      <BottomSheet
        isVisible={isSheetVisible}
        title={editedDay.name}
        onClose={() => setIsSheetVisible(false)}
      >
        <DayHoursEditor
          key={editedDay.weekday}
          initialRanges={getWeekdayRanges(weekly, editedDay.weekday)}
          onDone={applyRanges}
        />
      </BottomSheet>
    </View>
  );
}
