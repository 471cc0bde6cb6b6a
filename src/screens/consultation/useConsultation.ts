import { useMemo, useState } from 'react';
import { useAppDispatch, useRecord, useRecords, useStyles } from '../../hooks/useStore';
import { DEFAULT_FIELDS } from '../../services/sync/collections';
import { saveRecord, updateRecord } from '../../store';
import type { RootStackParamList } from '../../types/navigation';
import { createId } from '../../utils/createId';
import { createStyleOptions } from '../analysis/styles/styleOption';
import { type ConsultationProgress, getActiveStep } from './steps';

export type ConsultationSession = ReturnType<typeof useConsultation>;

function createProgress(id: string, clientId: string | null): ConsultationProgress {
  const currentStep = clientId ? 'capture' : 'client';
  return { ...DEFAULT_FIELDS.consultations, id, clientId, currentStep, status: 'draft' };
}

/** A consultation and the records it refers to. A new one is stored with its first change. */
export function useConsultation(params: RootStackParamList['Consultation']) {
  const dispatch = useAppDispatch();
  const [initialProgress] = useState(() =>
    createProgress(params?.consultationId ?? createId(), params?.clientId ?? null),
  );
  const [isStored, setIsStored] = useState(params?.consultationId !== undefined);
  const storedProgress = useRecord('consultations', initialProgress.id);
  const references = storedProgress ?? initialProgress;

  const client = useRecord('clients', references.clientId);
  const photo = useRecord('photos', references.photoId);
  const analysis = useRecord('analyses', references.analysisId);
  const look = useRecord('looks', references.lookId);
  const map = useRecord('maps', references.mapId);
  const appointment = useRecords('appointments').find(
    ({ consultationId, status }) => consultationId === references.id && status !== 'cancelled',
  );

  // A record deleted on this phone stays referenced until the server has cleared the reference.
  const progress: ConsultationProgress = {
    ...references,
    clientId: client?.id ?? null,
    photoId: photo?.id ?? null,
    analysisId: analysis?.id ?? null,
    lookId: look?.id ?? null,
    mapId: map?.id ?? null,
  };

  const catalogue = useStyles();
  const { styleId } = progress;
  const chosenSource = useMemo(() => {
    const fits = analysis?.recommendations ?? [];
    const styleIds = styleId ? [styleId] : [];
    return createStyleOptions(styleIds, catalogue, fits, analysis?.answers.method)[0]?.source;
  }, [analysis, catalogue, styleId]);

  function saveProgress(changes: Partial<ConsultationProgress>) {
    const fields = { status: 'draft' as const, ...changes };
    if (isStored) dispatch(updateRecord('consultations', progress.id, fields));
    else dispatch(saveRecord('consultations', { ...progress, ...fields }));
    setIsStored(true);
  }

  return {
    progress,
    step: getActiveStep(progress),
    isStored,
    isDeleted: isStored && !storedProgress,
    client,
    photo,
    analysis,
    look,
    map,
    appointment,
    /** The style chosen at the analysis or on the studio page, fitted to the eyes. */
    chosenSource,
    saveProgress,
  };
}
