import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import type { Analysis, EyeShape } from '../../../types/api.generated';
import { EYE_SHAPE_LABELS, EYE_SHAPES } from '../../../utils/lashLabels';
import { EyeShapeIcon } from './EyeShapeIcon';

interface ShapeSheetProps {
  isVisible: boolean;
  analysis: Analysis;
  onSelect(eyeShape: EyeShape): void;
  onClose(): void;
}

const SHAPE_DESCRIPTIONS: Record<EyeShape, string> = {
  almond: 'The iris touches both lids',
  round: 'Tall, often with white below the iris',
  hooded: 'A fold of skin covers the crease',
  monolid: 'A smooth lid with little or no crease',
  upturned: 'The outer corners sit high',
  downturned: 'The outer corners sit low',
  'deep-set': 'Set back under the brow bone',
  'close-set': 'A narrow gap between the eyes',
  'wide-set': 'A wide gap between the eyes',
};

export function ShapeSheet({ isVisible, analysis, onSelect, onClose }: ShapeSheetProps) {
  return (
    <BottomSheet isVisible={isVisible} title="Eye shape" onClose={onClose}>
      <AppText variant="small" color="textSecondary">
        A photo can mislead. Choose what stands out most, and the styles will follow.
      </AppText>
      <ListCard>
        {EYE_SHAPES.map((shape) => (
          <ListRow
            key={shape}
            leading={<EyeShapeIcon eyeShape={shape} />}
            title={EYE_SHAPE_LABELS[shape]}
            subtitle={SHAPE_DESCRIPTIONS[shape]}
            value={shape === analysis.detectedEyeShape ? 'Measured' : undefined}
            role="radio"
            aria-checked={shape === analysis.eyeShape}
            trailing={shape === analysis.eyeShape ? <Icon name="check" color="accent" /> : null}
            onPress={() => onSelect(shape)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
