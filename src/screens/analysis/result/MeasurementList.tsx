import { View } from 'react-native';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import type { EyeMeasurements } from '../../../types/api.generated';
import { formatEyeSize, formatTilt } from './measurementTexts';

interface MeasurementListProps {
  measurements: EyeMeasurements;
}

const UNMEASURED_TEXT = 'Not in this photo';

export function MeasurementList({ measurements }: MeasurementListProps) {
  const { canthalTiltDegrees, spacingRatio, browGapMm, eyeWidthMm } = measurements;
  return (
    <View>
      <SectionHeader title="What we measured" />
      <ListCard>
        <ListRow
          title="Opening"
          subtitle="Estimated from the iris"
          value={formatEyeSize(measurements)}
        />
        <ListRow
          title="Corner tilt"
          subtitle="A slight lift is typical"
          value={canthalTiltDegrees === null ? UNMEASURED_TEXT : formatTilt(canthalTiltDegrees)}
        />
        <ListRow
          title="Spacing"
          subtitle="Between the inner corners"
          value={
            spacingRatio === null ? UNMEASURED_TEXT : `${Math.round(spacingRatio * eyeWidthMm)} mm`
          }
        />
        <ListRow
          title="Brow gap"
          subtitle="From lash line to brow"
          value={browGapMm === null ? UNMEASURED_TEXT : `${Math.round(browGapMm)} mm`}
        />
      </ListCard>
    </View>
  );
}
