import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { colors } from '../../../config/theme';
import type { EyeShape } from '../../../types/api.generated';

interface EyeShapeIconProps {
  eyeShape: EyeShape;
}

/** Paths in a 64 × 44 box around the iris's centre. The outer corner is on the right. */
interface ShapeDrawing {
  opening: string;
  crease?: string;
  /** The feature that defines the shape. */
  highlight: string;
  /** One SVG transform per eye. The default is a single eye. */
  eyeTransforms?: string[];
}

const ALMOND_OPENING = 'M-24 3C-14-11 12-12 24 0C13 10-12 11-24 3Z';
const ROUND_OPENING = 'M-21 2C-14-16 14-16 21 1C14 15-14 15-21 2Z';
const LOW_OPENING = 'M-24 3C-15-8 10-9 24 1C13 10-12 11-24 3Z';
const CREASE = 'M-20-6C-10-17 11-18 23-7';

function listPairTransforms(offset: number): string[] {
  return [-1, 1].map((sign) => `translate(${sign * offset} -2) scale(${sign * 0.45} 0.45)`);
}

const DRAWINGS: Record<EyeShape, ShapeDrawing> = {
  almond: { opening: ALMOND_OPENING, crease: CREASE, highlight: ALMOND_OPENING },
  round: { opening: ROUND_OPENING, crease: 'M-19-8C-11-21 11-21 20-9', highlight: ROUND_OPENING },
  hooded: { opening: LOW_OPENING, highlight: 'M-22-5C-10-14 10-11 29 3' },
  monolid: { opening: LOW_OPENING, highlight: 'M-26 7C-17-8 10-9 24 1' },
  upturned: {
    opening: 'M-24 5C-15-10 8-12 24-7C16 9-10 12-24 5Z',
    crease: 'M-21-4C-12-16 6-18 20-13',
    highlight: 'M11-9.3Q21-8 29-12',
  },
  downturned: {
    opening: 'M-24 0C-12-12 13-12 24 7C10 11-13 10-24 0Z',
    crease: 'M-20-9C-8-18 14-17 25-2',
    highlight: 'M14-3Q22 2 28 12',
  },
  'deep-set': {
    opening: LOW_OPENING,
    highlight: 'M-26-3C-17-15 14-16 27-4M-24-13C-10-21 12-21 27-13',
  },
  'close-set': {
    opening: ALMOND_OPENING,
    crease: CREASE,
    highlight: 'M-3 7v6M-3 10h6M3 7v6',
    eyeTransforms: listPairTransforms(14),
  },
  'wide-set': {
    opening: ALMOND_OPENING,
    crease: CREASE,
    highlight: 'M-9 7v6M-9 10h18M9 7v6',
    eyeTransforms: listPairTransforms(20),
  },
};

/** A decorative line drawing of an eye shape. */
export function EyeShapeIcon({ eyeShape }: EyeShapeIconProps) {
  const clipId = useId();
  const { opening, crease, highlight, eyeTransforms = ['scale(1)'] } = DRAWINGS[eyeShape];
  return (
    <Svg width={56} height={38} viewBox="-32 -24 64 44" aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={opening} />
        </ClipPath>
      </Defs>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {eyeTransforms.map((transform) => (
          <G
            key={transform}
            transform={transform}
            stroke={colors.textSecondary}
            strokeWidth={1.8 * eyeTransforms.length}
          >
            <G clipPath={`url(#${clipId})`}>
              <Circle r={8.5} fill={colors.borderInput} />
              <Circle r={3.5} fill={colors.background} stroke="none" />
            </G>
            <Path d={opening} />
            {crease && <Path d={crease} stroke={colors.borderInput} />}
          </G>
        ))}
        <Path d={highlight} stroke={colors.accent} strokeWidth={2.2} />
      </G>
    </Svg>
  );
}
