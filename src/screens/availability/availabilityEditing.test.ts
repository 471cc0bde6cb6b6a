import { addTimeOff } from './timeOff';
import { listTimeZoneOptions, searchTimeZones } from './timeZoneOptions';
import { findRangesError, formatRanges, insertBreak, removeBreak } from './weeklyHours';

const MORNING = { start: '09:00', end: '12:30' };
const AFTERNOON = { start: '13:30', end: '17:00' };
const WHOLE_DAY = { start: '09:00', end: '17:00' };

test('a new break splits the day in the middle', () => {
  expect(insertBreak([WHOLE_DAY])).toEqual([MORNING, AFTERNOON]);
});

test('a range under two hours has no room for a break', () => {
  expect(insertBreak([{ start: '09:00', end: '10:30' }])).toBeUndefined();
});

test('removing a break joins the ranges around it', () => {
  expect(removeBreak([MORNING, AFTERNOON], 0)).toEqual([WHOLE_DAY]);
});

test('a day with several breaks is summarised on two lines', () => {
  const evening = { start: '18:00', end: '20:00' };

  expect(formatRanges([MORNING, AFTERNOON, evening])).toBe('09:00–20:00\n2 breaks');
});

test('overlapping ranges are an error', () => {
  expect(findRangesError([AFTERNOON, WHOLE_DAY])).toBe('These hours overlap.');
});

test('time off that overlaps an existing range merges with it', () => {
  const timeOff = [{ from: '2027-08-02', to: '2027-08-06' }];

  expect(addTimeOff(timeOff, { from: '2027-08-05', to: '2027-08-13' })).toEqual([
    { from: '2027-08-02', to: '2027-08-13' },
  ]);
});

test.each([
  ['new york', 'America/New_York'],
  ['Norway', 'Europe/Oslo'],
  ['scotland', 'Europe/London'],
  ['usa', 'America/Adak'],
])('searching for "%s" lists %s first', (query, expectedName) => {
  expect(searchTimeZones(listTimeZoneOptions('UTC'), query)[0]).toBe(expectedName);
});
