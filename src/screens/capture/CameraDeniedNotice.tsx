import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii, spacing } from '../../config/theme';
import { useDeviceServices } from '../../hooks/useServices';

export function CameraDeniedNotice() {
  const { openSystemSettings } = useDeviceServices();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.iconCircle}>
        <Icon name="camera-off-outline" size={30} color="accent" />
      </View>
      <AppText variant="heading" role="alert" align="center" style={styles.message}>
        Camera access is off. Enable it in Settings, or pick a photo.
      </AppText>
      <ActionButton
        label="Open Settings"
        variant="secondary"
        isCompact
        onPress={openSystemSettings}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  iconCircle: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.accentMuted,
  },
  message: { maxWidth: 300 },
});
