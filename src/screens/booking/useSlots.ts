import { useEffect, useState } from 'react';
import { useApi } from '../../hooks/useServices';
import { useAvailability, useIsOnline, useRecords } from '../../hooks/useStore';
import { listSlots, type SlotQuery } from '../../services/api/booking';
import { getErrorMessage } from '../../services/api/errors';
import type { Slot } from '../../types/api.generated';
import { addDays, getMonday } from '../../utils/dateTime';

/** A service to book, or an appointment to move. */
export type SlotSubject = Pick<SlotQuery, 'serviceId' | 'appointmentId'>;

/** Four weeks at once make the next weeks instant and reveal the next free day. */
const LOADED_DAY_COUNT = 28;

/** Loads the free slots from the week of date onwards. slots is undefined while that week loads. */
export function useSlots({ serviceId, appointmentId }: SlotSubject, date: string) {
  const api = useApi();
  const isOnline = useIsOnline();
  const availability = useAvailability();
  const appointments = useRecords('appointments');
  const [result, setResult] = useState<{ query: SlotQuery; slots: Slot[] }>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [retryCount, setRetryCount] = useState(0);
  const from = getMonday(date);

  // A change of the availability or the appointments makes the loaded slots stale.
  useEffect(() => {
    let isCurrent = true;
    const query = { serviceId, appointmentId, from, to: addDays(from, LOADED_DAY_COUNT - 1) };
    setErrorMessage(undefined);
    listSlots(api, query).then(
      (slots) => isCurrent && setResult({ query, slots }),
      (error) => isCurrent && setErrorMessage(getErrorMessage(error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, serviceId, appointmentId, from, availability, appointments, isOnline, retryCount]);

  const isLoaded =
    result !== undefined &&
    result.query.serviceId === serviceId &&
    result.query.from <= from &&
    from <= result.query.to;
  return {
    slots: isLoaded ? result.slots : undefined,
    errorMessage,
    retry: () => setRetryCount(retryCount + 1),
  };
}
