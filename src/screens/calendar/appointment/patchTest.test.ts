import { findPatchTestProblem } from './patchTest';

const APPOINTMENT_DATE = '2027-03-01';

test('a patch test from the day before is accepted', () => {
  expect(findPatchTestProblem('2027-02-28', APPOINTMENT_DATE)).toBeUndefined();
});

test('a patch test on the day of the appointment is too recent', () => {
  expect(findPatchTestProblem(APPOINTMENT_DATE, APPOINTMENT_DATE)).toMatch(/24 hours/);
});

test('a patch test over six months old is flagged with its date', () => {
  expect(findPatchTestProblem('2026-08-01', APPOINTMENT_DATE)).toMatch(/1 Aug 2026/);
});
