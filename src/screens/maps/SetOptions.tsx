import type { Dispatch } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmationAlert';
import { ListCard } from '../../components/ListCard';
import { NumberStepper } from '../../components/NumberStepper';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../config/theme';
import type { LashDesign, Texture } from '../../types/api.generated';
import { EFFECTS } from '../../utils/lashDesign';
import { CLUSTER_TEXTURE_LABELS, TEXTURE_LABELS } from '../../utils/lashLabels';
import { ChipField } from './ChipField';
import type { MapDraftAction } from './mapDraft';
import { MethodControl } from './MethodControl';
import { ZONE_COUNTS } from './zones';

interface SetOptionsProps {
  design: LashDesign;
  updateDraft: Dispatch<MapDraftAction>;
}

const TEXTURES = Object.keys(TEXTURE_LABELS) as Texture[];

/** The settings that apply to the whole map. */
export function SetOptions({ design, updateDraft }: SetOptionsProps) {
  const confirm = useConfirm();
  const { zones, rightEyeZones, method } = design;
  const textureLabels = method === 'clusters' ? CLUSTER_TEXTURE_LABELS : TEXTURE_LABELS;

  async function setSeparateEyes(hasSeparateEyes: boolean) {
    const doEyesDiffer = JSON.stringify(rightEyeZones ?? zones) !== JSON.stringify(zones);
    const isConfirmed =
      !doEyesDiffer ||
      (await confirm({
        title: 'Use one map for both eyes?',
        message: "The right eye will follow the left eye's map.",
        confirmLabel: 'Use one map',
      }));
    if (isConfirmed) updateDraft({ type: 'setSeparateEyes', hasSeparateEyes });
  }

  return (
    <>
      <Card style={styles.card}>
        <AppText variant="heading" role="heading">
          Whole set
        </AppText>
        <MethodControl
          method={method}
          onChange={(value) => updateDraft({ type: 'setMethod', method: value })}
        />
        <NumberStepper
          key={method}
          label={method === 'clusters' ? 'Clusters per eye' : 'Zones'}
          min={ZONE_COUNTS[method].min}
          max={ZONE_COUNTS[method].max}
          value={zones.length}
          onChange={(zoneCount) => updateDraft({ type: 'setZoneCount', zoneCount })}
        />
        <ChipField
          label="Texture"
          options={TEXTURES.map((value) => ({ value, label: textureLabels[value] }))}
          value={design.texture}
          onChange={(texture) => updateDraft({ type: 'setFinish', changes: { texture } })}
        />
        {method === 'extensions' && (
          <ChipField
            label="Effect"
            options={EFFECTS}
            value={design.overlayAsset}
            onChange={(overlayAsset) =>
              updateDraft({ type: 'setFinish', changes: { overlayAsset } })
            }
          />
        )}
      </Card>
      <ListCard>
        <SwitchRow
          title="Map each eye separately"
          subtitle="For eyes that differ in size, tilt or lid."
          value={rightEyeZones !== null}
          onValueChange={setSeparateEyes}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
