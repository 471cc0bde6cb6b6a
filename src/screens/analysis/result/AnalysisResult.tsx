import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { spacing } from '../../../config/theme';
import { useIsArtist, useRecord } from '../../../hooks/useStore';
import type { Analysis, Client, EyeSide } from '../../../types/api.generated';
import type { DesignSource } from '../../../types/navigation';
import { summarizeAnswers } from '../refine/questions';
import { QuestionsSheet } from '../refine/QuestionsSheet';
import { ShapeSheet } from '../refine/ShapeSheet';
import { useReranking } from '../refine/useReranking';
import { RecommendationCard } from '../styles/RecommendationCard';
import { StyleDetails } from '../styles/StyleDetails';
import type { AnalyzedPhoto } from '../styles/StyleThumbnail';
import { MeasuredPhoto } from './MeasuredPhoto';
import { MeasurementList } from './MeasurementList';
import { PhotoQualityNotice } from './PhotoQualityNotice';
import { ShapeSummary } from './ShapeSummary';
import { useRecommendedOptions } from './useRecommendedOptions';

interface AnalysisResultProps {
  analysis: Analysis;
  analyzedPhoto: AnalyzedPhoto;
  preferredStyleId?: string | null;
  /** Returns the footer's content for the selected style. */
  renderActions(source: DesignSource): ReactNode;
  onRetake(): void;
  onChangeEyeSide(eyeSide: EyeSide): void;
  onShowAllStyles?(): void;
}

function formatSubject(client: Client | undefined, isArtist: boolean): string | undefined {
  if (client) return `${client.name.trim().split(/\s+/)[0]} has`;
  return isArtist ? undefined : 'You have';
}

export function AnalysisResult({
  analysis,
  analyzedPhoto,
  preferredStyleId,
  renderActions,
  onRetake,
  onChangeEyeSide,
  onShowAllStyles,
}: AnalysisResultProps) {
  const { eyeShape, features, measurements, recommendations, photoQualityWarnings } = analysis;
  const isArtist = useIsArtist();
  const client = useRecord('clients', analysis.clientId);
  const { answers, rerankStyles } = useReranking(analysis);
  const [openSheet, setOpenSheet] = useState<'shape' | 'questions'>();
  const [selectedStyleId, setSelectedStyleId] = useState(preferredStyleId);
  const options = useRecommendedOptions(analysis, preferredStyleId);

  const selectedOption = options.find(({ style }) => style.id === selectedStyleId) ?? options[0];
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <MeasuredPhoto
          analyzedPhoto={analyzedPhoto}
          measurements={measurements}
          warnings={photoQualityWarnings}
        />
        {eyeShape && (
          <ShapeSummary
            subject={formatSubject(client, isArtist)}
            eyeShape={eyeShape}
            features={features}
            closeUpSide={analysis.eyes.length === 1 ? analysis.eyes[0]?.side : undefined}
            onCorrect={() => setOpenSheet('shape')}
            onChangeEyeSide={onChangeEyeSide}
          />
        )}
        <View>
          <View style={styles.headerRow}>
            <View style={styles.header}>
              <SectionHeader
                title={client || isArtist ? 'Best matches' : 'Best for you'}
                action={onShowAllStyles && { label: 'All styles', onPress: onShowAllStyles }}
              />
            </View>
            <IconButton
              icon="tune-variant"
              accessibilityLabel="Adjust the matches"
              variant="plain"
              color="accent"
              onPress={() => setOpenSheet('questions')}
            />
          </View>
          <View role="radiogroup" accessibilityLabel="Recommended styles" style={styles.cards}>
            {options.length === 0 && <SkeletonBlock height={300} />}
            {options.map((option, index) => (
              <RecommendationCard
                key={option.style.id}
                option={option}
                analyzedPhoto={analyzedPhoto}
                rank={index < recommendations.length ? index + 1 : undefined}
                isSelected={option === selectedOption}
                onPress={() => setSelectedStyleId(option.style.id)}
              />
            ))}
          </View>
        </View>
        <PhotoQualityNotice warnings={photoQualityWarnings} onRetake={onRetake} />
        <ListCard>
          <ListRow
            icon="tune-variant"
            title="Fine-tune"
            subtitle={summarizeAnswers(answers) || 'Boldness, clusters, glasses and more'}
            onPress={() => setOpenSheet('questions')}
          />
        </ListCard>
        {selectedOption && (
          <View style={styles.section}>
            <SectionHeader title={`The ${selectedOption.style.name} map`} />
            <StyleDetails option={selectedOption} />
          </View>
        )}
        {measurements && (
          <View style={styles.section}>
            <MeasurementList measurements={measurements} />
          </View>
        )}
      </ScreenScrollView>
      {selectedOption && <ScreenFooter>{renderActions(selectedOption.source)}</ScreenFooter>}

      <ShapeSheet
        isVisible={openSheet === 'shape'}
        analysis={analysis}
        onSelect={(shape) => {
          closeSheet();
          void rerankStyles({ eyeShape: shape });
        }}
        onClose={closeSheet}
      />
      <QuestionsSheet
        isVisible={openSheet === 'questions'}
        answers={answers}
        topOptions={options.slice(0, recommendations.length)}
        analyzedPhoto={analyzedPhoto}
        onChange={(newAnswers) => rerankStyles({ answers: newAnswers })}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  headerRow: { flexDirection: 'row', gap: spacing.xs, marginRight: -spacing.sm },
  header: { flex: 1 },
  cards: { gap: spacing.sm },
  section: { marginTop: spacing.sm },
});
