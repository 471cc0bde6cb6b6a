import { expect, test } from 'vitest';
import { type BookingRules, computeSlotStarts, type Interval, type Schedule } from './slots';
import { formatInTimeZone } from './timeZone';

const MONDAY = '2027-03-01';

interface Scenario extends Partial<Omit<Schedule, 'rules'>> {
  rules?: Partial<BookingRules>;
  date?: string;
  now?: string;
  durationMinutes?: number;
}

function createInterval(startTime: string, endTime: string): Interval {
  return [Date.parse(`${MONDAY}T${startTime}Z`), Date.parse(`${MONDAY}T${endTime}Z`)];
}

/** Returns UTC start times. The default hours are Mondays, 09:00 to 12:00 UTC. */
function listStartTimes(scenario: Scenario): string[] {
  const { date = MONDAY, now = '2027-02-22T09:00Z', durationMinutes = 60 } = scenario;
  const rules: BookingRules = {
    weekly: [{ weekday: 1, start: '09:00', end: '12:00' }],
    timeOff: [],
    timezone: 'UTC',
    slotMinutes: 60,
    bufferMinutes: 0,
    minimumNoticeHours: 2,
    bookingWindowDays: 90,
    ...scenario.rules,
  };
  return computeSlotStarts(
    { rules, appointments: scenario.appointments ?? [], busyBlocks: scenario.busyBlocks ?? [] },
    { from: date, to: date, durationMinutes, nowMs: Date.parse(now) },
  ).map((startMs) => formatInTimeZone(startMs, 'UTC', 'HH:mm'));
}

test('an appointment blocks its own time but not the adjacent slots', () => {
  const appointments = [createInterval('10:00', '11:00')];

  expect(listStartTimes({ appointments })).toEqual(['09:00', '11:00']);
});

test('the buffer does not apply to busy blocks', () => {
  const busyBlocks = [createInterval('10:00', '11:00')];

  expect(listStartTimes({ busyBlocks, rules: { bufferMinutes: 30 } })).toEqual(['09:00', '11:00']);
});

test('the grid restarts after a break, and no slot spans the break', () => {
  const weekly = [
    { weekday: 1, start: '09:00', end: '11:30' },
    { weekday: 1, start: '12:15', end: '14:15' },
  ];

  expect(listStartTimes({ rules: { weekly }, durationMinutes: 120 })).toEqual(['09:00', '12:15']);
});

test('exactly the minimum notice is enough', () => {
  expect(listStartTimes({ now: `${MONDAY}T08:00:00Z` })).toEqual(['10:00', '11:00']);
  expect(listStartTimes({ now: `${MONDAY}T08:00:01Z` })).toEqual(['11:00']);
});

test('the booking window includes its last day', () => {
  expect(listStartTimes({ rules: { bookingWindowDays: 7 } })).toHaveLength(3);
  expect(listStartTimes({ rules: { bookingWindowDays: 6 } })).toEqual([]);
});

test('time off includes its last day', () => {
  expect(listStartTimes({ rules: { timeOff: [{ from: '2027-02-25', to: MONDAY }] } })).toEqual([]);
});

test('ranges that a DST gap makes overlap list each start once', () => {
  const weekly = [
    { weekday: 0, start: '01:00', end: '02:45' },
    { weekday: 0, start: '03:00', end: '04:00' },
  ];
  const rules = { weekly, timezone: 'America/New_York', slotMinutes: 30 };

  const startTimes = listStartTimes({ rules, date: '2027-03-14', durationMinutes: 30 });

  expect(startTimes).toEqual(['06:00', '06:30', '07:00', '07:30']);
});

test("offsets come from current IANA data rather than the runtime's", () => {
  const [firstStartTime] = listStartTimes({ rules: { timezone: 'America/Vancouver' } });

  expect(firstStartTime).toBe('16:00');
});
