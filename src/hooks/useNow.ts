import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../utils/dateTime';

/** Returns the time in epoch milliseconds, renewed each minute and on return to the app. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, MINUTE_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
