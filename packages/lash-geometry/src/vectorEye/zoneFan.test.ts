import type { Zone } from '../types';
import { buildZoneFan, findNearestSectorIndex } from './zoneFan';

const ZONES = [6, 8, 10, 12, 14, 16, 18, 18, 12, 6].map((lengthMm, index): Zone => ({
  index: index + 1,
  lengthMm,
  curl: 'C',
  thicknessMm: 0.07,
}));

describe.each(['left', 'right'] as const)('the zone fan of the %s eye', (side) => {
  const { sectors, bounds } = buildZoneFan(ZONES, side);

  it("selects each sector at its length's label", () => {
    const indices = sectors.map((sector) =>
      findNearestSectorIndex(sectors, sector.lengthLabelCenter),
    );
    expect(indices).toEqual(ZONES.map((_zone, index) => index));
  });

  it('keeps every curl label inside its bounds', () => {
    for (const { x, y } of sectors.map((sector) => sector.curlLabelCenter)) {
      expect(x).toBeGreaterThan(bounds.x);
      expect(x).toBeLessThan(bounds.x + bounds.width);
      expect(y).toBeGreaterThan(bounds.y);
    }
  });
});
