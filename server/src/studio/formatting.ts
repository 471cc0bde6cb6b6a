import { formatInTimeZone } from '../booking/timeZone';

interface ZonedInterval {
  start: string;
  end: string;
  timezone: string;
}

/** 'America/New_York' becomes 'New York time'. */
export function formatTimeZoneName(timezone: string): string {
  const hasCityName = timezone.includes('/') && !timezone.startsWith('Etc/');
  return hasCityName ? `${timezone.replace(/.*\//, '').replaceAll('_', ' ')} time` : timezone;
}

/** 90 becomes '1 h 30 min'. */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

/** The texts of an appointment's date tile, in the studio's time zone. */
export function formatEventTime({ start, end, timezone }: ZonedInterval) {
  const formatStart = (pattern: string) => formatInTimeZone(start, timezone, pattern);
  const endTime = formatInTimeZone(end, timezone, 'HH:mm');
  return {
    month: formatStart('MMM'),
    day: formatStart('D'),
    date: formatStart('ddd D MMMM YYYY'),
    time: `${formatStart('HH:mm')}–${endTime}, ${formatTimeZoneName(timezone)}`,
    summary: formatStart('ddd D MMM [at] HH:mm'),
  };
}

export function formatService(serviceName: string, priceText: string): string {
  return [serviceName, priceText].filter(Boolean).join(' · ');
}

/** Converts values by label to rows, and omits those without a value. */
export function listDetails(valuesByLabel: Record<string, string | null | false>) {
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? [{ label, value }] : [],
  );
}
