import { useNavigation } from '@react-navigation/native';
import { AppointmentRow } from '../../components/AppointmentRow';
import { ListCard } from '../../components/ListCard';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { Appointment } from '../../types/api.generated';

interface ClientAppointmentsProps {
  appointments: Appointment[];
}

export function ClientAppointments({ appointments }: ClientAppointmentsProps) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  if (appointments.length === 0) return null;
  return (
    <ListCard>
      {appointments.map((appointment) => (
        <AppointmentRow
          key={appointment.id}
          appointment={appointment}
          timeZone={timeZone}
          onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
        />
      ))}
    </ListCard>
  );
}
