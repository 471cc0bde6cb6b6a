import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { colors, radii } from '../../config/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDeviceServices } from '../../hooks/useServices';

interface QrCodeSheetProps {
  isVisible: boolean;
  url: string;
  onClose(): void;
}

const CODE_SIZE = 200;
/** Scanners need a blank margin of four modules. */
const QUIET_ZONE = 28;
const EXPORT_SIZE_PIXELS = 1024;

export function QrCodeSheet({ isVisible, url, onClose }: QrCodeSheetProps) {
  const { captureView, sharing } = useDeviceServices();
  const codeRef = useRef<View>(null);
  const { runAction } = useAsyncAction();

  function shareCode() {
    return runAction(async () => {
      const { uri } = await captureView(codeRef, EXPORT_SIZE_PIXELS, EXPORT_SIZE_PIXELS);
      await sharing.shareImage(uri);
    });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Scan to book"
      onClose={onClose}
      footer={<ActionButton label="Share as a picture" icon="export-variant" onPress={shareCode} />}
    >
      <View accessible role="img" accessibilityLabel={`QR code for ${url}`} style={styles.frame}>
        <View ref={codeRef} collapsable={false} style={styles.code}>
          <QRCode
            value={url}
            size={CODE_SIZE}
            color={colors.onAccent}
            backgroundColor={colors.selected}
          />
        </View>
      </View>
      <AppText color="textSecondary" align="center">
        Show it to a client, or print it for your mirror and aftercare cards.
      </AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radii.hero, overflow: 'hidden' },
  code: { padding: QUIET_ZONE, backgroundColor: colors.selected },
});
