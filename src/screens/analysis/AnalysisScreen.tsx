import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsLargeText } from '../../components/useIsLargeText';
import { sizes, spacing } from '../../config/theme';
import { useAppStore, useIsArtist, useRecord } from '../../hooks/useStore';
import { deleteRecord, selectRecords } from '../../store';
import type { Analysis } from '../../types/api.generated';
import type { ScreenProps } from '../../types/navigation';
import { useReleasePhotoOnLeave } from '../library/useReleasePhotoOnLeave';
import { AnalysisView } from './AnalysisView';
import { createMapEditorParams, createTryOnParams } from './editorParams';
import { SaveToClientButton } from './SaveToClientButton';
import { loadStyleFits } from './styles/styleFits';

export function AnalysisScreen({ navigation, route }: ScreenProps<'Analysis'>) {
  const { photoId, analysisId, eyeSide, source: presetSource } = route.params;
  const store = useAppStore();
  const isArtist = useIsArtist();
  const secondaryStyle = [styles.secondaryButton, useIsLargeText() && styles.growingButton];
  const clientId = useRecord('photos', photoId)?.clientId ?? undefined;
  useReleasePhotoOnLeave(photoId);

  function retakePhoto() {
    selectRecords(store.getState(), 'analyses')
      .filter((analysis) => analysis.photoId === photoId && analysis.status === 'failed')
      .forEach(({ id }) => store.dispatch(deleteRecord('analyses', id)));
    navigation.replace('Capture', { clientId, source: presetSource });
  }

  async function tryOnPreset(analysis: Analysis) {
    if (!presetSource) return;
    // Without the fits, the try-on opens with the catalogue's zones.
    await Promise.allSettled([store.dispatch(loadStyleFits(analysis))]);
    if (navigation.isFocused())
      navigation.replace('TryOn', createTryOnParams(analysis, presetSource));
  }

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
              style={secondaryStyle}
            />
            {isArtist && <SaveToClientButton analysis={analysis} style={secondaryStyle} />}
          </>
        )}
        onAnalyzed={tryOnPreset}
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
  secondaryButton: { minHeight: sizes.button, paddingHorizontal: spacing.md },
  growingButton: { flexGrow: 1 },
});
