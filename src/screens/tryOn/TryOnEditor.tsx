import { useEffect, useState } from 'react';
import { showToast } from '../../components/ToastBanner';
import type { Look } from '../../types/api.generated';
import type { DesignSource } from '../../types/navigation';
import { SAVE_FAILURE_MESSAGE } from './lookDetails';
import { PhotoWorkspace } from './PhotoWorkspace';
import { TryOnUnavailable } from './TryOnUnavailable';
import { useTryOnInputs, type PhotoTryOnInputs, type TryOnParams } from './useTryOnInputs';
import { useTryOnSession, type TryOnState } from './useTryOnSession';

interface StepProps {
  /** The last value of onDraftChange, to continue from. */
  restoredDraft?: TryOnState;
  primaryLabel?: string;
  /** Called with each change, and with undefined once it is saved or undone. */
  onDraftChange(draft: TryOnState | undefined): void;
  /** Called once the look has been saved to the client. */
  onDone(look: Look, source: DesignSource): void;
}

function TryOnStep({
  inputs,
  restoredDraft,
  primaryLabel = 'Save look',
  onDraftChange,
  onDone,
}: StepProps & { inputs: PhotoTryOnInputs }) {
  const session = useTryOnSession(inputs, restoredDraft);
  const [isSaving, setIsSaving] = useState(false);

  const { unsavedState } = session;
  useEffect(() => onDraftChange(unsavedState), [unsavedState, onDraftChange]);

  async function finishStep() {
    const { savedLook, isSaved, state } = session;
    if (savedLook && isSaved) return onDone(savedLook, state.source);
    setIsSaving(true);
    try {
      onDone(
        await session.saveLook({ ...session.defaultDetails, id: savedLook?.id }),
        state.source,
      );
    } catch {
      showToast(SAVE_FAILURE_MESSAGE, 'danger');
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <PhotoWorkspace
      session={session}
      primaryAction={{ label: primaryLabel, isLoading: isSaving, onPress: finishStep }}
    />
  );
}

/** The try-on as a step of another screen: no header, no navigation and no questions on saving. */
export function TryOnEditor(props: StepProps & TryOnParams) {
  const inputs = useTryOnInputs(props);
  const { photo, initialSource } = inputs;
  if (!photo || !initialSource) return <TryOnUnavailable isRecordMissing={!photo} />;
  return <TryOnStep key={photo.id} inputs={{ ...inputs, photo, initialSource }} {...props} />;
}
