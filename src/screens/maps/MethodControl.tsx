import { SegmentedControl } from '../../components/SegmentedControl';
import type { LashMethod } from '../../types/api.generated';
import { METHOD_LABELS } from '../../utils/lashLabels';

interface MethodControlProps {
  method: LashMethod;
  onChange(method: LashMethod): void;
}

const OPTIONS = (['extensions', 'clusters'] as const).map((value) => ({
  value,
  label: METHOD_LABELS[value],
}));

export function MethodControl({ method, onChange }: MethodControlProps) {
  return (
    <SegmentedControl
      accessibilityLabel="Method"
      options={OPTIONS}
      value={method}
      onChange={onChange}
    />
  );
}
