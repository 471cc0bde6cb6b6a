import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { ListCard } from '../../components/ListCard';
import type { Appointment } from '../../types/api.generated';
import { formatCount } from '../../utils/formatCount';
import { ClientAppointmentRow } from '../booking/ClientAppointmentRow';

interface ConflictsSheetProps {
  isVisible: boolean;
  conflicts: Appointment[];
  timeZone: string;
  onSaveAnyway(): void;
  onClose(): void;
}

export function ConflictsSheet({
  isVisible,
  conflicts,
  timeZone,
  onSaveAnyway,
  onClose,
}: ConflictsSheetProps) {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={`Clashes with ${formatCount(conflicts.length, 'booking')}`}
      onClose={onClose}
      footer={
        <>
          <ActionButton label="Save anyway" variant="light" onPress={onSaveAnyway} />
          <ActionButton label="Keep editing" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">
        Saving cancels nothing. You can move or cancel bookings from your calendar.
      </AppText>
      <ListCard>
        {conflicts.map((appointment) => (
          <ClientAppointmentRow
            key={appointment.id}
            appointment={appointment}
            timeZone={timeZone}
            hasDate
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
