import type { NamedAppointment } from '../../types/namedAppointment';
import type { DeviceCalendarEvent } from '../device/DeviceServices';
import { extractBusyBlocks, planEventChanges } from './eventPlan';

const OWNER_ID = 'owner-1';
const NO_CHANGES = { saves: [], deletedEventIds: [], eventIdChanges: [] };
const APPOINTMENT: NamedAppointment = {
  id: 'appointment-1',
  ownerId: OWNER_ID,
  clientName: 'Priya',
  serviceName: 'Refill',
  start: '2027-03-01T15:00:00.000Z',
  end: '2027-03-01T16:00:00.000Z',
  status: 'confirmed',
  externalEventIds: { device: 'event-1' },
};
const OWN_EVENT: DeviceCalendarEvent = {
  id: 'event-1',
  title: 'Priya: Refill',
  notes: 'Lashline reference: device/owner-1/appointment-1',
  startTime: Date.parse(APPOINTMENT.start),
  endTime: Date.parse(APPOINTMENT.end),
  isBusy: true,
};
const GOOGLE_EVENT = {
  ...OWN_EVENT,
  id: 'event-2',
  notes: 'Lashline reference: google/owner-1/appointment-1',
};
const PERSONAL_EVENT = { ...OWN_EVENT, id: 'event-3', title: 'Dentist', notes: '' };

describe('planEventChanges', () => {
  it('adds an event for a new appointment', () => {
    expect(planEventChanges([APPOINTMENT], [], OWNER_ID).saves).toMatchObject([
      { details: { title: 'Priya: Refill' }, eventId: undefined },
    ]);
  });

  it('changes nothing once the planned event exists', () => {
    const events = planEventChanges([APPOINTMENT], [], OWNER_ID).saves.map(({ details }) => ({
      ...details,
      id: 'event-1',
      isBusy: true,
    }));
    expect(planEventChanges([APPOINTMENT], events, OWNER_ID)).toEqual(NO_CHANGES);
  });

  it('moves the event of a rescheduled appointment', () => {
    const start = '2027-03-01T14:00:00.000Z';
    expect(planEventChanges([{ ...APPOINTMENT, start }], [OWN_EVENT], OWNER_ID)).toMatchObject({
      saves: [{ eventId: OWN_EVENT.id, details: { startTime: Date.parse(start) } }],
      deletedEventIds: [],
    });
  });

  it('deletes the event of a cancelled appointment', () => {
    const plan = planEventChanges([{ ...APPOINTMENT, status: 'cancelled' }], [OWN_EVENT], OWNER_ID);
    expect(plan).toMatchObject({ saves: [], deletedEventIds: [OWN_EVENT.id] });
  });

  it('keeps one of two events that two phones wrote', () => {
    const events = [OWN_EVENT, { ...OWN_EVENT, id: 'event-4' }];
    expect(planEventChanges([APPOINTMENT], events, OWNER_ID).deletedEventIds).toHaveLength(1);
  });

  it("deletes its own event when the phone also shows the server's Google event", () => {
    const plan = planEventChanges([APPOINTMENT], [OWN_EVENT, GOOGLE_EVENT], OWNER_ID);
    expect(plan).toMatchObject({ saves: [], deletedEventIds: [OWN_EVENT.id] });
  });

  it.each([
    ['stores the id of an event that the server lacks', undefined, [OWN_EVENT.id]],
    ["keeps another phone's stored event id", 'other-event', []],
  ])('%s', (_title, device, expectedIds) => {
    const appointment = { ...APPOINTMENT, externalEventIds: { device } };
    const { eventIdChanges } = planEventChanges([appointment], [OWN_EVENT], OWNER_ID);
    expect(eventIdChanges.map(({ deviceEventId }) => deviceEventId)).toEqual(expectedIds);
  });

  it('clears the stored id of an event that it deletes', () => {
    const plan = planEventChanges([{ ...APPOINTMENT, status: 'cancelled' }], [OWN_EVENT], OWNER_ID);
    expect(plan.eventIdChanges).toEqual([{ appointmentId: APPOINTMENT.id, deviceEventId: null }]);
  });

  it("leaves personal events, Google events and another user's events alone", () => {
    const foreignEvent = { ...OWN_EVENT, notes: 'Lashline reference: device/owner-2/other' };
    const events = [PERSONAL_EVENT, GOOGLE_EVENT, foreignEvent];
    expect(planEventChanges([], events, OWNER_ID)).toEqual(NO_CHANGES);
  });
});

describe('extractBusyBlocks', () => {
  it('returns only the times of a personal event', () => {
    expect(extractBusyBlocks([PERSONAL_EVENT], OWNER_ID)).toEqual([
      { start: APPOINTMENT.start, end: APPOINTMENT.end },
    ]);
  });

  it('skips free events and those that Lashline wrote', () => {
    const events = [OWN_EVENT, GOOGLE_EVENT, { ...PERSONAL_EVENT, isBusy: false }];
    expect(extractBusyBlocks(events, OWNER_ID)).toEqual([]);
  });
});
