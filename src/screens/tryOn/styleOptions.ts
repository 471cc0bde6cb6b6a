import type { Analysis, LashDesign, LashMap, Style } from '../../types/api.generated';
import type { DesignSource } from '../../types/navigation';
import { createStyleSource } from '../../utils/designSource';
import { createMapSource, describeDesign } from '../../utils/lashDesign';

export interface StyleOption {
  key: string;
  source: DesignSource;
  caption: string;
  isBestMatch: boolean;
}

/** Equal for designs that draw the same lashes, whatever the order of their keys. */
function getDesignSignature(design: LashDesign): string {
  const zoneLists = [design.zones, design.rightEyeZones ?? design.zones].map((zones) =>
    zones.map(({ lengthMm, curl, thicknessMm }) => [lengthMm, curl, thicknessMm]),
  );
  return [design.method, design.texture, design.overlayAsset ?? 'standard', zoneLists].join();
}

export function checkSameSource(first: DesignSource, second: DesignSource): boolean {
  return (
    (first.mapId ?? first.styleId) === (second.mapId ?? second.styleId) &&
    getDesignSignature(first.design) === getDesignSignature(second.design)
  );
}

function createOption(source: DesignSource, key: string, isBestMatch = false): StyleOption {
  const caption = isBestMatch ? 'Best match' : describeDesign(source.design);
  return { key, source, caption, isBestMatch };
}

function createPersonalSource(style: Style, analysis: Analysis | undefined): DesignSource {
  const recommendation = analysis?.recommendations.find(({ styleId }) => styleId === style.id);
  return recommendation
    ? createStyleSource(style, recommendation.zones, analysis?.answers.method)
    : createStyleSource(style);
}

/** Lists the catalogue, best match first, with the analysis' personal zones where it has them. */
export function listStyleOptions(
  styles: readonly Style[],
  analysis: Analysis | undefined,
): StyleOption[] {
  const rankedIds = analysis?.rankedStyleIds ?? [];
  const getRank = ({ id }: Style) =>
    rankedIds.includes(id) ? rankedIds.indexOf(id) : rankedIds.length;
  return [...styles]
    .sort((first, second) => getRank(first) - getRank(second))
    .map((style) =>
      createOption(createPersonalSource(style, analysis), style.id, style.id === rankedIds[0]),
    );
}

/** Lists the saved maps, those of clientId first. */
export function listMapOptions(maps: readonly LashMap[], clientId: string | null): StyleOption[] {
  return [...maps]
    .sort(
      (first, second) => Number(second.clientId === clientId) - Number(first.clientId === clientId),
    )
    .map((map) => createOption(createMapSource(map), map.id));
}

/** Keeps the set that the editor opened with on offer, in place of its style's stock version. */
export function includeSource(options: StyleOption[], source: DesignSource): StyleOption[] {
  if (options.some((option) => checkSameSource(option.source, source))) return options;
  const styleOption = options.find((option) => !source.mapId && option.key === source.styleId);
  if (!styleOption) return [createOption(source, 'initial'), ...options];
  return options.map((option) =>
    option === styleOption ? createOption(source, option.key, option.isBestMatch) : option,
  );
}
