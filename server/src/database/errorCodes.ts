import pg from 'pg';

const ERROR_CODES = {
  foreignKeyViolation: '23503',
  uniqueViolation: '23505',
  exclusionViolation: '23P01',
  invalidDatetime: '22007',
  datetimeOverflow: '22008',
  timeZoneOverflow: '22009',
  invalidText: '22P02',
  undefinedTable: '42P01',
};

export function isDatabaseError(error: unknown, ...names: (keyof typeof ERROR_CODES)[]): boolean {
  return (
    error instanceof pg.DatabaseError && names.some((name) => error.code === ERROR_CODES[name])
  );
}
