import { ActionButton } from '../../components/ActionButton';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { LashMap } from '../../types/api.generated';
import { MapFields } from './MapFields';
import { useMapEditor, type MapEditorParams } from './useMapEditor';

interface MapEditorProps extends MapEditorParams {
  primaryLabel: string;
  /** Called with the map once it is saved to clientId. */
  onDone(map: LashMap): void;
}

/** The editor as one step of another screen, which supplies the header. */
export function MapEditor({ primaryLabel, onDone, ...params }: MapEditorProps) {
  const { draft, updateDraft, hasUnsavedChanges, saveMap } = useMapEditor(params);
  const { allowLeaving } = useUnsavedChangesGuard(hasUnsavedChanges);

  function finishEditing() {
    allowLeaving();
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
