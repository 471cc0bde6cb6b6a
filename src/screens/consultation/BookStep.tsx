import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useAppDispatch } from '../../hooks/useStore';
import { updateAppointment } from '../../services/api/booking';
import { getErrorMessage } from '../../services/api/errors';
import { waitUntilUploaded, writeOnline } from '../../store';
import { BookingForm } from '../booking/BookingForm';
import { ConsultationSummary } from './ConsultationSummary';
import type { ConsultationSession } from './useConsultation';

interface BookStepProps {
  session: ConsultationSession;
}

/** Books an appointment, or adds the look and the map to the one that the client booked. */
export function BookStep({ session }: BookStepProps) {
  const { progress, appointment, look, map, saveProgress } = session;
  const dispatch = useAppDispatch();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const completeConsultation = () => saveProgress({ status: 'complete' });

  async function linkAppointment(appointmentId: string) {
    setIsSaving(true);
    try {
      await dispatch(waitUntilUploaded('looks', look?.id));
      await dispatch(waitUntilUploaded('maps', map?.id));
      const links = { lookId: look?.id, mapId: map?.id };
      await dispatch(
        writeOnline('appointments', (api) => updateAppointment(api, appointmentId, links)),
      );
      completeConsultation();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsSaving(false);
    }
  }

  if (!appointment) {
    return (
      <BookingForm
        key={progress.clientId}
        clientId={progress.clientId}
        lookId={progress.lookId}
        mapId={progress.mapId}
        consultationId={progress.id}
        onDone={completeConsultation}
      />
    );
  }
  return (
    <>
      <ConsultationSummary
        session={session}
        title="Already booked"
        message="Add this look and map to the appointment, so they are ready on the day."
      />
      <ScreenFooter>
        {!!errorMessage && <NoticeBanner tone="danger" message={errorMessage} />}
        <ActionButton
          label={errorMessage ? 'Retry' : 'Add to appointment'}
          isLoading={isSaving}
          onPress={() => linkAppointment(appointment.id)}
        />
      </ScreenFooter>
    </>
  );
}
