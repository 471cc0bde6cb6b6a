import { useCallback, useState } from 'react';
import { useAppStore } from '../../hooks/useStore';
import { removeStepDraft, setStepDraft } from '../../store/slices/stepDraftsSlice';
import type { Step } from './steps';

/** Persists an editor's unsaved state. restoredDraft is read once, so baseKey must be a React key. */
export function useStepDraft<Draft>(consultationId: string, step: Step, baseKey: string) {
  const store = useAppStore();
  const id = `${consultationId}/${step}`;
  const [restoredDraft] = useState(() => {
    const draft = store.getState().stepDrafts.entities[id];
    return draft?.baseKey === baseKey ? (draft.value as Draft) : undefined;
  });

  /** undefined removes the draft. */
  const saveDraft = useCallback(
    (value: Draft | undefined) => {
      store.dispatch(
        value ? setStepDraft({ id, consultationId, baseKey, value }) : removeStepDraft(id),
      );
    },
    [store, id, consultationId, baseKey],
  );

  return { restoredDraft, saveDraft };
}
