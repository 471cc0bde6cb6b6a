import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SectionHeader } from '../../../components/SectionHeader';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { useBottomClearance } from '../../../components/useBottomClearance';
import { sizes, spacing } from '../../../config/theme';
import { useStyles } from '../../../hooks/useStore';
import type { Analysis, EyeShape, StyleCategory } from '../../../types/api.generated';
import { CATEGORY_LABELS } from '../../../utils/lashLabels';
import { RecommendationCard } from './RecommendationCard';
import { createStyleOptions, type StyleOption } from './styleOption';
import type { AnalyzedPhoto } from './StyleThumbnail';
import { useStyleFits } from './useStyleFits';

interface StyleListProps {
  analysis: Analysis;
  eyeShape: EyeShape;
  analyzedPhoto: AnalyzedPhoto;
  onSelect(option: StyleOption): void;
}

const CATEGORIES = Object.keys(CATEGORY_LABELS) as StyleCategory[];
const SKELETON_KEYS = [1, 2, 3, 4, 5];
const CARD_HEIGHT = 96;

/** The whole catalogue in ranked order. Until the fits have loaded, only the top three have one. */
export function StyleList({ analysis, eyeShape, analyzedPhoto, onSelect }: StyleListProps) {
  const catalogue = useStyles();
  const paddingBottom = useBottomClearance();
  const { fits, errorMessage, retryLoading } = useStyleFits(analysis);
  const [category, setCategory] = useState<StyleCategory>();
  const { rankedStyleIds, recommendations, answers } = analysis;
  const options = useMemo(
    () =>
      createStyleOptions(
        fits?.map(({ styleId }) => styleId) ?? rankedStyleIds,
        catalogue,
        fits ?? recommendations,
        answers.method,
      ),
    [answers.method, catalogue, fits, rankedStyleIds, recommendations],
  );

  const checkSuitable = ({ style }: StyleOption) => style.suitableShapes.includes(eyeShape);
  const shownOptions = options.filter(({ style }) => !category || style.category === category);
  const sections = [
    { title: `Suited to ${eyeShape} eyes`, options: shownOptions.filter(checkSuitable) },
    { title: 'Less usual choices', options: shownOptions.filter((item) => !checkSuitable(item)) },
  ];
  const items = sections.flatMap((section): (string | StyleOption)[] =>
    section.options.length > 0 ? [section.title, ...section.options] : [],
  );

  function renderItem({ item }: { item: string | StyleOption }) {
    if (typeof item === 'string') return <SectionHeader title={item} />;
    return (
      <View style={styles.item}>
        <RecommendationCard
          option={item}
          analyzedPhoto={analyzedPhoto}
          rank={checkSuitable(item) ? options.indexOf(item) + 1 : undefined}
          onPress={() => onSelect(item)}
        />
      </View>
    );
  }

  return (
    <>
      <View style={styles.section}>
        <ChipRow>
          <ChoiceChip label="All" isSelected={!category} onPress={() => setCategory(undefined)} />
          {CATEGORIES.map((value) => (
            <ChoiceChip
              key={value}
              label={CATEGORY_LABELS[value]}
              isSelected={value === category}
              onPress={() => setCategory(value)}
            />
          ))}
        </ChipRow>
        {!!errorMessage && !fits && (
          <NoticeBanner
            tone="warning"
            title={errorMessage}
            message="Only the top three are fitted to these eyes for now."
            action={{ label: 'Retry', onPress: retryLoading }}
          />
        )}
      </View>
      {fits || errorMessage ? (
        <FlashList
          key={category}
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.style.id)}
          getItemType={(item) => typeof item}
          renderItem={renderItem}
          contentContainerStyle={{ paddingHorizontal: sizes.screenMargin, paddingBottom }}
        />
      ) : (
        <View style={styles.section}>
          {SKELETON_KEYS.map((key) => (
            <SkeletonBlock key={key} height={CARD_HEIGHT} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
  item: { paddingBottom: spacing.sm },
});
