import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DateBadge } from '../../../components/DateBadge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { StatusLabel } from '../../../components/StatusLabel';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { spacing } from '../../../config/theme';
import { useTimeZone } from '../../../hooks/useTimeZone';
import type { Appointment, Client } from '../../../types/api.generated';
import { getClientName } from '../../../utils/appointments';
import {
  formatDuration,
  formatRelativeDay,
  formatTimeRange,
  formatTimeZoneCity,
  getDurationMinutes,
  getLocalDate,
} from '../../../utils/dateTime';
import { ClientAvatar } from '../../clients/ClientAvatar';

interface AppointmentSummaryProps {
  appointment: Appointment;
  client: Client | undefined;
}

export function AppointmentSummary({ appointment, client }: AppointmentSummaryProps) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { start, serviceName, priceText, status, source } = appointment;
  const date = getLocalDate(start, timeZone);
  const duration = formatDuration(getDurationMinutes(appointment));
  const separator = useIsLargeText() ? '\n' : ', ';
  const origin = source === 'studio' ? 'Booked on your studio page' : 'Booked by you';

  return (
    <>
      <View style={styles.heading}>
        <StatusLabel status={status} />
        <AppText variant="title" role="heading">
          {serviceName}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {[priceText, origin].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <ListCard>
        <ListRow
          leading={<DateBadge date={date} />}
          title={
            formatRelativeDay(start, timeZone) + separator + formatTimeRange(appointment, timeZone)
          }
          subtitle={`${duration} · ${formatTimeZoneCity(timeZone)} time`}
        />
        {client ? (
          <ListRow
            leading={<ClientAvatar client={client} />}
            title={client.name}
            subtitle={client.phone ?? client.email ?? undefined}
            onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
          />
        ) : (
          <ListRow icon="account-off-outline" title={getClientName(client)} />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
