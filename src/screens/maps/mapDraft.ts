import type { EyeShape, EyeSide, LashDesign, LashMethod, Zone } from '../../types/api.generated';
import { pickMapDesign } from '../../utils/lashDesign';
import { roundToClusterSize } from './clusters';
import { resampleZones, ZONE_COUNTS } from './zones';

export interface Template {
  id: string;
  name: string;
  design: LashDesign;
}

export interface MapDraft {
  name: string;
  eyeShape: EyeShape;
  design: LashDesign;
  /**
   * The design as of its last zone edit. A new zone count or method is derived from it, so that
   * going from 7 zones to 3 and back loses nothing.
   */
  baseDesign: LashDesign;
  /** True while the zones hold work that no template can restore. */
  hasCustomZones: boolean;
  /** The template that the zones were last copied from. */
  template?: Template;
}

export type ZoneChanges = Partial<Omit<Zone, 'index'>>;

export type MapDraftAction =
  | { type: 'applyTemplate'; template: Template }
  | { type: 'setEyeShape'; eyeShape: EyeShape }
  | { type: 'setMethod'; method: LashMethod }
  | { type: 'setZoneCount'; zoneCount: number }
  | { type: 'setFinish'; changes: Partial<Pick<LashDesign, 'texture' | 'overlayAsset'>> }
  | { type: 'setSeparateEyes'; hasSeparateEyes: boolean }
  /** Without position, changes apply to every zone of that eye. */
  | { type: 'editZone'; side: EyeSide; position?: number; changes: ZoneChanges };

const DEFAULT_MAP_NAME = 'New map';

const DEFAULT_DESIGN: LashDesign = {
  zones: [7, 8, 9, 10, 11, 11, 10].map((lengthMm, position) => ({
    index: position + 1,
    lengthMm,
    curl: 'C',
    thicknessMm: 0.07,
  })),
  rightEyeZones: null,
  texture: 'volume',
  method: 'extensions',
};

export function createMapDraft(
  eyeShape: EyeShape,
  source?: { name: string; design: LashDesign },
): MapDraft {
  const design = pickMapDesign(source?.design ?? DEFAULT_DESIGN);
  const name = source?.name ?? DEFAULT_MAP_NAME;
  return { name, eyeShape, design, baseDesign: design, hasCustomZones: source !== undefined };
}

function reshapeDraft(draft: MapDraft, method: LashMethod, zoneCount: number): MapDraft {
  function reshapeZones(zones: Zone[]): Zone[] {
    const resampledZones = resampleZones(zones, zoneCount);
    return method === 'clusters' ? resampledZones.map(roundToClusterSize) : resampledZones;
  }
  const { zones, rightEyeZones } = draft.baseDesign;
  const design = {
    ...draft.design,
    method,
    zones: reshapeZones(zones),
    rightEyeZones: rightEyeZones && reshapeZones(rightEyeZones),
  };
  return { ...draft, design };
}

function replaceDesign(draft: MapDraft, changes: Partial<LashDesign>): MapDraft {
  const design = { ...draft.design, ...changes };
  return { ...draft, design, baseDesign: design };
}

export function reduceMapDraft(draft: MapDraft, action: MapDraftAction): MapDraft {
  const { design, baseDesign } = draft;
  switch (action.type) {
    case 'applyTemplate': {
      const { template } = action;
      const hasOwnName = draft.name !== (draft.template?.name ?? DEFAULT_MAP_NAME);
      return {
        ...replaceDesign(draft, template.design),
        name: hasOwnName ? draft.name : template.name,
        hasCustomZones: false,
        template,
      };
    }
    case 'setEyeShape':
      return { ...draft, eyeShape: action.eyeShape };
    case 'setMethod': {
      const { method } = action;
      if (method === design.method) return draft;
      const isBaseMethod = method === baseDesign.method;
      const zoneCount = isBaseMethod ? baseDesign.zones.length : ZONE_COUNTS[method].initial;
      return reshapeDraft(draft, method, zoneCount);
    }
    case 'setZoneCount':
      return reshapeDraft(draft, design.method, action.zoneCount);
    case 'setFinish':
      return { ...draft, design: { ...design, ...action.changes } };
    case 'setSeparateEyes':
      return replaceDesign(draft, { rightEyeZones: action.hasSeparateEyes ? design.zones : null });
    case 'editZone': {
      const rightEyeZones = action.side === 'right' ? design.rightEyeZones : null;
      const zones = (rightEyeZones ?? design.zones).map((zone, position) =>
        position === (action.position ?? position) ? { ...zone, ...action.changes } : zone,
      );
      const changes = rightEyeZones ? { rightEyeZones: zones } : { zones };
      return { ...replaceDesign(draft, changes), hasCustomZones: true };
    }
  }
}
