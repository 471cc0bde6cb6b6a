import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useBottomInset } from '../../components/useBottomClearance';
import { WeekNavigator } from '../../components/WeekNavigator';
import { useIsLargeText } from '../../components/useIsLargeText';
import { sizes, spacing } from '../../config/theme';
import { useNow } from '../../hooks/useNow';
import { useAvailability } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { TabScreenProps } from '../../types/navigation';
import { addDays, formatDate, getLocalDate, getLocalMinute } from '../../utils/dateTime';
import { FirstSyncGate } from '../shared/FirstSyncGate';
import { useShownDate } from './useShownDate';
import { CalendarNotice } from './week/CalendarNotice';
import { DaySheet } from './week/DaySheet';
import { SyncStatus } from './week/SyncStatus';
import { useWeekLayout } from './week/useWeekLayout';
import { WeekGrid } from './week/WeekGrid';
import { WeekSkeleton } from './week/WeekSkeleton';
import { WeekStrip } from './week/WeekStrip';

export function CalendarScreen({ navigation }: TabScreenProps<'Calendar'>) {
  const timeZone = useTimeZone();
  const currentTime = useNow();
  const isLargeText = useIsLargeText();
  const hasHours = !!useAvailability()?.weekly.length;
  const paddingBottom = useBottomInset() + sizes.tabBar + spacing.sm;
  const today = getLocalDate(currentTime, timeZone);
  const [daySheet, setDaySheet] = useState({ date: today, isVisible: false });
  const { shownDate, shownMinute, setShownDate } = useShownDate();
  const date = shownDate ?? today;
  const days = useWeekLayout(date, timeZone);
  const isCurrentWeek = days.some((day) => day.date === today);
  const isCurrentYear = formatDate(date, 'YYYY') === formatDate(today, 'YYYY');

  const openDaySheet = useCallback(
    (pressedDate: string) => setDaySheet({ date: pressedDate, isVisible: true }),
    [],
  );

  function openAvailability() {
    navigation.navigate('Availability');
  }

  function openBooking() {
    navigation.navigate('Booking', {
      date: isCurrentWeek || date < today ? undefined : days[0]?.date,
    });
  }

  return (
    <Screen>
      <TabHeader
        title={formatDate(date, isCurrentYear ? 'MMMM' : 'MMM YYYY')}
        actions={
          <>
            {isLargeText ? (
              <IconButton
                icon="clock-outline"
                accessibilityLabel="Availability"
                onPress={openAvailability}
              />
            ) : (
              <ActionButton
                label="Availability"
                variant="secondary"
                isCompact
                onPress={openAvailability}
              />
            )}
            <IconButton
              icon="plus"
              variant="primary"
              accessibilityLabel="New booking"
              onPress={openBooking}
            />
          </>
        }
      />
      <View style={styles.toolbar}>
        <SyncStatus />
        {!isCurrentWeek && (
          <ActionButton
            label="Today"
            variant="link"
            isCompact
            onPress={() => setShownDate(undefined)}
            style={styles.todayButton}
          />
        )}
        <WeekNavigator date={date} onChangeDate={setShownDate} />
      </View>
      <WeekStrip date={date} today={today} onChangeDate={setShownDate} onPressDay={openDaySheet} />
      <View style={[styles.week, { paddingBottom }]}>
        <FirstSyncGate
          skeleton={<WeekSkeleton />}
          errorDetail="Your appointments haven't loaded yet."
        >
          <WeekGrid
            days={days}
            timeZone={timeZone}
            hasHours={hasHours}
            shownMinute={shownMinute}
            onSwipe={(weekOffset) => setShownDate(addDays(date, weekOffset * 7))}
            now={{ date: today, minute: getLocalMinute(currentTime, timeZone) }}
            onPressTime={(pressedDate, time) =>
              navigation.navigate('Booking', { date: pressedDate, time })
            }
            onPressAppointment={(appointmentId) =>
              navigation.navigate('Appointment', { appointmentId })
            }
          />
          <View style={styles.notice}>
            <CalendarNotice
              days={days}
              now={new Date(currentTime).toISOString()}
              onChangeDate={setShownDate}
            />
          </View>
        </FirstSyncGate>
      </View>
      <DaySheet {...daySheet} onClose={() => setDaySheet({ ...daySheet, isVisible: false })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
  todayButton: { paddingHorizontal: spacing.xs },
  week: { flex: 1 },
  notice: { paddingTop: spacing.xs, paddingHorizontal: sizes.screenMargin },
});
