import { expect, test } from 'vitest';
import { addDays } from '../../booking/timeZone';
import { buildTimePicker } from './timePicker';

function createSlotList(starts: string[], timezone = 'America/New_York') {
  return { timezone, slots: starts.map((start) => ({ start, end: start })) };
}

const FOURTEEN_DAYS = createSlotList(
  Array.from({ length: 14 }, (_, index) => `${addDays('2027-03-01', index)}T15:00:00Z`),
);

test('slots are grouped by the studio’s date, not the UTC date', () => {
  const { days } = buildTimePicker(
    createSlotList(['2027-03-02T04:00:00Z', '2027-03-02T05:00:00Z']),
  );

  expect(days).toMatchObject([
    { date: '2027-03-01', times: [{ label: '23:00' }] },
    { date: '2027-03-02', times: [{ label: '00:00' }] },
  ]);
});

test('a time that occurs twice when the clocks go back names its zone', () => {
  const { days } = buildTimePicker(
    createSlotList(['2027-11-07T05:00:00Z', '2027-11-07T06:00:00Z']),
  );

  expect(days[0]?.times).toMatchObject([{ label: '01:00 EDT' }, { label: '01:00 EST' }]);
});

test('the requested date is selected on its page of six days', () => {
  const { days, previousDate, nextDate } = buildTimePicker(FOURTEEN_DAYS, '2027-03-09');

  expect(days.find(({ isSelected }) => isSelected)?.date).toBe('2027-03-09');
  expect([previousDate, days[0]?.date, nextDate]).toEqual([
    '2027-03-01',
    '2027-03-07',
    '2027-03-13',
  ]);
});

test('a date after the last free day selects that day', () => {
  const { days } = buildTimePicker(FOURTEEN_DAYS, '2027-06-01');

  expect(days.at(-1)).toMatchObject({ date: '2027-03-14', isSelected: true });
});
