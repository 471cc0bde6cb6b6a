import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/ToastBanner';
import { useRecord } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { Appointment } from '../../types/api.generated';
import type { ScreenProps } from '../../types/navigation';
import { formatDayAndTime } from '../../utils/dateTime';
import { BookingForm } from './BookingForm';
import { MissingAppointment } from './MissingAppointment';
import { RescheduleForm } from './RescheduleForm';

export function BookingScreen({ navigation, route }: ScreenProps<'Booking'>) {
  const { appointmentId, ...preset } = route.params ?? {};
  const appointment = useRecord('appointments', appointmentId);
  const timeZone = useTimeZone();

  function finishBooking({ start, status }: Appointment) {
    const verb = status === 'requested' ? 'Held' : 'Booked';
    showToast(`${appointmentId ? 'Moved' : verb}: ${formatDayAndTime(start, timeZone)}`);
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={appointmentId ? 'Reschedule' : 'New booking'} />
      {!appointmentId && <BookingForm {...preset} onDone={finishBooking} />}
      {appointment && <RescheduleForm appointment={appointment} onDone={finishBooking} />}
      {appointmentId && !appointment && <MissingAppointment />}
    </Screen>
  );
}
