import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { sizes, spacing } from '../../config/theme';
import { useIsArtist, useRecord } from '../../hooks/useStore';
import type { ScreenProps } from '../../types/navigation';
import { AnalysisView } from './AnalysisView';
import { createMapEditorParams, createTryOnParams } from './editorParams';
import { SaveToClientButton } from './SaveToClientButton';

export function AnalysisScreen({ navigation, route }: ScreenProps<'Analysis'>) {
  const { photoId, analysisId, eyeSide, source: presetSource } = route.params;
  const isArtist = useIsArtist();
  const clientId = useRecord('photos', photoId)?.clientId ?? undefined;
  const retakePhoto = () => navigation.replace('Capture', { clientId, source: presetSource });

  return (
    <Screen>
      <ScreenHeader
        title={isArtist || clientId ? 'Analysis' : 'Your analysis'}
        actions={
          <IconButton
            icon="camera-retake-outline"
            accessibilityLabel="Retake photo"
            onPress={retakePhoto}
          />
        }
      />
      <AnalysisView
        photoId={photoId}
        analysisId={analysisId}
        eyeSide={eyeSide}
        renderSecondaryActions={(source, analysis) => (
          <>
            <ActionButton
              label="Make map"
              variant="secondary"
              isCompact={isArtist}
              isExpanded={!isArtist}
              onPress={() =>
                navigation.navigate('MapEditor', createMapEditorParams(analysis, source))
              }
              style={styles.secondaryButton}
            />
            {isArtist && <SaveToClientButton analysis={analysis} style={styles.secondaryButton} />}
          </>
        )}
        onAnalyzed={(analysis) => {
          if (presetSource) navigation.replace('TryOn', createTryOnParams(analysis, presetSource));
        }}
        onShowAllStyles={({ id }) => navigation.navigate('AllStyles', { analysisId: id })}
        onDone={(source, analysis) =>
          navigation.navigate('TryOn', createTryOnParams(analysis, source))
        }
        onRetake={retakePhoto}
        onSkip={() => navigation.replace('TryOn', { photoId, clientId, source: presetSource })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { minHeight: sizes.button, maxWidth: '50%', paddingHorizontal: spacing.md },
});
