import { StyleSheet } from 'react-native';
import { BeforeAfterSlider } from '../../components/lashes/BeforeAfterSlider';
import { EyePhoto, LOOK_ASPECT_RATIO } from '../../components/lashes/EyePhoto';
import { radii } from '../../config/theme';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useRecord, useStyle } from '../../hooks/useStore';
import type { Look } from '../../types/api.generated';
import { getLookName } from '../library/lookName';
import { MediaImage } from '../shared/MediaImage';

interface LookComparisonProps {
  look: Look;
}

const COMPARISON_ASPECT_RATIO = 2.25;

export function LookComparison({ look }: LookComparisonProps) {
  const photo = useRecord('photos', look.photoId);
  const { uri = null, hasFailed } = useMediaUri(photo?.mediaId);
  const name = getLookName(look, useStyle(look.styleId));

  if (!photo || !look.drawing || hasFailed) {
    return (
      <MediaImage
        mediaId={look.renderMediaId}
        accessibilityLabel={name}
        style={[styles.frame, styles.render]}
      />
    );
  }
  const { eyes } = look.drawing;
  const photoProps = { uri, eyes, photoSize: photo, aspectRatio: COMPARISON_ASPECT_RATIO };
  return (
    <BeforeAfterSlider
      before={<EyePhoto {...photoProps} />}
      after={<EyePhoto {...photoProps} {...look.drawing} transform={look.transform} />}
      afterLabel={name}
      style={styles.frame}
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, overflow: 'hidden' },
  render: { aspectRatio: LOOK_ASPECT_RATIO },
});
