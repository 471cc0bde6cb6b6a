import { AppText } from '../../components/AppText';
import type { ColorName } from '../../config/theme';
import { CLUSTER_SIZES_MM } from './clusters';
import { OptionTiles } from './OptionTiles';

interface ClusterSizePickerProps {
  lengthMm: number;
  onChange(lengthMm: number): void;
}

function renderSize(sizeMm: number, color: ColorName) {
  return (
    <>
      <AppText variant="navigationTitle" font="bold" color={color}>
        {sizeMm}
      </AppText>
      <AppText variant="micro" color={color}>
        mm
      </AppText>
    </>
  );
}

export function ClusterSizePicker({ lengthMm, onChange }: ClusterSizePickerProps) {
  return (
    <OptionTiles
      label="Length"
      values={CLUSTER_SIZES_MM}
      selectedValue={lengthMm}
      onSelect={onChange}
      getAccessibilityLabel={(sizeMm) => `${sizeMm} mm`}
      renderContent={renderSize}
    />
  );
}
