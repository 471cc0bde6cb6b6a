import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useAppSelector } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { Appointment, Client } from '../../types/api.generated';
import { hasAllergies } from '../../utils/allergies';
import { formatDayAndTime, formatRelativeDay } from '../../utils/dateTime';
import { ClientAvatar } from './ClientAvatar';
import { findLastVisit, isUpcoming, selectClientAppointments } from './clientVisits';

interface ClientRowProps {
  client: Client;
  onPress(): void;
}

function describeClient(client: Client, appointments: Appointment[], timeZone: string): string {
  const nextAppointment = appointments.find(isUpcoming);
  if (nextAppointment) return `Next: ${formatDayAndTime(nextAppointment.start, timeZone)}`;
  const lastVisit = findLastVisit(appointments);
  if (lastVisit) return `Last visit: ${formatRelativeDay(lastVisit.start, timeZone)}`;
  return client.phone ?? client.email ?? 'No visits yet';
}

export function ClientRow({ client, onPress }: ClientRowProps) {
  const appointments = useAppSelector((state) => selectClientAppointments(state, client.id));
  const subtitle = describeClient(client, appointments, useTimeZone());
  const isLargeText = useIsLargeText();
  const isAllergic = hasAllergies(client);
  return (
    <View style={styles.card}>
      <ListRow
        title={client.name}
        subtitle={subtitle}
        accessibilityLabel={`${client.name}, ${subtitle}${isAllergic ? ', has allergies' : ''}`}
        leading={!isLargeText && <ClientAvatar client={client} />}
        trailing={
          <>
            {isAllergic && <Icon name="alert-outline" size={18} color="warning" />}
            {!isLargeText && <Icon name="chevron-right" color="textTertiary" />}
          </>
        }
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: sizes.screenMargin,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
