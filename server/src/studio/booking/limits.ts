import { createRateLimiter, type RateLimiter, SECONDS_PER_HOUR } from '../../http/rateLimit';
import type { Dependencies } from '../../types/dependencies';

const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;

/** Resolves to whether it changed anything. */
type Action = () => Promise<boolean>;

/** Counts one use of each limiter, and refunds them all unless the action changes something. */
async function runLimited(uses: [RateLimiter, key: string][], action: Action): Promise<void> {
  const refunds: (() => Promise<void>)[] = [];
  let isChanged = false;
  try {
    for (const [limiter, key] of uses) refunds.push(await limiter(key));
    isChanged = await action();
  } finally {
    if (!isChanged) await Promise.all(refunds.map((refundUse) => refundUse()));
  }
}

/** name+tag@example.com reaches the mailbox of name@example.com. */
function getMailbox(email: string): string {
  return email.replace(/\+[^@]*/, '');
}

export function createBookingLimits(dependencies: Dependencies) {
  const limitByAddress = createRateLimiter(dependencies, {
    name: 'visitor-booking-ip',
    limit: 5,
    windowSeconds: SECONDS_PER_HOUR,
    message: "That's a lot of bookings. Please try again in an hour.",
  });
  const limitByRecipient = createRateLimiter(dependencies, {
    name: 'visitor-booking-recipient',
    limit: 3,
    windowSeconds: SECONDS_PER_DAY,
    message: "That's a lot of bookings for one e-mail address. Please try again tomorrow.",
  });
  const limitByStudio = createRateLimiter(dependencies, {
    name: 'visitor-booking-studio',
    limit: 30,
    windowSeconds: SECONDS_PER_HOUR,
    message: 'This studio is very busy right now. Please try again in an hour.',
  });
  const limitMoves = createRateLimiter(dependencies, {
    name: 'visitor-move',
    limit: 5,
    windowSeconds: SECONDS_PER_DAY,
    message: 'This booking has moved several times today. Please try again tomorrow.',
  });

  return {
    runBooking: (keys: { ipAddress: string; email: string; ownerId: string }, action: Action) =>
      runLimited(
        [
          [limitByAddress, keys.ipAddress],
          [limitByRecipient, getMailbox(keys.email)],
          [limitByStudio, keys.ownerId],
        ],
        action,
      ),
    runMove: (appointmentId: string, action: Action) =>
      runLimited([[limitMoves, appointmentId]], action),
  };
}
