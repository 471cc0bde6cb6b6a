import type { Curl, Zone } from '../../types/api.generated';
import { getMaxLengthMm, getMean, getPeakZone } from '../zoneStatistics';
import type { Wearer } from './adjustment';
import { needsGentleCurl } from './curlAdjustments';

/** Cluster trays come in even sizes from 8 mm, in C or D curl. */
export const CLUSTER_SIZE_STEP_MM = 2;
export const MIN_CLUSTER_SIZE_MM = 8;
const CLUSTER_THICKNESS_MM = 0.07;

/** The zones of a seven-zone map that each of the five clusters covers. */
const CLUSTER_ZONE_INDEXES = [[1, 2], [3], [4], [5], [6, 7]];

function roundToClusterSize(lengthMm: number): number {
  return CLUSTER_SIZE_STEP_MM * Math.round(lengthMm / CLUSTER_SIZE_STEP_MM);
}

/** A tray holds one curl, so every cluster takes the tray curl nearest to that of the peak. */
function chooseTrayCurl(zones: Zone[], wearer: Wearer): Curl {
  const isStrong = ['CC', 'D', 'L'].includes(getPeakZone(zones).curl);
  return isStrong && !needsGentleCurl(wearer) ? 'D' : 'C';
}

/** Converts a seven-zone map to five clusters with the same outline. */
export function convertToClusters(zones: Zone[], wearer: Wearer): Zone[] {
  const zoneGroups = CLUSTER_ZONE_INDEXES.map((indexes) =>
    zones.filter((zone) => indexes.includes(zone.index)),
  );
  const getGroupLengthMm = (group: Zone[]) => getMean(group.map((zone) => zone.lengthMm));
  const peakLengthMm = Math.max(...zoneGroups.map(getGroupLengthMm));
  const peakSizeMm = roundToClusterSize(getMaxLengthMm(zones));

  // Sizes step down from the peak, since rounding each length by itself flattens the outline.
  const sizesMm = zoneGroups.map(
    (group) => peakSizeMm - roundToClusterSize(peakLengthMm - getGroupLengthMm(group)),
  );

  const curl = chooseTrayCurl(zones, wearer);
  return sizesMm.map((_sizeMm, groupIndex) => {
    // Neighbouring clusters differ by one size at most.
    const minSizesMm = sizesMm.map(
      (sizeMm, otherIndex) => sizeMm - CLUSTER_SIZE_STEP_MM * Math.abs(otherIndex - groupIndex),
    );
    return {
      index: groupIndex + 1,
      lengthMm: Math.max(MIN_CLUSTER_SIZE_MM, ...minSizesMm),
      curl,
      thicknessMm: CLUSTER_THICKNESS_MM,
    };
  });
}
