import type { Analysis } from '../../types/api.generated';
import type { DesignSource, RootStackParamList } from '../../types/navigation';

export function createTryOnParams(
  { id, photoId, clientId }: Analysis,
  source: DesignSource,
): RootStackParamList['TryOn'] {
  return { analysisId: id, photoId, clientId: clientId ?? undefined, source };
}

export function createMapEditorParams(
  { id, eyeShape, clientId }: Analysis,
  source: DesignSource,
): RootStackParamList['MapEditor'] {
  return {
    analysisId: id,
    eyeShape: eyeShape ?? undefined,
    clientId: clientId ?? undefined,
    source,
  };
}
