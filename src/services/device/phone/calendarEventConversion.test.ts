import { convertCalendarEvent } from './calendarEventConversion';

const ANDROID = { platform: 'android', timeZone: 'America/Los_Angeles' };
const IOS = { ...ANDROID, platform: 'ios' };
const EVENT = {
  id: '1',
  title: 'Dentist',
  startDate: '2027-03-05T18:00:00.000Z',
  endDate: '2027-03-05T19:00:00.000Z',
};
const CALENDAR = {
  id: '2',
  title: 'Personal',
  type: 'com.google',
  source: 'maya@example.com',
  color: '',
  isPrimary: true,
  allowsModifications: true,
  allowedAvailabilities: [],
};
/** 14 March 2027, on which daylight saving time starts in Los Angeles. */
const TRANSITION_DAY = {
  startTime: Date.parse('2027-03-14T08:00:00Z'),
  endTime: Date.parse('2027-03-15T07:00:00Z'),
};

describe('convertCalendarEvent', () => {
  it("moves Android's all-day event from UTC to the local day", () => {
    const dates = { startDate: '2027-03-14T00:00:00.000Z', endDate: '2027-03-15T00:00:00.000Z' };
    const event = convertCalendarEvent({ ...EVENT, ...dates, allDay: true }, ANDROID);
    expect(event).toMatchObject(TRANSITION_DAY);
  });

  it("extends iOS's all-day event to midnight", () => {
    const dates = { startDate: '2027-03-14T08:00:00.000Z', endDate: '2027-03-15T06:59:59.000Z' };
    const event = convertCalendarEvent({ ...EVENT, ...dates, allDay: true }, IOS);
    expect(event).toMatchObject(TRANSITION_DAY);
  });

  it.each([
    ['busy', true],
    ['tentative', true],
    ['free', false],
  ])('converts the availability %s to isBusy %s', (availability, isBusy) => {
    expect(convertCalendarEvent({ ...EVENT, availability }, IOS).isBusy).toBe(isBusy);
  });

  it('treats a day in a read-only holiday calendar as free', () => {
    const calendar = { ...CALENDAR, title: 'Holidays', allowsModifications: false };
    expect(convertCalendarEvent({ ...EVENT, allDay: true, calendar }, IOS).isBusy).toBe(false);
  });

  it.each([
    ['declined by the account', { email: 'Maya@example.com', status: '2' }, false],
    ['accepted by the account', { email: 'maya@example.com', status: '1' }, true],
    ['declined by another guest', { email: 'isla@example.com', status: '2' }, true],
  ])('converts an Android invitation %s', (_description, attendee, isBusy) => {
    const event = { ...EVENT, calendar: CALENDAR, attendees: [attendee] };
    expect(convertCalendarEvent(event, ANDROID).isBusy).toBe(isBusy);
  });

  it("reads the notes from Android's description", () => {
    expect(convertCalendarEvent({ ...EVENT, description: 'Bring X-ray' }, ANDROID).notes).toBe(
      'Bring X-ray',
    );
  });
});
