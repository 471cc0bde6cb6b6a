import { StyleSheet, View } from 'react-native';
import type { Appointment } from '../types/api.generated';
import { describeAppointment, FAILED_EMAIL_LABEL, hasFailedEmail } from '../utils/appointments';
import {
  countDaysBetween,
  formatDate,
  formatDuration,
  formatRelativeDate,
  formatTime,
  formatTimeRange,
  getDurationMinutes,
  getLocalDate,
  getToday,
} from '../utils/dateTime';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { DateBadge } from './DateBadge';
import { ListRow } from './ListRow';
import { StatusLabel } from './StatusLabel';
import { useIsLargeText } from './useIsLargeText';

interface AppointmentRowProps {
  appointment: Appointment;
  timeZone: string;
  /** Omit it in a list of one client's appointments; the service then becomes the title. */
  clientName?: string;
  /** Set it in a list that spans several days. Defaults to true without clientName. */
  hasDate?: boolean;
  onPress?(): void;
}

/** Returns "Tomorrow" or "Wed"; the badge shows the date. Another year is given in full. */
function formatDayName(date: string, today: string): string {
  const isAdjacent = Math.abs(countDaysBetween(today, date)) <= 1;
  const isSameYear = formatDate(date, 'YYYY') === formatDate(today, 'YYYY');
  return isSameYear && !isAdjacent ? formatDate(date, 'ddd') : formatRelativeDate(date, today);
}

/** A row for a ListCard. */
export function AppointmentRow({
  appointment,
  timeZone,
  clientName,
  hasDate = !clientName,
  onPress,
}: AppointmentRowProps) {
  const { start, serviceName, status } = appointment;
  const title = clientName ?? serviceName;
  const date = getLocalDate(start, timeZone);
  // Word joiners keep the range on one line.
  const timeRange = formatTimeRange(appointment, timeZone).replace('–', '\u2060–\u2060');
  const subtitle = hasDate
    ? `${formatDayName(date, getToday(timeZone))}, ${timeRange}`
    : `${serviceName} · ${formatDuration(getDurationMinutes(appointment))}`;
  const isLargeText = useIsLargeText();
  const timeAndStatus = (
    <View style={isLargeText ? styles.footer : styles.trailing}>
      {!hasDate && <AppText font="semiBold">{formatTime(start, timeZone)}</AppText>}
      <StatusLabel status={status} />
      {hasFailedEmail(appointment) && (
        <AppText variant="caption" color="danger" maxFontSizeMultiplier={1.4}>
          {FAILED_EMAIL_LABEL}
        </AppText>
      )}
    </View>
  );

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={describeAppointment(appointment, clientName, timeZone)}
      leading={hasDate ? <DateBadge date={date} /> : <Avatar name={title} />}
      trailing={isLargeText ? null : timeAndStatus}
      footer={isLargeText && timeAndStatus}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
  footer: { alignItems: 'flex-start', gap: 2 },
});
