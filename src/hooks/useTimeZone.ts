import { useDeviceServices } from './useServices';
import { useAvailability } from './useStore';

/** Returns the studio's time zone, or the phone's until the availability is first saved. */
export function useTimeZone(): string {
  const deviceServices = useDeviceServices();
  return useAvailability()?.timezone ?? deviceServices.getTimeZone();
}
