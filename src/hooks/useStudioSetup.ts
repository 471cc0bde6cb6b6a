import { useAvailability, useRecords, useStudio } from './useStore';

/** Reports which of the three things that a visitor needs in order to book are in place. */
export function useStudioSetup() {
  const hasHours = Boolean(useAvailability()?.weekly.length);
  const hasService = useRecords('services').length > 0;
  const hasLink = useStudio() !== undefined;
  return { hasHours, hasService, hasLink, isComplete: hasHours && hasService && hasLink };
}
