import sql from 'sql-template-tag';
import {
  executeStatement,
  type Queryable,
  queryOptionalRow,
  queryRows,
} from '../../database/query';
import type { Transaction } from '../../database/transaction';
import type { Appointment } from '../../types/api.generated';

export interface ExportedAppointment extends Pick<
  Appointment,
  'id' | 'ownerId' | 'serviceName' | 'start' | 'end' | 'status'
> {
  clientName: string | null;
}

/** Returns undefined for a cancelled or deleted appointment. */
export function selectExportedAppointment(
  database: Queryable,
  ownerId: string,
  id: string,
): Promise<ExportedAppointment | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT appointments.id, appointments.owner_id, service_name, status,
               starts_at AS start, ends_at AS end, clients.name AS client_name
        FROM appointments LEFT JOIN clients ON clients.id = client_id
        WHERE appointments.id = ${id} AND appointments.owner_id = ${ownerId}
          AND status <> 'cancelled'`,
  );
}

export async function selectFutureAppointmentIds(
  database: Queryable,
  ownerId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    sql`SELECT id FROM appointments
        WHERE owner_id = ${ownerId} AND ends_at > ${new Date()} AND status <> 'cancelled'
        ORDER BY starts_at`,
  );
  return rows.map(({ id }) => id);
}

export async function updateGoogleEventId(
  transaction: Transaction,
  { id, ownerId }: { id: string; ownerId: string },
  eventId: string | null,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`UPDATE appointments
        SET external_event_ids =
          jsonb_strip_nulls(external_event_ids || jsonb_build_object('google', ${eventId}::text))
        WHERE id = ${id} AND owner_id = ${ownerId}
          AND external_event_ids ->> 'google' IS DISTINCT FROM ${eventId}`,
  );
}

export async function clearGoogleEventIds(
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`UPDATE appointments SET external_event_ids = external_event_ids - 'google'
        WHERE owner_id = ${ownerId} AND external_event_ids ? 'google'`,
  );
}
