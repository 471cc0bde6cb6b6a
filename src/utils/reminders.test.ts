import type { NamedAppointment } from '../types/namedAppointment';
import { addDays } from './dateTime';
import { DAY_MINUTES, listReminders } from './reminders';

const OPTIONS = {
  leadMinutes: [30],
  timeZone: 'America/New_York',
  now: Date.parse('2027-02-22T14:00:00Z'),
};

function createAppointment(date: string, fields?: Partial<NamedAppointment>): NamedAppointment {
  return {
    id: date,
    ownerId: 'owner-1',
    clientName: 'Priya',
    serviceName: 'Refill',
    start: `${date}T15:00:00Z`,
    end: `${date}T16:00:00Z`,
    status: 'confirmed',
    externalEventIds: {},
    ...fields,
  };
}

describe('listReminders', () => {
  it("gives each lead time a reminder with the studio's local times", () => {
    const options = { ...OPTIONS, leadMinutes: [30, DAY_MINUTES] };
    expect(listReminders([createAppointment('2027-03-01')], options)).toMatchObject([
      { title: 'Priya tomorrow', timestamp: Date.parse('2027-02-28T15:00:00Z') },
      {
        title: 'Priya in 30 min',
        body: 'Refill, 10:00–11:00',
        timestamp: Date.parse('2027-03-01T14:30:00Z'),
      },
    ]);
  });

  it.each(['requested', 'cancelled', 'done'] as const)('skips a %s appointment', (status) => {
    expect(listReminders([createAppointment('2027-03-01', { status })], OPTIONS)).toEqual([]);
  });

  it('skips a reminder whose time has passed', () => {
    const options = { ...OPTIONS, leadMinutes: [120] };
    expect(listReminders([createAppointment('2027-02-22')], options)).toEqual([]);
  });

  it("keeps the earliest reminders within iOS's limit of 64", () => {
    const appointments = Array.from({ length: 100 }, (_, index) =>
      createAppointment(addDays('2027-06-08', -index)),
    );
    const reminders = listReminders(appointments, OPTIONS);
    expect(reminders.length).toBeLessThanOrEqual(64);
    expect(reminders[0]?.id).toBe('2027-03-01-30');
  });
});
