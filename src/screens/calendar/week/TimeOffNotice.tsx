import { useState } from 'react';
import { NoticeBanner } from '../../../components/NoticeBanner';
import type { Appointment } from '../../../types/api.generated';
import { formatCount } from '../../../utils/formatCount';
import { AppointmentListSheet } from './AppointmentListSheet';

interface TimeOffNoticeProps {
  /** The upcoming appointments that start in time off. */
  appointments: Appointment[];
}

export function TimeOffNotice({ appointments }: TimeOffNoticeProps) {
  const [isListVisible, setIsListVisible] = useState(false);
  return (
    <>
      <NoticeBanner
        tone="warning"
        icon="beach"
        message={`${formatCount(appointments.length, 'booking')} in your time off`}
        action={{ label: 'Review', onPress: () => setIsListVisible(true) }}
      />
      <AppointmentListSheet
        isVisible={isListVisible}
        title="Booked in your time off"
        appointments={appointments}
        hasDates
        onClose={() => setIsListVisible(false)}
      />
    </>
  );
}
