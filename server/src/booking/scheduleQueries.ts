import sql from 'sql-template-tag';
import { type Queryable, queryRow } from '../database/query';
import type { BookingRules, Interval, SlotQuery } from './slots';

export interface ScheduleQuery extends Pick<SlotQuery, 'from' | 'to'> {
  /** The service that sets the duration of a new appointment. */
  serviceId?: string;
  /** An appointment to move. It sets the duration and does not block its own time. */
  appointmentId?: string;
}

interface ScheduleRow {
  /** null until the owner has saved their hours. */
  rules: BookingRules | null;
  /** Each duration is null unless the owner has that record. */
  serviceMinutes: number | null;
  appointmentMinutes: number | null;
  isAcceptingBookings: boolean;
  appointments: Interval[];
  busyBlocks: Interval[];
}

const INTERVALS_JSON = sql`coalesce(json_agg(ARRAY[
  date_part('epoch', starts_at) * 1000, date_part('epoch', ends_at) * 1000]), '[]')`;

/**
 * Reads everything that slots depend on in one round trip. The two-day margins cover any UTC
 * offset (14 hours), the longest buffer (4 hours) and the longest appointment (10 hours).
 */
export function selectSchedule(
  database: Queryable,
  ownerId: string,
  { from, to, serviceId, appointmentId }: ScheduleQuery,
): Promise<ScheduleRow> {
  return queryRow(
    database,
    sql`SELECT
          (SELECT json_build_object(
                    'weekly', weekly, 'timeOff', time_off, 'timezone', timezone,
                    'slotMinutes', slot_minutes, 'bufferMinutes', buffer_minutes,
                    'minimumNoticeHours', minimum_notice_hours,
                    'bookingWindowDays', booking_window_days)
           FROM availability WHERE owner_id = ${ownerId}) AS rules,
          (SELECT duration_min FROM services
           WHERE owner_id = ${ownerId} AND id = ${serviceId}) AS service_minutes,
          (SELECT date_part('epoch', ends_at - starts_at) / 60 FROM appointments
           WHERE owner_id = ${ownerId} AND id = ${appointmentId}) AS appointment_minutes,
          EXISTS (SELECT FROM availability JOIN users ON users.id = owner_id
                  WHERE owner_id = ${ownerId} AND accepting_bookings AND role = 'artist'
          ) AS is_accepting_bookings,
          (SELECT ${INTERVALS_JSON} FROM appointments
           WHERE owner_id = ${ownerId} AND status <> 'cancelled'
             AND id IS DISTINCT FROM ${appointmentId}
             AND starts_at >= ${from}::date - 2 AND starts_at < ${to}::date + 3) AS appointments,
          (SELECT ${INTERVALS_JSON} FROM busy_blocks
           WHERE owner_id = ${ownerId}
             AND ends_at >= ${from}::date - 2 AND starts_at < ${to}::date + 3) AS busy_blocks`,
  );
}
