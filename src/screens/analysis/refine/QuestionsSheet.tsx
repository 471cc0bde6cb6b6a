import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { colors, radii, spacing } from '../../../config/theme';
import type { ConsultationAnswers } from '../../../types/api.generated';
import type { StyleOption } from '../styles/styleOption';
import { type AnalyzedPhoto, StyleThumbnail } from '../styles/StyleThumbnail';
import { QUESTIONS } from './questions';

interface QuestionsSheetProps {
  isVisible: boolean;
  answers: ConsultationAnswers;
  /** The current top three, which stay in view while the answers change. */
  topOptions: StyleOption[];
  analyzedPhoto: AnalyzedPhoto;
  onChange(answers: ConsultationAnswers): void;
  onClose(): void;
}

const THUMBNAIL_ASPECT_RATIO = 1.8;

export function QuestionsSheet({
  isVisible,
  answers,
  topOptions,
  analyzedPhoto,
  onChange,
  onClose,
}: QuestionsSheetProps) {
  const footer = (
    <>
      <View aria-live="polite" style={styles.ranking}>
        {topOptions.map(({ style, source }, index) => (
          <View key={style.id} style={styles.rankedStyle}>
            <StyleThumbnail
              analyzedPhoto={analyzedPhoto}
              design={source.design}
              aspectRatio={THUMBNAIL_ASPECT_RATIO}
              style={styles.thumbnail}
            />
            <AppText variant="caption" font="medium" align="center" maxFontSizeMultiplier={1.3}>
              {index + 1}. {style.name}
            </AppText>
          </View>
        ))}
      </View>
      <ActionButton label="Done" onPress={onClose} />
    </>
  );

  return (
    <BottomSheet isVisible={isVisible} title="Fine-tune" footer={footer} onClose={onClose}>
      <AppText variant="small" color="textSecondary">
        Answer any you like. Tap an answer again to clear it.
      </AppText>
      {QUESTIONS.map(({ key, title, options }) => (
        <View key={key}>
          <AppText variant="label">{title}</AppText>
          <ChipRow isWrapped>
            {options.map(({ value, label, summary }) => (
              <ChoiceChip
                key={label}
                label={label}
                accessibilityLabel={summary}
                isSelected={answers[key] === value}
                onPress={() =>
                  onChange({ ...answers, [key]: answers[key] === value ? undefined : value })
                }
              />
            ))}
          </ChipRow>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  ranking: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  rankedStyle: { flex: 1, gap: spacing.xs },
  thumbnail: { borderRadius: radii.thumbnail },
});
