/** Returns "Morning, Maya" for a time (HH:mm) and a display name. */
export function formatGreeting(time: string, displayName: string): string {
  const [firstName] = displayName.trim().split(/\s+/);
  if (time >= '18:00' || time < '04:00') return `Evening, ${firstName}`;
  return `${time < '12:00' ? 'Morning' : 'Afternoon'}, ${firstName}`;
}
