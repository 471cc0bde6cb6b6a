import { useNavigation } from '@react-navigation/native';
import type { MenuAction } from '../../../components/ActionMenu';
import { useConfirm } from '../../../components/ConfirmationAlert';
import { useNow } from '../../../hooks/useNow';
import type { Appointment, AppointmentStatus, Client } from '../../../types/api.generated';
import { useAppointmentRequests } from '../useAppointmentRequests';
import { createRebookingParams } from './rebooking';

export interface StatusActions {
  primary: MenuAction;
  secondary?: MenuAction;
  others: MenuAction[];
}

function describeCancellation({ status, end }: Appointment, client: Client | undefined): string {
  const sendsEmail = status === 'confirmed' && !!client?.email && Date.parse(end) > Date.now();
  return sendsEmail
    ? `We'll e-mail ${client.name}, and the time becomes free again.`
    : "The time becomes free again. The client won't get an e-mail.";
}

/** Returns what the artist can do with an appointment in its current status. */
export function useStatusActions(appointment: Appointment, client: Client | undefined) {
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const { isPending, changeAppointment } = useAppointmentRequests(appointment.id);
  const hasStarted = Date.parse(appointment.start) <= useNow();

  const setStatus = (status: AppointmentStatus, successMessage: string) =>
    changeAppointment({ status, ignoreBuffer: true }, successMessage);

  async function cancelAppointment() {
    const isConfirmed = await askConfirmation({
      title: 'Cancel this booking?',
      message: describeCancellation(appointment, client),
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await setStatus('cancelled', 'Booking cancelled');
  }

  const { confirm, markDone, markNoShow, reopen, restore, cancel, reschedule, rebook } = {
    confirm: {
      label: 'Confirm',
      icon: 'check',
      onPress: () => setStatus('confirmed', 'Booking confirmed'),
    },
    markDone: {
      label: 'Mark done',
      icon: 'check-all',
      onPress: () => setStatus('done', 'Marked as done'),
    },
    markNoShow: {
      label: 'Mark as no-show',
      icon: 'account-off-outline',
      onPress: () => setStatus('no-show', 'Marked as no-show'),
    },
    reopen: {
      label: 'Change back to confirmed',
      icon: 'undo',
      onPress: () => setStatus('confirmed', 'Changed back to confirmed'),
    },
    restore: {
      label: 'Restore booking',
      icon: 'undo',
      onPress: () => setStatus('confirmed', 'Booking restored'),
    },
    cancel: {
      label: 'Cancel booking',
      icon: 'calendar-remove-outline',
      isDestructive: true,
      onPress: cancelAppointment,
    },
    reschedule: {
      label: 'Reschedule',
      icon: 'calendar-clock-outline',
      onPress: () => navigation.navigate('Booking', { appointmentId: appointment.id }),
    },
    rebook: {
      label: 'Book again',
      icon: 'calendar-plus',
      onPress: () => navigation.navigate('Booking', createRebookingParams(appointment)),
    },
  } satisfies Record<string, MenuAction>;

  const actionsByStatus: Record<AppointmentStatus, StatusActions> = {
    requested: { primary: confirm, secondary: cancel, others: [reschedule] },
    confirmed: hasStarted
      ? { primary: markDone, secondary: reschedule, others: [markNoShow, cancel] }
      : { primary: reschedule, secondary: cancel, others: [markDone, markNoShow] },
    done: { primary: rebook, others: [reopen, markNoShow] },
    'no-show': { primary: rebook, others: [markDone, reopen] },
    cancelled: { primary: rebook, others: [restore] },
  };
  return { ...actionsByStatus[appointment.status], isPending };
}
