import { buildLashes, type LashOptions, type Rect } from '@lashline/lash-geometry';
import { useMemo } from 'react';
import { ShapeGroups } from './ShapeGroups';
import { SvgLayer } from './SvgLayer';

interface LashOverlayProps extends LashOptions {
  /** The part of the photo that the parent shows, in photo pixels. */
  crop: Rect;
}

/** Fills its parent with the lashes of a photo. Keep eyes, design and transform referentially stable. */
export function LashOverlay(props: LashOverlayProps) {
  const { crop, eyes, design, side, seed, transform, detail } = props;
  const groups = useMemo(
    () => buildLashes({ eyes, design, side, seed, transform, detail }),
    [eyes, design, side, seed, transform, detail],
  );
  return (
    <SvgLayer viewBox={crop}>
      <ShapeGroups groups={groups} />
    </SvgLayer>
  );
}
