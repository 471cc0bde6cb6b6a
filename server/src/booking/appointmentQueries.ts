import sql, { type Sql } from 'sql-template-tag';
import { isDatabaseError } from '../database/errorCodes';
import {
  executeStatement,
  type Queryable,
  queryOptionalRow,
  queryRows,
  toJsonb,
} from '../database/query';
import type { Transaction } from '../database/transaction';
import { createNotFoundError } from '../http/HttpError';
import type { Appointment, Service } from '../types/api.generated';
import { createSlotTakenError } from './errors';

/** What a studio visitor typed. */
export interface Visitor {
  name: string;
  email: string;
}

export type NewAppointment = Omit<
  Appointment,
  'createdAt' | 'updatedAt' | 'externalEventIds' | 'emailLogs'
> & { visitor?: Visitor };

function selectAppointmentsWhere(
  database: Queryable,
  ownerId: string,
  condition: Sql,
): Promise<Appointment[]> {
  return queryRows(
    database,
    sql`SELECT id, owner_id, created_at, updated_at, client_id, service_id, service_name,
               price_text, starts_at AS start, ends_at AS end, status, source, consultation_id,
               look_id, map_id, notes, external_event_ids,
               (SELECT coalesce(json_agg(json_build_object(
                         'id', log.id, 'appointmentId', log.appointment_id, 'to', log.recipient,
                         'kind', log.kind, 'state', log.state, 'attempts', log.attempts)
                       ORDER BY log.created_at, log.recipient), '[]')
                FROM email_logs log WHERE log.appointment_id = appointments.id) AS email_logs
        FROM appointments
        WHERE owner_id = ${ownerId} AND ${condition}
        ORDER BY starts_at, created_at`,
  );
}

export function selectAppointmentsByIds(database: Queryable, ownerId: string, ids: string[]) {
  return selectAppointmentsWhere(database, ownerId, sql`id = ANY (${ids}::uuid[])`);
}

export async function selectAppointment(
  database: Queryable,
  ownerId: string,
  id: string,
): Promise<Appointment | undefined> {
  const [appointment] = await selectAppointmentsWhere(database, ownerId, sql`id = ${id}`);
  return appointment;
}

/** Returns the appointments that overlap the range, including cancelled ones. */
export function selectAppointments(
  database: Queryable,
  ownerId: string,
  { from = '-infinity', to = 'infinity' }: { from?: string; to?: string } = {},
) {
  return selectAppointmentsWhere(database, ownerId, sql`ends_at > ${from} AND starts_at < ${to}`);
}

export function selectClientAppointments(database: Queryable, ownerId: string, clientId: string) {
  return selectAppointmentsWhere(database, ownerId, sql`client_id = ${clientId}`);
}

/** Returns the requested and confirmed appointments that have not started. */
export function selectUpcomingAppointments(database: Queryable, ownerId: string) {
  return selectAppointmentsWhere(
    database,
    ownerId,
    sql`starts_at > ${new Date()} AND status IN ('requested', 'confirmed')`,
  );
}

export function selectService(database: Queryable, ownerId: string, id: string) {
  return queryOptionalRow<Pick<Service, 'name' | 'durationMin' | 'priceText'>>(
    database,
    sql`SELECT name, duration_min, price_text FROM services
        WHERE owner_id = ${ownerId} AND id = ${id}`,
  );
}

/** Reports whether another appointment lies within the owner's buffer of this one. */
export async function checkBufferViolated(
  database: Queryable,
  { id, ownerId, start, end }: Pick<Appointment, 'id' | 'ownerId' | 'start' | 'end'>,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    sql`SELECT FROM appointments JOIN availability USING (owner_id)
        WHERE owner_id = ${ownerId} AND id <> ${id} AND status <> 'cancelled'
          AND tstzrange(starts_at, ends_at) && tstzrange(
                ${start}::timestamptz - buffer_minutes * interval '1 minute',
                ${end}::timestamptz + buffer_minutes * interval '1 minute')`,
  );
  return rowCount > 0;
}

async function writeAppointment(transaction: Transaction, statement: Sql): Promise<void> {
  try {
    await executeStatement(transaction, statement);
  } catch (error) {
    if (isDatabaseError(error, 'exclusionViolation')) throw createSlotTakenError();
    // Callers look for the id among the owner's appointments first, so it is another owner's.
    if (isDatabaseError(error, 'uniqueViolation')) throw createNotFoundError();
    throw error;
  }
}

export function insertAppointment(transaction: Transaction, appointment: NewAppointment) {
  return writeAppointment(
    transaction,
    sql`INSERT INTO appointments (
          id, owner_id, client_id, service_id, service_name, price_text, starts_at, ends_at,
          status, source, consultation_id, look_id, map_id, notes, visitor_name, visitor_email)
        VALUES (
          ${appointment.id}, ${appointment.ownerId}, ${appointment.clientId},
          ${appointment.serviceId}, ${appointment.serviceName}, ${appointment.priceText},
          ${appointment.start}, ${appointment.end}, ${appointment.status}, ${appointment.source},
          ${appointment.consultationId}, ${appointment.lookId}, ${appointment.mapId},
          ${appointment.notes}, ${appointment.visitor?.name}, ${appointment.visitor?.email})`,
  );
}

export function updateAppointment(
  transaction: Transaction,
  appointment: Appointment,
  sequenceIncrement: 0 | 1,
) {
  return writeAppointment(
    transaction,
    sql`UPDATE appointments SET
          starts_at = ${appointment.start},
          ends_at = ${appointment.end},
          status = ${appointment.status},
          look_id = ${appointment.lookId},
          map_id = ${appointment.mapId},
          notes = ${appointment.notes},
          external_event_ids = ${toJsonb(appointment.externalEventIds)},
          sequence = sequence + ${sequenceIncrement},
          updated_at = clock_timestamp()
        WHERE owner_id = ${appointment.ownerId} AND id = ${appointment.id}`,
  );
}

export async function markAppointmentsCancelled(
  transaction: Transaction,
  ownerId: string,
  ids: string[],
): Promise<void> {
  await executeStatement(
    transaction,
    sql`UPDATE appointments
        SET status = 'cancelled', sequence = sequence + 1, updated_at = clock_timestamp()
        WHERE owner_id = ${ownerId} AND id = ANY (${ids}::uuid[])`,
  );
}

export async function deleteAppointmentRows(
  transaction: Transaction,
  ownerId: string,
  ids: string[],
): Promise<void> {
  await executeStatement(
    transaction,
    sql`DELETE FROM appointments WHERE owner_id = ${ownerId} AND id = ANY (${ids}::uuid[])`,
  );
}

/** Removes everything that identifies the client, and keeps the time, service and price. */
export async function anonymizeClientAppointments(
  transaction: Transaction,
  ownerId: string,
  clientId: string,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`WITH anonymized AS (
          UPDATE appointments SET
            client_id = NULL, consultation_id = NULL, look_id = NULL, map_id = NULL, notes = '',
            visitor_name = NULL, visitor_email = NULL, updated_at = clock_timestamp()
          WHERE owner_id = ${ownerId} AND client_id = ${clientId}
          RETURNING id
        )
        DELETE FROM email_logs WHERE appointment_id IN (SELECT id FROM anonymized)`,
  );
}
