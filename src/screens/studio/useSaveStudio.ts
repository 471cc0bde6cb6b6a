import { useAppDispatch, useStudio } from '../../hooks/useStore';
import { putStudio } from '../../services/api/studio';
import { createUpdatedAt } from '../../services/sync/collections';
import { writeOnline } from '../../store';
import type { Studio, StudioInput } from '../../types/api.generated';

/** Returns a function that saves some fields and keeps the rest. It needs a connection. */
export function useSaveStudio() {
  const dispatch = useAppDispatch();
  const studio = useStudio();
  return (changes: Omit<StudioInput, 'updatedAt'>): Promise<Studio> =>
    dispatch(
      writeOnline('studio', (api) =>
        putStudio(api, { ...studio, ...changes, updatedAt: createUpdatedAt(studio?.updatedAt) }),
      ),
    );
}
