import {
  convertToTimestamp,
  formatDuration,
  formatRelativeDate,
  formatTime,
  getDayRange,
  getLocalDate,
  getWeekDates,
} from './dateTime';

test('an instant is shown in the given zone', () => {
  const instant = '2027-03-02T03:30:00Z';

  expect(getLocalDate(instant, 'America/New_York')).toBe('2027-03-01');
  expect(formatTime(instant, 'Asia/Kolkata')).toBe('09:00');
});

test('a local time takes the offset of its own date', () => {
  expect(convertToTimestamp('2027-03-27', '09:00', 'Europe/London')).toBe(
    '2027-03-27T09:00:00.000Z',
  );
  expect(convertToTimestamp('2027-03-28', '09:00', 'Europe/London')).toBe(
    '2027-03-28T08:00:00.000Z',
  );
});

test('the day on which the clocks go back lasts 25 hours', () => {
  expect(getDayRange('2027-11-07', 'America/New_York')).toEqual({
    start: '2027-11-07T04:00:00.000Z',
    end: '2027-11-08T05:00:00.000Z',
  });
});

test('a Sunday belongs to the week that began on the previous Monday', () => {
  expect(getWeekDates('2027-01-03')[0]).toBe('2026-12-28');
});

test.each([
  ['2027-01-12', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-11', 'Yesterday'],
  ['2027-02-01', 'Mon 1 Feb'],
  ['2026-12-20', '20 Dec 2026'],
])('on 12 January 2027, %s reads "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-12')).toBe(expected);
});

test('a duration omits its zero parts', () => {
  expect([45, 120, 90].map(formatDuration)).toEqual(['45 min', '2 h', '1 h 30 min']);
});
