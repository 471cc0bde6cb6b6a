import { useState } from 'react';
import { AppointmentRow } from '../../components/AppointmentRow';
import { ListCard } from '../../components/ListCard';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAppDispatch, useRecord } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import { updateAppointment } from '../../services/api/booking';
import { writeOnline } from '../../store';
import type { Appointment, AppointmentChanges } from '../../types/api.generated';
import { getClientName } from '../../utils/appointments';
import { getDurationMinutes, getLocalDate } from '../../utils/dateTime';
import { BookingFooter } from './BookingFooter';
import { SlotPicker } from './SlotPicker';

interface RescheduleFormProps {
  appointment: Appointment;
  onDone(appointment: Appointment): void;
}

export function RescheduleForm({ appointment, onDone }: RescheduleFormProps) {
  const dispatch = useAppDispatch();
  const timeZone = useTimeZone();
  const client = useRecord('clients', appointment.clientId);
  const [start, setStart] = useState<string | null>(null);
  const { id } = appointment;
  const isUpcoming = Date.parse(appointment.start) > Date.now();

  async function submitMove(changes: AppointmentChanges) {
    onDone(
      await dispatch(writeOnline('appointments', (api) => updateAppointment(api, id, changes))),
    );
  }

  return (
    <>
      <ScreenScrollView>
        <ListCard>
          <AppointmentRow
            appointment={appointment}
            timeZone={timeZone}
            clientName={getClientName(client)}
            hasDate
          />
        </ListCard>
        <SlotPicker
          subject={{ appointmentId: id }}
          initialDate={isUpcoming ? getLocalDate(appointment.start, timeZone) : undefined}
          start={start}
          onChangeStart={setStart}
        />
      </ScreenScrollView>
      <BookingFooter
        appointmentId={id}
        start={start}
        durationMinutes={getDurationMinutes(appointment)}
        summary={appointment.serviceName}
        submitLabel="Move to this time"
        missingChoice={start === appointment.start ? 'That is the current time' : undefined}
        onSubmit={submitMove}
        onSlotTaken={() => setStart(null)}
      />
    </>
  );
}
