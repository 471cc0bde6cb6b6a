import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GradientFill } from '../../components/GradientFill';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/ToastBanner';
import { radii, spacing } from '../../config/theme';
import { useDeviceServices } from '../../hooks/useServices';
import { useShareStudio } from '../../hooks/useShareStudio';
import { useStudioSetup } from '../../hooks/useStudioSetup';
import type { Studio } from '../../types/api.generated';
import { QrCodeSheet } from './QrCodeSheet';

interface StudioLinkCardProps {
  studio: Studio;
}

/** A longer name is set in the smaller display size. */
const MAX_TITLE_LENGTH = 24;

export function StudioLinkCard({ studio: { displayName, url } }: StudioLinkCardProps) {
  const { sharing } = useDeviceServices();
  const shareStudio = useShareStudio();
  const { isComplete } = useStudioSetup();
  const [isQrCodeVisible, setIsQrCodeVisible] = useState(false);

  async function copyLink() {
    await sharing.copyText(url);
    showToast('Link copied');
  }

  return (
    <Card style={styles.card}>
      <GradientFill gradient="illustration" />
      <View style={styles.texts}>
        <AppText
          variant={displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          color="onAccent"
        >
          {displayName}
        </AppText>
        <AppText
          variant="label"
          font="medium"
          color="onIllustration"
          maxFontSizeMultiplier={1.4}
          selectable
        >
          {url.replace(/^https?:\/\//, '')}
        </AppText>
      </View>
      <View style={styles.actions}>
        <ActionButton
          label="Share"
          accessibilityLabel="Share link"
          icon="export-variant"
          variant="dark"
          isCompact
          isExpanded
          isDisabled={!isComplete}
          onPress={shareStudio}
        />
        <IconButton
          icon="content-copy"
          accessibilityLabel="Copy link"
          variant="light"
          onPress={copyLink}
        />
        <IconButton
          icon="qrcode"
          accessibilityLabel="Show QR code"
          variant="light"
          onPress={() => setIsQrCodeVisible(true)}
        />
        <IconButton
          icon="open-in-new"
          accessibilityLabel="Open your page"
          variant="light"
          onPress={() => Linking.openURL(url)}
        />
      </View>
      <QrCodeSheet
        isVisible={isQrCodeVisible}
        url={url}
        onClose={() => setIsQrCodeVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, borderRadius: radii.hero, overflow: 'hidden' },
  texts: { gap: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
