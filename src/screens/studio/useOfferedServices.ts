import { useRecords } from '../../hooks/useStore';
import type { Service } from '../../types/api.generated';

/** Returns the services oldest first, as the studio page lists them. */
export function useOfferedServices(): Service[] {
  return [...useRecords('services')].reverse();
}
