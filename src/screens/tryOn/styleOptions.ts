import type {
  Analysis,
  LashDesign,
  LashMap,
  Recommendation,
  Style,
} from '../../types/api.generated';
import type { DesignSource } from '../../types/navigation';
import { createStyleSource } from '../../utils/designSource';
import { createMapSource, describeDesign } from '../../utils/lashDesign';

export interface CarouselOption {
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

function createOption(source: DesignSource, key: string, isBestMatch = false): CarouselOption {
  const caption = isBestMatch ? 'Best match' : describeDesign(source.design);
  return { key, source, caption, isBestMatch };
}

/** Lists the catalogue, best match first, with the fitted zones of each style that is in fits. */
export function listStyleOptions(
  styles: readonly Style[],
  analysis: Analysis | undefined,
  fits: readonly Recommendation[] = analysis?.recommendations ?? [],
): CarouselOption[] {
  const rankedIds = analysis?.rankedStyleIds ?? [];
  const getRank = ({ id }: Style) =>
    rankedIds.includes(id) ? rankedIds.indexOf(id) : rankedIds.length;
  return [...styles]
    .sort((first, second) => getRank(first) - getRank(second))
    .map((style) => {
      const fit = fits.find(({ styleId }) => styleId === style.id);
      const source = createStyleSource(style, fit, analysis?.answers.method);
      return createOption(source, style.id, style.id === rankedIds[0]);
    });
}

/** Lists the saved maps, those of clientId first. */
export function listMapOptions(
  maps: readonly LashMap[],
  clientId: string | null,
): CarouselOption[] {
  return [...maps]
    .sort(
      (first, second) => Number(second.clientId === clientId) - Number(first.clientId === clientId),
    )
    .map((map) => createOption(createMapSource(map), map.id));
}

/** Keeps source on offer, in place of any other version of its style. */
export function includeSource(options: CarouselOption[], source: DesignSource): CarouselOption[] {
  if (options.some((option) => checkSameSource(option.source, source))) return options;
  const styleOption = options.find((option) => !source.mapId && option.key === source.styleId);
  if (!styleOption)
    return [createOption(source, `unlisted:${getDesignSignature(source.design)}`), ...options];
  return options.map((option) =>
    option === styleOption ? createOption(source, option.key, option.isBestMatch) : option,
  );
}

/** A style that was chosen without a photo has its catalogue zones. Returns its option's instead. */
export function fitCatalogueSource(
  source: DesignSource,
  styles: readonly Style[],
  options: CarouselOption[],
): DesignSource {
  const style = styles.find((candidate) => checkSameSource(source, createStyleSource(candidate)));
  return options.find(({ key }) => key === style?.id)?.source ?? source;
}
