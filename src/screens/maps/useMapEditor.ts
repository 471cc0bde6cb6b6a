import { useReducer, useState } from 'react';
import { useAppDispatch, useAppSelector, useRecord } from '../../hooks/useStore';
import { saveRecord } from '../../store';
import type { Analysis, LashMap } from '../../types/api.generated';
import type { RootStackParamList } from '../../types/navigation';
import { createMapSource } from '../../utils/lashDesign';
import { selectWearerAnalysis } from '../analysis/latestAnalysis';
import { createMapDraft, reduceMapDraft, type MapDraft } from './mapDraft';

export type MapEditorParams = NonNullable<RootStackParamList['MapEditor']>;

export interface MapDetails {
  name: string;
  clientId: string | null;
}

function serializeContent({ eyeShape, design }: MapDraft): string {
  return JSON.stringify([eyeShape, design]);
}

/** analysis supplies the eye shape and the method that params leave open. */
function createNewDraft(
  { eyeShape, source }: MapEditorParams,
  analysis: Analysis | undefined,
): MapDraft {
  const draft = createMapDraft(eyeShape ?? analysis?.eyeShape ?? 'almond', source);
  const method = analysis?.answers.method;
  return source || !method ? draft : reduceMapDraft(draft, { type: 'setMethod', method });
}

/** Holds the draft of the map params.mapId, or of a new map. params are read once, on mount. */
export function useMapEditor(params: MapEditorParams, restoredDraft?: MapDraft) {
  const dispatch = useAppDispatch();
  // Each becomes undefined when its record is deleted on another device; a save then makes a new map.
  const savedMap = useRecord('maps', params.mapId);
  const analysis = useRecord('analyses', params.analysisId);
  const client = useRecord('clients', params.clientId ?? (savedMap ?? analysis)?.clientId);
  const wearerAnalysis = useAppSelector((state) => selectWearerAnalysis(state, client?.id ?? null));

  const [initialDraft] = useState(() =>
    savedMap
      ? createMapDraft(savedMap.eyeShape, createMapSource(savedMap))
      : createNewDraft(params, analysis ?? wearerAnalysis),
  );
  const [draft, updateDraft] = useReducer(reduceMapDraft, restoredDraft ?? initialDraft);
  const details: MapDetails = { name: savedMap?.name ?? draft.name, clientId: client?.id ?? null };

  function storeDraft(id: string | undefined, mapDetails: MapDetails): LashMap {
    const { eyeShape, design } = draft;
    return dispatch(saveRecord('maps', { id, ...mapDetails, eyeShape, ...design }));
  }

  return {
    draft,
    updateDraft,
    details,
    savedMap,
    hasUnsavedChanges: serializeContent(draft) !== serializeContent(initialDraft),
    saveMap: (mapDetails = details) => storeDraft(savedMap?.id, mapDetails),
    saveCopy: (mapDetails: MapDetails) => storeDraft(undefined, mapDetails),
  };
}
