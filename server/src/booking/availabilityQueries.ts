import sql from 'sql-template-tag';
import { executeStatement, type Queryable, queryOptionalRow, toJsonb } from '../database/query';
import type { Transaction } from '../database/transaction';
import type { Availability } from '../types/api.generated';

/** Returns undefined until the owner has saved their hours. */
export function selectAvailability(
  database: Queryable,
  ownerId: string,
): Promise<Availability | undefined> {
  return queryOptionalRow(database, sql`SELECT * FROM availability WHERE owner_id = ${ownerId}`);
}

/** The newest updatedAt wins, capped at the database's time. */
export async function upsertAvailability(
  transaction: Transaction,
  availability: Availability,
): Promise<void> {
  await executeStatement(
    transaction,
    sql`INSERT INTO availability (
          owner_id, weekly, slot_minutes, buffer_minutes, timezone, accepting_bookings, time_off,
          minimum_notice_hours, booking_window_days, updated_at)
        VALUES (
          ${availability.ownerId}, ${toJsonb(availability.weekly)}, ${availability.slotMinutes},
          ${availability.bufferMinutes}, ${availability.timezone},
          ${availability.acceptingBookings}, ${toJsonb(availability.timeOff)},
          ${availability.minimumNoticeHours}, ${availability.bookingWindowDays},
          least(${availability.updatedAt}::timestamptz, date_trunc('milliseconds', now())))
        ON CONFLICT (owner_id) DO UPDATE SET
          weekly = excluded.weekly,
          slot_minutes = excluded.slot_minutes,
          buffer_minutes = excluded.buffer_minutes,
          timezone = excluded.timezone,
          accepting_bookings = excluded.accepting_bookings,
          time_off = excluded.time_off,
          minimum_notice_hours = excluded.minimum_notice_hours,
          booking_window_days = excluded.booking_window_days,
          updated_at = excluded.updated_at
        WHERE excluded.updated_at >= availability.updated_at`,
  );
}
