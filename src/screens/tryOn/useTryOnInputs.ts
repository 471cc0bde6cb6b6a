import { useMemo } from 'react';
import { useRecord, useRecords, useStyles } from '../../hooks/useStore';
import type { Analysis, Look, Photo } from '../../types/api.generated';
import type { DesignSource, RootStackParamList } from '../../types/navigation';
import { useStyleFits } from '../analysis/styles/useStyleFits';
import {
  fitCatalogueSource,
  listMapOptions,
  listStyleOptions,
  type CarouselOption,
} from './styleOptions';

export type TryOnParams = NonNullable<RootStackParamList['TryOn']>;

export interface TryOnInputs {
  look: Look | undefined;
  photo: Photo | undefined;
  /** Only an analysis that found eyes. */
  analysis: Analysis | undefined;
  clientId: string | null;
  styleOptions: CarouselOption[];
  mapOptions: CarouselOption[];
  /** undefined until the catalogue has been downloaded, unless the params carry a design. */
  initialSource: DesignSource | undefined;
  /** True when the params name a record that the store lacks. */
  isRecordMissing: boolean;
}

export interface PhotoTryOnInputs extends TryOnInputs {
  photo: Photo;
  initialSource: DesignSource;
}

/** A look's own copy of its design comes first; a look without one uses its map or style. */
function getLookSource(look: Look, options: CarouselOption[]): DesignSource | undefined {
  // A look of a style may also have a map, which was made from it afterwards.
  const origin = options.find(({ key }) => key === (look.styleId ?? look.mapId))?.source;
  if (!look.drawing) return origin;
  return {
    name: origin?.name ?? (look.name || 'Saved look'),
    design: look.drawing.design,
    styleId: look.styleId ?? undefined,
    mapId: origin?.mapId,
  };
}

/** Resolves the editor's params to records, and lists the sets on offer. */
export function useTryOnInputs(params: TryOnParams): TryOnInputs {
  const look = useRecord('looks', params.lookId);
  const requestedAnalysis = useRecord('analyses', params.analysisId);
  const photo = useRecord('photos', look?.photoId ?? params.photoId ?? requestedAnalysis?.photoId);
  const analyses = useRecords('analyses');
  const maps = useRecords('maps');
  const styles = useStyles();

  const analysis = [requestedAnalysis, ...analyses].find(
    (candidate) => candidate && candidate.photoId === photo?.id && candidate.eyes.length > 0,
  );
  const clientId = look
    ? look.clientId
    : (params.clientId ?? analysis?.clientId ?? photo?.clientId ?? null);
  const { fits } = useStyleFits(analysis);
  const styleOptions = useMemo(
    () => listStyleOptions(styles, analysis, fits),
    [styles, analysis, fits],
  );
  const mapOptions = useMemo(() => listMapOptions(maps, clientId), [maps, clientId]);
  const lookSource = look && getLookSource(look, [...mapOptions, ...styleOptions]);
  const requestedSource = params.source && fitCatalogueSource(params.source, styles, styleOptions);

  return {
    look,
    photo,
    analysis,
    clientId,
    styleOptions,
    mapOptions,
    initialSource: lookSource ?? requestedSource ?? styleOptions[0]?.source,
    isRecordMissing: !photo && Boolean(params.lookId ?? params.photoId ?? params.analysisId),
  };
}
