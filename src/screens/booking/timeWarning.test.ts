import { storeAppointment, storeAvailability } from '../../../dev/inMemoryApi/bookingHandlers';
import { InMemoryState } from '../../../dev/inMemoryApi/state';
import { HOUR_MS } from '../../utils/dateTime';
import { findTimeWarning } from './timeWarning';

const state = new InMemoryState();
const context = {
  timeZone: 'UTC',
  availability: storeAvailability(state, {
    bufferMinutes: 15,
    timeOff: [{ from: '2027-03-05', to: '2027-03-05' }],
  }),
  appointments: [storeAppointment(state, { start: '2027-03-02T10:00:00.000Z' })],
  busyBlocks: [{ start: '2027-03-02T15:00:00.000Z', end: '2027-03-02T16:00:00.000Z' }],
};

function findWarningAt(start: string) {
  const startMs = Date.parse(`${start}Z`);
  const slot = {
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + HOUR_MS).toISOString(),
  };
  return findTimeWarning(slot, context);
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-03-01T10:00Z')));
afterEach(() => jest.restoreAllMocks());

test('a free time off the slot grid has no warning', () => {
  expect(findWarningAt('2027-03-02T12:20')).toBeUndefined();
});

test('an overlap blocks the booking and names the other appointment', () => {
  expect(findWarningAt('2027-03-02T10:30')).toEqual({
    message: 'That overlaps your 10:00–11:00 appointment.',
    isBlocking: true,
  });
});

test.each([
  ['2027-03-01T09:00', 'That time has already passed.'],
  ['2027-03-01T11:00', 'That is less than 2 hours from now.'],
  ['2027-03-02T11:00', 'That leaves less than 15 min between appointments.'],
  ['2027-03-02T14:30', 'Your calendar shows you as busy then.'],
  ['2027-03-02T16:30', 'That runs outside your working hours.'],
  ['2027-03-05T10:00', 'That day is in your time off.'],
])('%s warns "%s" without blocking', (start, message) => {
  expect(findWarningAt(start)).toEqual({ message, isBlocking: false });
});
