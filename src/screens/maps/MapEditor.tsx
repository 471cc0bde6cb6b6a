import { useEffect, useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ScreenFooter } from '../../components/ScreenFooter';
import type { LashMap } from '../../types/api.generated';
import type { MapDraft } from './mapDraft';
import { MapFields } from './MapFields';
import { useMapEditor, type MapEditorParams } from './useMapEditor';

interface MapEditorProps extends MapEditorParams {
  /** The last value of onDraftChange, to continue from. */
  restoredDraft?: MapDraft;
  primaryLabel: string;
  /** Called with each change, and with undefined once it is saved. */
  onDraftChange(draft: MapDraft | undefined): void;
  /** Called with the map once it is saved to clientId. */
  onDone(map: LashMap): void;
}

/** The editor as one step of another screen, which supplies the header. */
export function MapEditor({
  restoredDraft,
  primaryLabel,
  onDraftChange,
  onDone,
  ...params
}: MapEditorProps) {
  const { draft, updateDraft, saveMap } = useMapEditor(params, restoredDraft);
  const [initialDraft] = useState(draft);

  useEffect(() => {
    if (draft !== initialDraft) onDraftChange(draft);
  }, [draft, initialDraft, onDraftChange]);

  function finishEditing() {
    onDraftChange(undefined);
    onDone(saveMap());
  }

  return (
    <>
      <MapFields draft={draft} updateDraft={updateDraft} />
      <ScreenFooter>
        <ActionButton label={primaryLabel} onPress={finishEditing} />
      </ScreenFooter>
    </>
  );
}
