import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListCard } from '../../../components/ListCard';
import { useTimeZone } from '../../../hooks/useTimeZone';
import type { Appointment } from '../../../types/api.generated';
import { ClientAppointmentRow } from '../../booking/ClientAppointmentRow';

interface AppointmentListSheetProps {
  isVisible: boolean;
  title: string;
  appointments: Appointment[];
  hasDates?: boolean;
  footer?: ReactNode;
  onClose(): void;
}

export function AppointmentListSheet({
  appointments,
  hasDates = false,
  ...sheetProps
}: AppointmentListSheetProps) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();

  return (
    <BottomSheet {...sheetProps}>
      {appointments.length === 0 ? (
        <AppText color="textSecondary">Nothing booked.</AppText>
      ) : (
        <ListCard>
          {appointments.map((appointment) => (
            <ClientAppointmentRow
              key={appointment.id}
              appointment={appointment}
              timeZone={timeZone}
              hasDate={hasDates}
              onPress={() => {
                sheetProps.onClose();
                navigation.navigate('Appointment', { appointmentId: appointment.id });
              }}
            />
          ))}
        </ListCard>
      )}
    </BottomSheet>
  );
}
