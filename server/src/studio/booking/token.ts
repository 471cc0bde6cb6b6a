import { createHmac, timingSafeEqual } from 'node:crypto';

/** The appointment's id and its signature. The token is derived, so the database holds none. */
export function createBookingToken(appointmentId: string, secretKey: Uint8Array): string {
  const signature = createHmac('sha256', secretKey).update(`booking:${appointmentId}`);
  return `${appointmentId}_${signature.digest('hex').slice(0, 32)}`;
}

/** Returns the appointment's id, or undefined when the signature does not match. */
export function verifyBookingToken(token: string, secretKey: Uint8Array): string | undefined {
  const [appointmentId = ''] = token.split('_');
  const actual = Buffer.from(token);
  const expected = Buffer.from(createBookingToken(appointmentId, secretKey));
  return actual.length === expected.length && timingSafeEqual(actual, expected)
    ? appointmentId
    : undefined;
}
