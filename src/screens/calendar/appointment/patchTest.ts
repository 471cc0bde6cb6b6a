import { countDaysBetween, formatDate } from '../../../utils/dateTime';

/** Six months, the period for which salons commonly accept a patch test. */
const VALID_DAY_COUNT = 183;

/** Returns what is wrong with the client's patch test for an appointment on date, if anything. */
export function findPatchTestProblem(patchTestDate: string | null, date: string) {
  if (!patchTestDate) return 'No patch test on record.';
  const ageInDays = countDaysBetween(patchTestDate, date);
  if (ageInDays < 1) return 'The patch test needs at least 24 hours before the appointment.';
  if (ageInDays <= VALID_DAY_COUNT) return undefined;
  return `The last patch test, on ${formatDate(patchTestDate, 'D MMM YYYY')}, is over six months old.`;
}
