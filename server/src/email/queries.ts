import sql from 'sql-template-tag';
import { executeStatement, type Queryable, queryRows } from '../database/query';
import type { Transaction } from '../database/transaction';
import type { EmailLog } from '../types/api.generated';
import type { AppointmentDetails, AppointmentEmail, EmailKind, Party } from './types';

export function selectAppointmentDetailsByIds(
  database: Queryable,
  appointmentIds: string[],
): Promise<AppointmentDetails[]> {
  return queryRows(
    database,
    sql`SELECT appointments.id, appointments.owner_id, status, appointments.source,
               starts_at AS start, ends_at AS "end", sequence, service_name, price_text,
               COALESCE(availability.timezone, 'UTC') AS timezone,
               users.email AS artist_email,
               COALESCE(visitor_name, clients.name) AS client_name,
               clients.email AS client_email, visitor_email,
               COALESCE(studios.display_name, users.display_name) AS studio_name,
               studios.slug,
               COALESCE(studios.location, '') AS location,
               COALESCE(studios.booking_policy, '') AS booking_policy
        FROM appointments
        JOIN users ON users.id = appointments.owner_id
        LEFT JOIN clients ON clients.id = appointments.client_id
        LEFT JOIN studios ON studios.owner_id = users.id
        LEFT JOIN availability ON availability.owner_id = users.id
        WHERE appointments.id = ANY (${appointmentIds}::uuid[])
        ORDER BY starts_at`,
  );
}

export async function selectAppointmentDetails(
  database: Queryable,
  appointmentId: string,
): Promise<AppointmentDetails | undefined> {
  const [appointment] = await selectAppointmentDetailsByIds(database, [appointmentId]);
  return appointment;
}

export async function insertEmailLogs(
  transaction: Transaction,
  emails: AppointmentEmail[],
): Promise<void> {
  await executeStatement(
    transaction,
    sql`INSERT INTO email_logs (id, appointment_id, recipient, party, kind)
        SELECT * FROM unnest(
          ${emails.map(({ emailLogId }) => emailLogId)}::uuid[],
          ${emails.map(({ appointment }) => appointment.id)}::uuid[],
          ${emails.map(({ recipient }) => recipient)}::text[],
          ${emails.map(({ party }) => party)}::text[],
          ${emails.map(({ kind }) => kind)}::text[])`,
  );
}

export async function checkEmailSent(database: Queryable, emailLogId: string): Promise<boolean> {
  const query = sql`SELECT FROM email_logs WHERE id = ${emailLogId} AND state = 'sent'`;
  return (await executeStatement(database, query)) > 0;
}

export async function updateEmailLog(
  transaction: Transaction,
  emailLogId: string,
  { state, attempts }: Pick<EmailLog, 'state' | 'attempts'>,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`UPDATE email_logs SET state = ${state}, attempts = ${attempts} WHERE id = ${emailLogId}`,
  );
}

/** Deletes the failed logs and returns the latest of each party. */
export function deleteFailedEmailLogs(
  transaction: Transaction,
  appointmentId: string,
): Promise<{ party: Party; kind: EmailKind }[]> {
  return queryRows(
    transaction,
    sql`WITH deleted AS (
          DELETE FROM email_logs WHERE appointment_id = ${appointmentId} AND state = 'failed'
          RETURNING party, kind, created_at
        )
        SELECT DISTINCT ON (party) party, kind FROM deleted ORDER BY party, created_at DESC`,
  );
}
