import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, spacing } from '../../config/theme';

interface ActionTilesProps {
  isArtist: boolean;
}

const NEW_MAP = { label: 'New map', icon: 'eye-plus-outline', route: 'MapEditor' } as const;

const ARTIST_TILES = [
  NEW_MAP,
  { label: 'New client', icon: 'account-plus-outline', route: 'ClientForm' },
  { label: 'Consultation', icon: 'clipboard-text-outline', route: 'Consultation' },
] as const;

const DIY_TILES = [
  NEW_MAP,
  { label: 'Explore styles', icon: 'creation-outline', route: 'TryOn' },
] as const;

export function ActionTiles({ isArtist }: ActionTilesProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {(isArtist ? ARTIST_TILES : DIY_TILES).map(({ label, icon, route }) => (
        <ScalePressable
          key={label}
          accessibilityLabel={label}
          onPress={() => navigation.navigate(route)}
          style={styles.tile}
        >
          <Icon name={icon} color="accent" />
          <AppText variant="small" font="semiBold" align="center" maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </ScalePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
