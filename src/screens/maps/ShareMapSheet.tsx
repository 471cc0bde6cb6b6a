import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { showToast } from '../../components/ToastBanner';
import { radii } from '../../config/theme';
import { useDeviceServices } from '../../hooks/useServices';
import type { DesignSource } from '../../types/navigation';
import { MapPicture } from './MapPicture';

interface ShareMapSheetProps {
  isVisible: boolean;
  source: DesignSource;
  onClose(): void;
}

const PICTURE_WIDTH_PIXELS = 1080;

export function ShareMapSheet({ isVisible, source, onClose }: ShareMapSheetProps) {
  const { captureView, sharing } = useDeviceServices();
  const pictureRef = useRef<View>(null);
  const pictureSize = useRef({ width: 1, height: 1 });
  const [isSharing, setIsSharing] = useState(false);

  async function sharePicture() {
    const { width, height } = pictureSize.current;
    const heightPixels = Math.round((PICTURE_WIDTH_PIXELS * height) / width);
    setIsSharing(true);
    try {
      const image = await captureView(pictureRef, PICTURE_WIDTH_PIXELS, heightPixels);
      await sharing.shareImage(image.uri);
      onClose();
    } catch {
      showToast("Couldn't share the picture. Try again.", 'danger');
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Share this map"
      onClose={onClose}
      footer={
        <ActionButton
          label="Share picture"
          icon="share-variant-outline"
          isLoading={isSharing}
          onPress={sharePicture}
        />
      }
    >
      <View style={styles.frame}>
        <MapPicture
          ref={pictureRef}
          source={source}
          onLayout={(event) => (pictureSize.current = event.nativeEvent.layout)}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.hero, overflow: 'hidden' },
});
