import { useMemo } from 'react';
import { useRecords } from '../../hooks/useStore';
import type { Consultation } from '../../types/api.generated';

/** Returns the drafts and the consultations from the studio page, last changed first. */
export function useOpenConsultations(): Consultation[] {
  const consultations = useRecords('consultations');
  return useMemo(
    () =>
      consultations
        .filter(({ status }) => status !== 'complete')
        .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
    [consultations],
  );
}
