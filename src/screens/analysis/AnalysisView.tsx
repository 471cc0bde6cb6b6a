import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { spacing } from '../../config/theme';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useRecord } from '../../hooks/useStore';
import type { Analysis } from '../../types/api.generated';
import type { DesignSource } from '../../types/navigation';
import { DeletedAnalysisNotice } from './DeletedAnalysisNotice';
import { AnalysisProgress } from './progress/AnalysisProgress';
import { type AnalysisTarget, useAnalysisRun } from './progress/useAnalysisRun';
import { AnalysisResult } from './result/AnalysisResult';

interface AnalysisViewProps extends AnalysisTarget {
  /** Starts selected, as a fourth card when it is outside the top three. */
  preferredStyleId?: string | null;
  primaryLabel?: string;
  /** Returns further footer buttons for the selected style. */
  renderSecondaryActions?(source: DesignSource, analysis: Analysis): ReactNode;
  /** Called once for each result. */
  onAnalyzed?(analysis: Analysis): void;
  onShowAllStyles?(analysis: Analysis): void;
  onDone(source: DesignSource, analysis: Analysis): void;
  onRetake(): void;
  /** Continues without an analysis, after a failure. */
  onSkip(): void;
}

/** Analyses a photo, or reopens its analysis, and shows the result. */
export function AnalysisView(props: AnalysisViewProps) {
  return <PhotoAnalysis key={props.photoId} {...props} />;
}

function PhotoAnalysis({
  preferredStyleId,
  primaryLabel = 'Try on',
  renderSecondaryActions,
  onAnalyzed,
  onShowAllStyles,
  onDone,
  onRetake,
  onSkip,
  ...target
}: AnalysisViewProps) {
  const photo = useRecord('photos', target.photoId);
  const image = useMediaUri(photo?.mediaId);
  const { analysis, errorMessage, retryAnalysis, changeEyeSide } = useAnalysisRun(target);

  const reportAnalysis = useEffectEvent(() => analysis && onAnalyzed?.(analysis));
  useEffect(() => {
    reportAnalysis();
  }, [analysis?.id]);

  if (!photo) return <DeletedAnalysisNotice onRetake={onRetake} />;
  if (!analysis) {
    return (
      <AnalysisProgress
        photoUri={image.uri}
        errorMessage={errorMessage}
        onRetry={retryAnalysis}
        onRetake={onRetake}
        onSkip={onSkip}
      />
    );
  }
  return (
    <AnalysisResult
      analysis={analysis}
      analyzedPhoto={{ photo, image, eyes: analysis.eyes }}
      preferredStyleId={preferredStyleId}
      renderActions={(source) => (
        <View style={styles.actions}>
          {renderSecondaryActions?.(source, analysis)}
          <ActionButton
            label={primaryLabel}
            isExpanded
            onPress={() => onDone(source, analysis)}
            style={styles.primaryButton}
          />
        </View>
      )}
      onRetake={onRetake}
      onChangeEyeSide={changeEyeSide}
      onShowAllStyles={onShowAllStyles && (() => onShowAllStyles(analysis))}
    />
  );
}

const styles = StyleSheet.create({
  // With large text, the primary button moves under an artist's two others.
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primaryButton: { minWidth: 84 },
});
