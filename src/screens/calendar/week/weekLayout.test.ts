import { storeAppointment } from '../../../../dev/inMemoryApi/bookingHandlers';
import { InMemoryState } from '../../../../dev/inMemoryApi/state';
import type { Appointment } from '../../../types/api.generated';
import {
  createDayLayout,
  getFreeRanges,
  getVisibleRange,
  invertRanges,
  type MinuteRange,
  type WeekContent,
} from './weekLayout';

const MONDAY = '2027-03-01';
const HOURS = {
  weekly: [{ weekday: 1, start: '09:00', end: '17:00' }],
  timeOff: [],
  bufferMinutes: 0,
};

function createAppointment(start: string, fields?: Partial<Appointment>): Appointment {
  return storeAppointment(new InMemoryState(), { start: new Date(start).toISOString(), ...fields });
}

function createLayout(content: Partial<WeekContent>, date = MONDAY) {
  const defaults = { hours: HOURS, appointments: [], busyBlocks: [], timeZone: 'America/New_York' };
  return createDayLayout(date, { ...defaults, ...content });
}

function createHourRange(startHour: number, endHour: number): MinuteRange {
  return { startMinute: startHour * 60, endMinute: endHour * 60 };
}

test("an appointment is placed at the studio's wall-clock time on a DST date", () => {
  const appointments = [createAppointment('2027-03-14T17:00Z')];

  const { appointmentBlocks } = createLayout({ appointments }, '2027-03-14');

  expect(appointmentBlocks).toMatchObject([createHourRange(13, 14)]);
});

test('an appointment across midnight appears on both days', () => {
  const appointments = [createAppointment('2027-03-01T23:30-05:00')];

  const blocks = [MONDAY, '2027-03-02'].map(
    (date) => createLayout({ appointments }, date).appointmentBlocks,
  );

  expect(blocks).toMatchObject([[createHourRange(23.5, 24)], [createHourRange(0, 0.5)]]);
});

test('a cancelled appointment has no block', () => {
  const appointments = [createAppointment('2027-03-01T15:00Z', { status: 'cancelled' })];

  expect(createLayout({ appointments }).appointmentBlocks).toEqual([]);
});

test('time off closes a working day', () => {
  const layout = createLayout({ hours: { ...HOURS, timeOff: [{ from: MONDAY, to: MONDAY }] } });

  expect(layout).toMatchObject({ isTimeOff: true, openRanges: [] });
});

test('the visible hours extend to an appointment outside the opening hours', () => {
  const appointments = [createAppointment('2027-03-01T21:15-05:00')];

  expect(getVisibleRange([createLayout({ appointments })])).toEqual(createHourRange(9, 23));
});

test('the closed ranges include a break', () => {
  const openRanges = [createHourRange(9, 12), createHourRange(13, 17)];

  expect(invertRanges(openRanges, createHourRange(9, 19))).toEqual([
    createHourRange(12, 13),
    createHourRange(17, 19),
  ]);
});

test('the free time after an appointment starts when the appointment ends', () => {
  const layout = createLayout({ appointments: [createAppointment('2027-03-01T09:30-05:00')] });

  expect(getFreeRanges(layout, createHourRange(9, 12))).toEqual([
    createHourRange(9, 9.5),
    createHourRange(10.5, 11),
    createHourRange(11, 12),
  ]);
});

test('the free time after an appointment excludes the buffer', () => {
  const layout = createLayout({
    hours: { ...HOURS, bufferMinutes: 15 },
    appointments: [createAppointment('2027-03-01T09:00-05:00')],
  });

  expect(getFreeRanges(layout, createHourRange(9, 11))).toEqual([createHourRange(10.25, 11)]);
});

test('an opening time within an hour starts its own free range', () => {
  const weekly = [{ weekday: 1, start: '09:30', end: '17:00' }];

  const layout = createLayout({ hours: { ...HOURS, weekly } });

  expect(getFreeRanges(layout, createHourRange(9, 10))).toEqual([
    createHourRange(9, 9.5),
    createHourRange(9.5, 10),
  ]);
});
