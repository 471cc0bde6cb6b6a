import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { spacing } from '../../config/theme';
import { useIsFirstSyncPending, useRecords } from '../../hooks/useStore';
import { ClientAppointmentRow } from '../booking/ClientAppointmentRow';
import { buildAgenda } from './agenda';

interface TodaySectionProps {
  today: string;
  timeZone: string;
}

export function TodaySection({ today, timeZone }: TodaySectionProps) {
  const navigation = useNavigation();
  const isLoading = useIsFirstSyncPending();
  const appointments = useRecords('appointments');
  const { todayAppointments, nextAppointment } = useMemo(
    () => buildAgenda(appointments, today, timeZone),
    [appointments, today, timeZone],
  );
  const isFree = todayAppointments.length === 0;
  const shownAppointments = isFree && nextAppointment ? [nextAppointment] : todayAppointments;

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Today"
        action={{
          label: 'Calendar',
          accessibilityLabel: 'Open the calendar',
          onPress: () => navigation.navigate('Main', { screen: 'Calendar' }),
        }}
      />
      {isLoading && isFree ? (
        <SkeletonBlock height={68} />
      ) : (
        <ListCard>
          {isFree && (
            <AppText color="textSecondary" style={styles.notice}>
              {nextAppointment ? 'Nothing today. Next up:' : 'No appointments today.'}
            </AppText>
          )}
          {shownAppointments.map((appointment) => (
            <ClientAppointmentRow
              key={appointment.id}
              appointment={appointment}
              timeZone={timeZone}
              hasDate={isFree}
              onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
            />
          ))}
        </ListCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  notice: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
