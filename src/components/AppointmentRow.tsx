import { StyleSheet, View } from 'react-native';
import type { Appointment } from '../types/api.generated';
import { hasFailedEmail, STATUS_LABELS } from '../utils/appointments';
import {
  formatDayAndTime,
  formatDuration,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
  getDurationMinutes,
  getLocalDate,
} from '../utils/dateTime';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { DateBadge } from './DateBadge';
import { ListRow } from './ListRow';
import { StatusLabel } from './StatusLabel';

interface AppointmentRowProps {
  appointment: Appointment;
  timeZone: string;
  /** Omit it in a list of one client's appointments; the service then becomes the title. */
  clientName?: string;
  /** Set it in a list that spans several days. Defaults to true without clientName. */
  hasDate?: boolean;
  onPress?(): void;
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
  const emailNotice = hasFailedEmail(appointment) && 'E-mail not sent';
  const subtitle = hasDate
    ? `${formatRelativeDay(start, timeZone)}, ${formatTimeRange(appointment, timeZone)}`
    : `${serviceName} · ${formatDuration(getDurationMinutes(appointment))}`;
  const labelParts = [
    clientName,
    serviceName,
    formatDayAndTime(start, timeZone),
    STATUS_LABELS[status],
    emailNotice,
  ];

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      leading={
        hasDate ? <DateBadge date={getLocalDate(start, timeZone)} /> : <Avatar name={title} />
      }
      trailing={
        <View style={styles.trailing}>
          {!hasDate && <AppText font="semiBold">{formatTime(start, timeZone)}</AppText>}
          <StatusLabel status={status} />
          {emailNotice && (
            <AppText variant="caption" color="danger" maxFontSizeMultiplier={1.4}>
              {emailNotice}
            </AppText>
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
});
