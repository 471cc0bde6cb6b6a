import { isDeepStrictEqual } from 'node:util';
import type { Zone } from '../../types/api.generated';
import { getMaxLengthMm } from '../zoneStatistics';
import type { Adjustment, Wearer } from './adjustment';
import { CLUSTER_SIZE_STEP_MM, convertToClusters, MIN_CLUSTER_SIZE_MM } from './clusters';
import { CURL_ADJUSTMENTS } from './curlAdjustments';
import { LENGTH_ADJUSTMENTS, MIN_LENGTH_MM } from './lengthAdjustments';
import { getLengthLimit } from './lengthLimit';

export interface FittedMap {
  zones: Zone[];
  /** How the map differs from the catalogue's, and why. */
  fitNotes: string[];
}

/** The next finer diameter for each diameter in the catalogue. */
const FINER_THICKNESSES_MM = new Map([
  [0.15, 0.1],
  [0.12, 0.1],
  [0.07, 0.05],
  [0.05, 0.03],
]);

const THICKNESS_ADJUSTMENT: Adjustment = {
  appliesTo: ({ answers }) => answers.naturalLashStrength === 'weak',
  adjustZone: ({ thicknessMm }) => ({
    thicknessMm: FINER_THICKNESSES_MM.get(thicknessMm) ?? thicknessMm,
  }),
  note: 'A finer diameter keeps the weight off delicate lashes.',
};

const ADJUSTMENTS = [...LENGTH_ADJUSTMENTS, ...CURL_ADJUSTMENTS, THICKNESS_ADJUSTMENT];

function applyAdjustments(zones: Zone[], adjustments: Adjustment[]): Zone[] {
  return adjustments.reduce(
    (currentZones, { adjustZone }) =>
      currentZones.map((zone) => ({ ...zone, ...adjustZone(zone, currentZones) })),
    zones,
  );
}

/** Shortens every zone alike until the longest is within maxLengthMm, which keeps the outline. */
function shortenZones(zones: Zone[], maxLengthMm: number, isClusterMap: boolean): Zone[] {
  const stepMm = isClusterMap ? CLUSTER_SIZE_STEP_MM : 1;
  const minLengthMm = isClusterMap ? MIN_CLUSTER_SIZE_MM : MIN_LENGTH_MM;
  const excessMm = Math.max(0, getMaxLengthMm(zones) - maxLengthMm);
  const reductionMm = stepMm * Math.ceil(excessMm / stepMm);
  return zones.map((zone) => ({
    ...zone,
    lengthMm: Math.max(minLengthMm, zone.lengthMm - reductionMm),
  }));
}

/** Fits a seven-zone catalogue map to the wearer's eyes, natural lashes and method. */
export function fitZones(catalogueZones: Zone[], wearer: Wearer): FittedMap {
  const isClusterMap = wearer.answers.method === 'clusters';
  function buildZones(adjustments: Adjustment[]): Zone[] {
    const zones = applyAdjustments(catalogueZones, adjustments);
    return isClusterMap ? convertToClusters(zones, wearer) : zones;
  }

  const adjustments = ADJUSTMENTS.filter(({ appliesTo }) => appliesTo(wearer));
  const adjustedZones = buildZones(adjustments);
  // A later adjustment can undo an earlier one, so a note needs a difference in the final map.
  const fitNotes = adjustments
    .filter((adjustment) => {
      const otherAdjustments = adjustments.filter((other) => other !== adjustment);
      return !isDeepStrictEqual(buildZones(otherAdjustments), adjustedZones);
    })
    .map(({ note }) => note);

  const { maxLengthMm, purpose } = getLengthLimit(wearer);
  const zones = shortenZones(adjustedZones, maxLengthMm, isClusterMap);
  if (getMaxLengthMm(zones) < getMaxLengthMm(adjustedZones)) {
    fitNotes.push(`Kept to ${getMaxLengthMm(zones)} mm ${purpose}.`);
  }
  return { zones, fitNotes };
}
