import { SegmentedControl } from '../../components/SegmentedControl';
import type { EyeSide } from '../../types/api.generated';

interface EyeSideControlProps {
  side: EyeSide;
  onChange(side: EyeSide): void;
}

export const EYE_SIDE_LABELS: Record<EyeSide, string> = { left: 'Left eye', right: 'Right eye' };

const OPTIONS = (['left', 'right'] as const).map((value) => ({
  value,
  label: EYE_SIDE_LABELS[value],
}));

export function EyeSideControl({ side, onChange }: EyeSideControlProps) {
  return (
    <SegmentedControl accessibilityLabel="Eye" options={OPTIONS} value={side} onChange={onChange} />
  );
}
