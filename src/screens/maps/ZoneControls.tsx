import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { InlineMessage } from '../../components/InlineMessage';
import { NumberStepper } from '../../components/NumberStepper';
import { spacing } from '../../config/theme';
import type { EyeSide, LashMethod, Zone } from '../../types/api.generated';
import { formatThickness } from '../../utils/lashDesign';
import { ClusterSizePicker } from './ClusterSizePicker';
import { CurlPicker } from './CurlPicker';
import type { ZoneChanges } from './mapDraft';
import {
  findSteepSteps,
  getZoneAt,
  LENGTH_RANGE_MM,
  MAX_STEP_MM,
  THICKNESS_RANGE_MM,
  ZONE_NOUNS,
} from './zones';

interface ZoneControlsProps {
  zones: Zone[];
  method: LashMethod;
  side: EyeSide;
  /** Counted from 0 at the inner corner. */
  position: number;
  onSelectPosition(position: number): void;
  onEditZone(changes: ZoneChanges): void;
  onEditAllZones(changes: ZoneChanges): void;
}

export function ZoneControls({
  zones,
  method,
  side,
  position,
  onSelectPosition,
  onEditZone,
  onEditAllZones,
}: ZoneControlsProps) {
  const { lengthMm, curl, thicknessMm } = getZoneAt(zones, position);
  const noun = ZONE_NOUNS[method];
  const isExtensions = method === 'extensions';
  const isUniform = zones.every(
    (zone) => zone.curl === curl && (!isExtensions || zone.thicknessMm === thicknessMm),
  );
  const steepSteps = findSteepSteps(zones).map((index) => `${index}–${index + 1}`);
  const setLength = (value: number) => onEditZone({ lengthMm: value });

  // The right eye is drawn with its outer corner on the left.
  const leftwardOffset = side === 'left' ? -1 : 1;
  function renderArrow(icon: 'chevron-left' | 'chevron-right', offset: number) {
    return (
      <IconButton
        icon={icon}
        variant="plain"
        accessibilityLabel={`${offset > 0 ? 'Next' : 'Previous'} ${noun.toLowerCase()}`}
        isDisabled={!zones[position + offset]}
        hasHaptic
        onPress={() => onSelectPosition(position + offset)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="heading" role="heading" aria-live="polite" style={styles.title}>
          {noun} {position + 1}{' '}
          <AppText variant="small" color="textSecondary">
            of {zones.length}
          </AppText>
        </AppText>
        {renderArrow('chevron-left', leftwardOffset)}
        {renderArrow('chevron-right', -leftwardOffset)}
      </View>
      {/* The key discards half-typed text and errors when another zone is selected. */}
      <View key={`${side}-${position}`} style={styles.fields}>
        {isExtensions ? (
          <NumberStepper
            label="Length"
            unit="mm"
            {...LENGTH_RANGE_MM}
            decimalPlaces={1}
            value={lengthMm}
            onChange={setLength}
          />
        ) : (
          <ClusterSizePicker lengthMm={lengthMm} onChange={setLength} />
        )}
        {steepSteps.length > 0 && (
          <InlineMessage
            tone="warning"
            message={`More than ${MAX_STEP_MM} mm between ${noun.toLowerCase()}s ${steepSteps.join(', ')} can show as a step.`}
          />
        )}
        {isExtensions && (
          <NumberStepper
            label="Thickness"
            unit="mm"
            {...THICKNESS_RANGE_MM}
            step={0.01}
            decimalPlaces={2}
            formatValue={formatThickness}
            value={thicknessMm}
            onChange={(value) => onEditZone({ thicknessMm: value })}
          />
        )}
        <CurlPicker curl={curl} onChange={(value) => onEditZone({ curl: value })} />
      </View>
      {!isUniform && (
        <ActionButton
          label={
            isExtensions
              ? `Use ${curl} ${formatThickness(thicknessMm)} in every zone`
              : `Use ${curl} for every cluster`
          }
          variant="link"
          isCompact
          onPress={() => onEditAllZones({ curl, thicknessMm })}
          style={styles.applyButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.md, paddingTop: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  fields: { gap: spacing.sm },
  applyButton: { marginBottom: -spacing.md },
});
