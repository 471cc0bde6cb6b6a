import type { Curl, LashDesign, Zone } from '../../types/api.generated';

/** The lengths in which cluster trays are sold. */
export const CLUSTER_SIZES_MM = [8, 10, 12, 14, 16];

export interface ClusterCount {
  lengthMm: number;
  curl: Curl;
  pieceCount: number;
}

/** Rounds to the nearest tray size. A length halfway between two takes the longer one. */
export function roundToClusterSize(zone: Zone): Zone {
  const getDistanceMm = (sizeMm: number) => Math.abs(sizeMm - zone.lengthMm);
  const lengthMm = CLUSTER_SIZES_MM.reduce((nearestMm, sizeMm) =>
    getDistanceMm(sizeMm) <= getDistanceMm(nearestMm) ? sizeMm : nearestMm,
  );
  return { ...zone, lengthMm };
}

/** Counts the pieces of each length and curl that both eyes need together, shortest first. */
export function countClusterPieces({ zones, rightEyeZones }: LashDesign): ClusterCount[] {
  const counts = new Map<string, ClusterCount>();
  for (const { lengthMm, curl } of [...zones, ...(rightEyeZones ?? zones)]) {
    const key = `${lengthMm}${curl}`;
    counts.set(key, { lengthMm, curl, pieceCount: (counts.get(key)?.pieceCount ?? 0) + 1 });
  }
  return [...counts.values()].sort((first, second) => first.lengthMm - second.lengthMm);
}
