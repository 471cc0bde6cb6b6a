import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { DayButton } from '../../components/DayButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { WeekNavigator } from '../../components/WeekNavigator';
import { spacing } from '../../config/theme';
import { useDeviceServices } from '../../hooks/useServices';
import { useIsOnline } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { Slot } from '../../types/api.generated';
import {
  convertToTimestamp,
  formatDate,
  formatRelativeDay,
  formatTime,
  formatTimeZoneCity,
  getDayRange,
  getLocalDate,
  getToday,
  getWeekDates,
} from '../../utils/dateTime';
import { SlotGrid, SlotGridSkeleton } from './SlotGrid';
import { type SlotSubject, useSlots } from './useSlots';

interface SlotPickerProps {
  subject: SlotSubject;
  /** Without it the picker opens on the first day that has a free slot. */
  initialDate?: string;
  start: string | null;
  onChangeStart(start: string | null): void;
}

const DEFAULT_CUSTOM_TIME = '12:00';

export function SlotPicker({ subject, initialDate, start, onChangeStart }: SlotPickerProps) {
  const { DateTimePicker } = useDeviceServices();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const today = getToday(timeZone);
  const [chosenDate, setChosenDate] = useState(initialDate);
  const [isCustomTimeRequested, setIsCustomTimeRequested] = useState(false);
  const { slots, errorMessage, retry } = useSlots(subject, chosenDate ?? today);

  const findSlotFrom = (date: string) => {
    const midnight = convertToTimestamp(date, '00:00', timeZone);
    return slots?.find((slot) => slot.start >= midnight);
  };
  const getSlotDate = (slot: Slot | undefined) => slot && getLocalDate(slot.start, timeZone);
  const date = chosenDate ?? getSlotDate(findSlotFrom(today)) ?? today;
  const day = getDayRange(date, timeZone);
  const daySlots = slots?.filter((slot) => day.start <= slot.start && slot.start < day.end);
  const nextFreeSlot = findSlotFrom(date);
  const isUnlisted = !!daySlots && !daySlots.some((slot) => slot.start === start);
  const isCustomTime = start !== null && (isCustomTimeRequested || isUnlisted);

  function selectDate(nextDate: string) {
    setChosenDate(nextDate);
    onChangeStart(
      isCustomTime ? convertToTimestamp(nextDate, formatTime(start, timeZone), timeZone) : null,
    );
  }

  function selectStart(nextStart: string, isCustom: boolean) {
    setChosenDate(date);
    setIsCustomTimeRequested(isCustom);
    onChangeStart(nextStart);
  }

  const selectCustomTime = (time: string) =>
    selectStart(convertToTimestamp(date, time, timeZone), true);

  function renderSlots() {
    if (!isOnline && !daySlots) {
      return (
        <NoticeBanner icon="wifi-off" message="Free times will show when you're back online." />
      );
    }
    if (errorMessage && !daySlots) {
      const action = { label: 'Retry', onPress: retry };
      return <NoticeBanner tone="danger" message={errorMessage} action={action} />;
    }
    if (!daySlots) return <SlotGridSkeleton />;
    if (daySlots.length === 0) {
      const action = nextFreeSlot && {
        label: `Try ${formatRelativeDay(nextFreeSlot.start, timeZone)}`,
        onPress: () => selectDate(getLocalDate(nextFreeSlot.start, timeZone)),
      };
      return <NoticeBanner message="No free times on this day." action={action} />;
    }
    return (
      <SlotGrid
        slots={daySlots}
        selectedStart={start}
        timeZone={timeZone}
        onSelect={(slotStart) => selectStart(slotStart, false)}
      />
    );
  }

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <View style={styles.expanded}>
          <AppText variant="heading" role="heading">
            Pick a time
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatTimeZoneCity(timeZone)} time
          </AppText>
        </View>
        <WeekNavigator date={date} onChangeDate={selectDate} />
      </View>
      <View style={styles.days}>
        {getWeekDates(date).map((weekDate) => {
          const isFull = !!slots && getSlotDate(findSlotFrom(weekDate)) !== weekDate;
          return (
            <View key={weekDate} style={styles.expanded}>
              <DayButton
                date={weekDate}
                isSelected={weekDate === date}
                isDimmed={isFull}
                hasBackground={!isFull}
                accessibilityLabel={formatDate(weekDate) + (isFull ? ', no free times' : '')}
                onPress={() => selectDate(weekDate)}
              />
            </View>
          );
        })}
      </View>
      {renderSlots()}
      {isCustomTime ? (
        <ListCard>
          <ListRow
            icon="clock-edit-outline"
            title="Another time"
            trailing={
              <DateTimePicker
                mode="time"
                accessibilityLabel="Start time"
                value={formatTime(start, timeZone)}
                onChange={selectCustomTime}
              />
            }
          />
        </ListCard>
      ) : (
        <ActionButton
          label="Another time"
          icon="clock-edit-outline"
          variant="link"
          isCompact
          onPress={() =>
            selectCustomTime(start ? formatTime(start, timeZone) : DEFAULT_CUSTOM_TIME)
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  days: { flexDirection: 'row', gap: 3 },
  expanded: { flex: 1 },
});
