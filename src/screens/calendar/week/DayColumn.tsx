import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors } from '../../../config/theme';
import { convertMinutesToTime, formatDate } from '../../../utils/dateTime';
import { AppointmentBlock, blockStyles } from './AppointmentBlock';
import { ClosedHours } from './ClosedHours';
import { BLOCK_RADIUS, getRangeFrame } from './gridMetrics';
import {
  clipRanges,
  type DayLayout,
  getFreeRanges,
  invertRanges,
  type MinuteRange,
} from './weekLayout';

export interface DayColumnProps {
  day: DayLayout;
  bounds: MinuteRange;
  timeZone: string;
  /** Without weekly hours nothing is drawn as closed. */
  hasHours: boolean;
  now: { date: string; minute: number };
  onPressTime(date: string, time: string): void;
  onPressAppointment(appointmentId: string): void;
}

function getClosedLabel({ isTimeOff, openRanges }: DayLayout): string | undefined {
  if (isTimeOff) return 'Time\noff';
  return openRanges.length === 0 ? 'Off' : undefined;
}

export function DayColumn({
  day,
  bounds,
  timeZone,
  hasHours,
  now,
  onPressTime,
  onPressAppointment,
}: DayColumnProps) {
  const { date } = day;
  const dateLabel = formatDate(date);
  const isToday = date === now.date;
  const closedRanges = hasHours || day.isTimeOff ? invertRanges(day.openRanges, bounds) : [];
  const bookableRanges = getFreeRanges(day, bounds).filter(
    ({ endMinute }) => date > now.date || (isToday && endMinute > now.minute),
  );
  const [nowRange] = clipRanges([{ startMinute: now.minute, endMinute: now.minute + 1 }], bounds);

  return (
    <View style={styles.column}>
      {closedRanges.map((range) => (
        <ClosedHours
          key={range.startMinute}
          {...getRangeFrame(range, bounds)}
          label={getClosedLabel(day)}
        />
      ))}
      {bookableRanges.map((range) => {
        const time = convertMinutesToTime(range.startMinute);
        return (
          <Pressable
            key={time}
            role="button"
            accessibilityLabel={`Book ${dateLabel} at ${time}`}
            onPress={() => onPressTime(date, time)}
            style={({ pressed }) => [
              styles.positioned,
              getRangeFrame(range, bounds),
              pressed && styles.pressed,
            ]}
          />
        );
      })}
      {clipRanges(day.busyRanges, bounds).map((range) => (
        <View
          key={range.startMinute}
          accessible
          accessibilityLabel={`Busy, ${dateLabel}, ${convertMinutesToTime(range.startMinute)} to ${convertMinutesToTime(range.endMinute)}`}
          style={[styles.positioned, getRangeFrame(range, bounds)]}
        >
          <View style={[blockStyles.block, styles.busy]}>
            <AppText variant="micro" font="bold" color="textSecondary" allowFontScaling={false}>
              Busy
            </AppText>
            <Icon name="lock-outline" size={13} color="textSecondary" />
          </View>
        </View>
      ))}
      {day.appointmentBlocks.map(({ appointment, ...range }) => (
        <AppointmentBlock
          key={appointment.id}
          appointment={appointment}
          timeZone={timeZone}
          {...getRangeFrame(range, bounds)}
          onPress={() => onPressAppointment(appointment.id)}
        />
      ))}
      {isToday && nowRange && (
        <View
          style={[styles.positioned, styles.nowLine, { top: getRangeFrame(nowRange, bounds).top }]}
        >
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  positioned: { position: 'absolute', left: 0, right: 0 },
  pressed: { borderRadius: BLOCK_RADIUS, backgroundColor: colors.accentMuted },
  busy: { backgroundColor: colors.surfaceRaised },
  nowLine: {
    height: 2,
    justifyContent: 'center',
    backgroundColor: colors.selected,
    pointerEvents: 'none',
  },
  nowDot: {
    width: 8,
    height: 8,
    marginLeft: -2,
    borderRadius: 4,
    backgroundColor: colors.selected,
  },
});
