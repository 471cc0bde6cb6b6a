import { HttpError } from '../http/HttpError';

export function createSlotTakenError(): HttpError {
  return new HttpError(409, 'slot_taken', 'That time was just taken—pick another.');
}

export function createBookingsClosedError(): HttpError {
  return new HttpError(409, 'bookings_closed', 'Not taking bookings right now.');
}

export function createInvalidChangeError(message: string): HttpError {
  return new HttpError(409, 'invalid_change', message);
}
