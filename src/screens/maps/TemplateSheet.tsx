import type { Dispatch } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { ZoneDiagram } from '../../components/lashes/ZoneDiagram';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useAppDispatch } from '../../hooks/useStore';
import { synchronizeRecords } from '../../store';
import { describeDesign } from '../../utils/lashDesign';
import { EYE_SHAPE_LABELS, EYE_SHAPES } from '../../utils/lashLabels';
import { ChipField } from './ChipField';
import type { MapDraft, MapDraftAction, Template } from './mapDraft';
import { MethodControl } from './MethodControl';

interface TemplateSheetProps {
  isVisible: boolean;
  draft: MapDraft;
  templates: Template[];
  updateDraft: Dispatch<MapDraftAction>;
  onSelect(template: Template): void;
  onClose(): void;
}

const EYE_SHAPE_OPTIONS = EYE_SHAPES.map((value) => ({ value, label: EYE_SHAPE_LABELS[value] }));

function TemplateCard({ template, onPress }: { template: Template; onPress(): void }) {
  const { design } = template;
  const description = describeDesign(design);
  return (
    <ScalePressable
      accessibilityLabel={`${template.name}, ${description}`}
      onPress={onPress}
      style={styles.card}
    >
      <ZoneDiagram design={design} variant="compact" style={styles.diagram} />
      <View style={styles.caption}>
        <AppText variant="label">{template.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </ScalePressable>
  );
}

export function TemplateSheet({
  isVisible,
  draft,
  templates,
  updateDraft,
  onSelect,
  onClose,
}: TemplateSheetProps) {
  const dispatch = useAppDispatch();
  return (
    <BottomSheet isVisible={isVisible} title="Templates" onClose={onClose}>
      <MethodControl
        method={draft.design.method}
        onChange={(method) => updateDraft({ type: 'setMethod', method })}
      />
      <ChipField
        label="Eye shape"
        options={EYE_SHAPE_OPTIONS}
        value={draft.eyeShape}
        onChange={(eyeShape) => updateDraft({ type: 'setEyeShape', eyeShape })}
      />
      {templates.length === 0 && (
        <NoticeBanner
          message="The templates have not downloaded yet. You can still set each zone yourself."
          action={{ label: 'Retry', onPress: () => dispatch(synchronizeRecords()) }}
        />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {templates.map((template) => (
          <TemplateCard key={template.id} template={template} onPress={() => onSelect(template)} />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -sizes.screenMargin },
  cards: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  card: {
    width: 148,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  diagram: { height: 104 },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
