import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRecord } from '../../hooks/useStore';
import type { ScreenProps } from '../../types/navigation';
import { MissingAppointment } from '../booking/MissingAppointment';
import { AppointmentDetails } from './appointment/AppointmentDetails';

export function AppointmentScreen({ route }: ScreenProps<'Appointment'>) {
  const appointment = useRecord('appointments', route.params.appointmentId);
  return (
    <Screen>
      <ScreenHeader title="Appointment" />
      {appointment ? (
        <AppointmentDetails key={appointment.id} appointment={appointment} />
      ) : (
        <MissingAppointment />
      )}
    </Screen>
  );
}
