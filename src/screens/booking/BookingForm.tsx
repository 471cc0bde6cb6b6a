import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListCard } from '../../components/ListCard';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useAvailability, useRecord } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { Appointment } from '../../types/api.generated';
import { MAX_NOTES_LENGTH } from '../../utils/appointments';
import { createId } from '../../utils/createId';
import { convertToTimestamp } from '../../utils/dateTime';
import { useOfferedServices } from '../studio/useOfferedServices';
import { BookedSet } from './BookedSet';
import { BookingFooter } from './BookingFooter';
import { ClientField } from './ClientField';
import { ServicePicker } from './ServicePicker';
import { SlotPicker } from './SlotPicker';
import { useBookAppointment } from './useBookAppointment';

interface BookingFormProps {
  /** With a client the form does not offer to change it. */
  clientId?: string | null;
  serviceId?: string;
  lookId?: string | null;
  mapId?: string | null;
  consultationId?: string;
  /** The preselected day (YYYY-MM-DD) and time (HH:mm). */
  date?: string;
  time?: string;
  onDone(appointment: Appointment): void;
}

export function BookingForm({ date, time, consultationId, onDone, ...preset }: BookingFormProps) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const hasHours = !!useAvailability()?.weekly.length;
  const services = useOfferedServices();
  const bookAppointment = useBookAppointment();
  // Every attempt sends the same id, so a retry after a timeout cannot book twice.
  const [id] = useState(createId);
  const [clientId, setClientId] = useState(preset.clientId);
  const [serviceId, setServiceId] = useState(preset.serviceId);
  const [start, setStart] = useState(
    date && time ? convertToTimestamp(date, time, timeZone) : null,
  );
  const [notes, setNotes] = useState('');
  const [isRequest, setIsRequest] = useState(false);
  const { allowLeaving } = useUnsavedChangesGuard(notes.trim() !== '');
  const client = useRecord('clients', clientId);
  const look = useRecord('looks', preset.lookId);
  const map = useRecord('maps', preset.mapId);
  const service = services.find((candidate) => candidate.id === serviceId) ?? services[0];

  async function submitBooking(chosenTime: { start: string; ignoreBuffer: boolean }) {
    if (!client || !service) return;
    const appointment = await bookAppointment({
      ...chosenTime,
      id,
      clientId: client.id,
      serviceId: service.id,
      status: isRequest ? 'requested' : 'confirmed',
      notes: notes.trim(),
      lookId: look?.id,
      mapId: map?.id,
      consultationId,
    });
    allowLeaving();
    onDone(appointment);
  }

  return (
    <>
      <ScreenScrollView>
        <ClientField client={client} onSelect={preset.clientId ? undefined : setClientId} />
        <BookedSet look={look} map={map} />
        <ServicePicker
          services={services}
          selectedServiceId={service?.id}
          onSelect={setServiceId}
        />
        {service && (
          <>
            {!hasHours && (
              <NoticeBanner
                message="Set your hours to see free times, or choose Another time below."
                action={{ label: 'Set hours', onPress: () => navigation.navigate('Availability') }}
              />
            )}
            <SlotPicker
              subject={{ serviceId: service.id }}
              initialDate={date}
              start={start}
              onChangeStart={setStart}
            />
            <TextField
              label="Notes"
              placeholder="Only you can see these"
              multiline
              maxLength={MAX_NOTES_LENGTH}
              value={notes}
              onChangeText={setNotes}
            />
            <ListCard>
              <SwitchRow
                title="Hold as a request"
                subtitle="Nobody else can book it. No e-mail goes out until you confirm."
                value={isRequest}
                onValueChange={setIsRequest}
              />
            </ListCard>
          </>
        )}
      </ScreenScrollView>
      {service && (
        <BookingFooter
          appointmentId={id}
          start={start}
          durationMinutes={service.durationMin}
          summary={[service.name, service.priceText].filter(Boolean).join(' · ')}
          submitLabel={isRequest ? 'Hold this time' : 'Book this time'}
          missingChoice={client ? undefined : 'Choose a client first'}
          onSubmit={submitBooking}
          onSlotTaken={() => setStart(null)}
        />
      )}
    </>
  );
}
