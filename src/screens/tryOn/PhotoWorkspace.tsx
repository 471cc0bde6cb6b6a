import { getPixelsPerMm, IDENTITY_TRANSFORMS, type Size } from '@lashline/lash-geometry';
import { useContext, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { HapticsContext } from '../../components/HapticsContext';
import { IconButton } from '../../components/IconButton';
import { ScreenFooter } from '../../components/ScreenFooter';
import { sizes, spacing } from '../../config/theme';
import {
  applyAdjustment,
  checkMirrored,
  createAdjustmentTarget,
  selectEyes,
  toggleMirror,
  type Adjustment,
} from './adjustment';
import { describeFit } from './describeFit';
import { EditorPanel } from './EditorPanel';
import { FitControls } from './FitControls';
import { getNextZoomLevel, type Framing } from './framing';
import { NudgePad } from './NudgePad';
import { PhotoStage } from './PhotoStage';
import { StageBackdrop } from './StageBackdrop';
import { StageTools, type EditorMode } from './StageTools';
import { CAROUSEL_HEIGHT, StyleCarousel } from './StyleCarousel';
import { useDrawnEyes } from './useDrawnEyes';
import type { TryOnSession } from './useTryOnSession';

interface PhotoWorkspaceProps {
  session: TryOnSession;
  primaryAction: { label: string; isLoading?: boolean; onPress(): void };
  onOpenMenu?(): void;
}

/** The photo, its controls and the footer: the part that the screen and the consultation share. */
export function PhotoWorkspace({ session, primaryAction, onOpenMenu }: PhotoWorkspaceProps) {
  const { photo, photoMedia, state, initialState, isFittedByHand, selection } = session;
  const { eyes, source, transform } = state;
  const { uri } = photoMedia;
  const drawnEyes = useDrawnEyes(session);
  const playHaptic = useContext(HapticsContext);
  const [stageSize, setStageSize] = useState<Size>();
  const [mode, setMode] = useState<EditorMode>('styles');
  const [framing, setFraming] = useState<Framing>({
    level: isFittedByHand && !session.look ? 'photo' : 'eyes',
    transform,
  });

  const selectedEyes = selectEyes(eyes, selection);
  const [leadingEye] = selectedEyes;
  const target = createAdjustmentTarget(selectedEyes, isFittedByHand, photo);
  const nextZoomLevel = getNextZoomLevel(framing.level, eyes.length);

  function handleStageLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen further back in the stack may be laid out with no size.
    if (layout.width > 0 && layout.height > 0) setStageSize(layout);
  }

  function nudgeFit(adjustment: Adjustment) {
    const nextTransform = applyAdjustment(transform, adjustment, target);
    session.changeState({ transform: nextTransform });
    if (!leadingEye) return;
    AccessibilityInfo.announceForAccessibility(
      describeFit(leadingEye, nextTransform[leadingEye.side]),
    );
  }

  function resetFit() {
    playHaptic('impact');
    session.resetFit();
    setFraming({ level: isFittedByHand ? 'photo' : 'eyes', transform: IDENTITY_TRANSFORMS });
  }

  function getThumbnailPhoto() {
    if (!uri) return undefined;
    if (!isFittedByHand) return { uri, photoSize: photo, eyes };
    // Until the user has moved the lashes, nothing tells where the eyes are.
    return transform === IDENTITY_TRANSFORMS
      ? undefined
      : { uri, photoSize: photo, eyes, transform };
  }

  function getHint(): string | null {
    if (mode === 'nudge' && leadingEye) return describeFit(leadingEye, transform[leadingEye.side]);
    if (mode === 'compare' || transform !== initialState.transform) return null;
    return framing.level === 'photo' && isFittedByHand
      ? 'Drag and pinch onto the eyes'
      : 'Drag, pinch or turn to fit';
  }

  return (
    <>
      <View testID="try-on-stage" style={styles.stage} onLayout={handleStageLayout}>
        <StageBackdrop session={session} drawnEyes={drawnEyes} />
        {uri && stageSize && (
          <PhotoStage
            session={session}
            drawnEyes={drawnEyes}
            uri={uri}
            size={stageSize}
            framing={framing}
            target={target}
            isComparing={mode === 'compare'}
          />
        )}
        {uri && (
          <StageTools
            hint={getHint()}
            mode={mode}
            canUndo={session.canUndo}
            canZoomIn={nextZoomLevel !== 'photo'}
            onChangeMode={setMode}
            onUndo={session.undoChange}
            onZoom={() => setFraming({ level: nextZoomLevel, transform })}
          />
        )}
      </View>
      <EditorPanel>
        <FitControls
          eyes={eyes}
          selection={selection}
          isMirrored={checkMirrored(transform, selectedEyes)}
          onSelect={session.setSelection}
          onToggleMirror={() => {
            playHaptic('selection');
            session.changeState({ transform: toggleMirror(transform, selectedEyes) });
          }}
        />
        {mode === 'nudge' && leadingEye ? (
          <View style={styles.nudgePad}>
            <NudgePad
              pixelsPerMm={getPixelsPerMm(leadingEye) * transform[leadingEye.side].scale}
              onNudge={nudgeFit}
            />
          </View>
        ) : (
          <StyleCarousel
            styleOptions={session.styleOptions}
            mapOptions={session.mapOptions}
            initialSource={initialState.source}
            selectedSource={source}
            photo={getThumbnailPhoto()}
            onSelect={(nextSource) => session.changeState({ source: nextSource })}
          />
        )}
      </EditorPanel>
      <ScreenFooter isRow>
        <ActionButton label="Reset" icon="restore" variant="secondary" onPress={resetFit} />
        <ActionButton {...primaryAction} isExpanded isDisabled={!uri} />
        {onOpenMenu && (
          <IconButton
            icon="dots-horizontal"
            accessibilityLabel="More actions"
            size={sizes.button}
            onPress={onOpenMenu}
          />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  nudgePad: { height: CAROUSEL_HEIGHT, paddingVertical: spacing.xs },
});
