import type { Look } from '../../types/api.generated';
import type { DesignSource } from '../../types/navigation';
import type { MapDraft } from '../maps/mapDraft';
import { MapEditor } from '../maps/MapEditor';
import { TryOnEditor } from '../tryOn/TryOnEditor';
import type { TryOnState } from '../tryOn/useTryOnSession';
import { getDesignKey } from './designKey';
import type { ConsultationSession } from './useConsultation';
import { useStepDraft } from './useStepDraft';

interface StepProps {
  session: ConsultationSession;
}

interface EditorProps extends StepProps {
  baseKey: string;
}

function getMapSource({ look, chosenSource }: ConsultationSession): DesignSource | undefined {
  return look?.drawing ? { name: look.name, design: look.drawing.design } : chosenSource;
}

function PersistedTryOnEditor({ session, baseKey }: EditorProps) {
  const { progress, client, photo, analysis, look, chosenSource, saveProgress } = session;
  const { restoredDraft, saveDraft } = useStepDraft<TryOnState>(progress.id, 'try-on', baseKey);

  /** session is still the one from before savedLook was saved. */
  function finishTryOn(savedLook: Look) {
    const isSameDesign =
      getDesignKey(savedLook.drawing?.design) === getDesignKey(getMapSource(session)?.design);
    const mapId = isSameDesign ? progress.mapId : null;
    saveProgress({ lookId: savedLook.id, mapId, currentStep: 'map' });
  }

  return (
    <TryOnEditor
      lookId={look?.id}
      photoId={photo?.id}
      analysisId={analysis?.id}
      clientId={client?.id}
      source={chosenSource}
      restoredDraft={restoredDraft}
      primaryLabel="Next: map"
      onDraftChange={saveDraft}
      onDone={finishTryOn}
    />
  );
}

function PersistedMapEditor({ session, baseKey }: EditorProps) {
  const { progress, client, analysis, map, saveProgress } = session;
  const { restoredDraft, saveDraft } = useStepDraft<MapDraft>(progress.id, 'map', baseKey);
  return (
    <MapEditor
      mapId={map?.id}
      clientId={client?.id}
      analysisId={analysis?.id}
      source={getMapSource(session)}
      restoredDraft={restoredDraft}
      primaryLabel="Next: book"
      onDraftChange={saveDraft}
      onDone={({ id }) => saveProgress({ mapId: id, currentStep: 'book' })}
    />
  );
}

/** Starts again for another photo or style. */
export function TryOnStep({ session }: StepProps) {
  const { photoId, styleId } = session.progress;
  const baseKey = [photoId, styleId, getDesignKey(session.chosenSource?.design)].join();
  return <PersistedTryOnEditor key={baseKey} baseKey={baseKey} session={session} />;
}

/** Starts again for another design. */
export function MapStep({ session }: StepProps) {
  const baseKey = session.map?.id ?? getDesignKey(getMapSource(session)?.design);
  return <PersistedMapEditor key={baseKey} baseKey={baseKey} session={session} />;
}
