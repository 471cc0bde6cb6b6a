import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../utils/dateTime';

/** Returns the time in epoch milliseconds, and renders again every minute. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return currentTime;
}
