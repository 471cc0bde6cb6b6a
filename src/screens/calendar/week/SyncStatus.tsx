import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ScalePressable } from '../../../components/ScalePressable';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { sizes, spacing } from '../../../config/theme';
import { useCalendarConnections } from '../../../hooks/useCalendars';
import { useTimeZone } from '../../../hooks/useTimeZone';
import type { CalendarConnections } from '../../../types/api.generated';
import { formatDate, formatTime, getLocalDate, getToday } from '../../../utils/dateTime';

function describeConnections(connections: CalendarConnections | null, timeZone: string): string {
  if (!connections) return 'Calendars';
  const { google, devices } = connections;
  if (google.status === 'revoked') return 'Reconnect Google Calendar';
  const [name, syncedAt] =
    google.status === 'connected'
      ? ['Google Calendar', google.lastSyncedAt]
      : ['Calendar', devices[0]?.lastSyncedAt];
  if (!syncedAt) return google.status === 'connected' ? `${name} connected` : 'Connect a calendar';
  const date = getLocalDate(syncedAt, timeZone);
  const isToday = date === getToday(timeZone);
  return `${name} synced ${isToday ? formatTime(syncedAt, timeZone) : formatDate(date, 'D MMM')}`;
}

export function SyncStatus() {
  const navigation = useNavigation();
  const connections = useCalendarConnections();
  const label = describeConnections(connections, useTimeZone());
  const isRevoked = connections?.google.status === 'revoked';
  const color = isRevoked ? 'warning' : 'textSecondary';
  const openConnections = () => navigation.navigate('CalendarConnections');

  if (useIsLargeText()) {
    return (
      <View style={styles.row}>
        <IconButton
          icon={isRevoked ? 'alert-outline' : 'calendar-sync-outline'}
          variant="plain"
          color={color}
          accessibilityLabel={label}
          onPress={openConnections}
        />
      </View>
    );
  }
  return (
    <ScalePressable
      accessibilityLabel={label}
      pressedScale={0.98}
      onPress={openConnections}
      style={styles.row}
    >
      <Icon name={isRevoked ? 'alert-outline' : 'sync'} size={14} color={color} />
      <AppText variant="caption" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1, paddingRight: spacing.sm },
});
