import type { ComponentProps } from 'react';
import { AppointmentRow } from '../../components/AppointmentRow';
import { useRecord } from '../../hooks/useStore';
import { getClientName } from '../../utils/appointments';

type ClientAppointmentRowProps = Omit<ComponentProps<typeof AppointmentRow>, 'clientName'>;

/** An AppointmentRow that looks its client up in the store. */
export function ClientAppointmentRow(props: ClientAppointmentRowProps) {
  const client = useRecord('clients', props.appointment.clientId);
  return <AppointmentRow {...props} clientName={getClientName(client)} />;
}
