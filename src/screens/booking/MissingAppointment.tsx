import { EmptyState } from '../../components/EmptyState';

export function MissingAppointment() {
  return (
    <EmptyState
      icon="calendar-remove-outline"
      title="Appointment not found"
      message="It may have been deleted on another phone."
    />
  );
}
