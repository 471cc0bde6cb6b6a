import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { ZoneDiagram } from '../../../components/lashes/ZoneDiagram';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ScalePressable } from '../../../components/ScalePressable';
import { SectionHeader } from '../../../components/SectionHeader';
import { colors, radii, spacing } from '../../../config/theme';
import { useRecord } from '../../../hooks/useStore';
import type { Appointment } from '../../../types/api.generated';
import { createMapSource, describeDesign } from '../../../utils/lashDesign';
import { MediaImage } from '../../shared/MediaImage';
import { SetChooser } from './SetChooser';

interface PlannedSetProps {
  appointment: Appointment;
  clientId: string;
}

interface SetTileProps {
  title: string;
  subtitle: string;
  children: ReactNode;
  onPress(): void;
}

function SetTile({ title, subtitle, children, onPress }: SetTileProps) {
  return (
    <ScalePressable
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={onPress}
      style={styles.tile}
    >
      {children}
      <View style={styles.caption}>
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
    </ScalePressable>
  );
}

export function PlannedSet({ appointment, clientId }: PlannedSetProps) {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const look = useRecord('looks', appointment.lookId);
  const map = useRecord('maps', appointment.mapId);
  const mapSource = useMemo(() => map && createMapSource(map), [map]);
  const openSheet = () => setIsSheetVisible(true);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <View>
      {look || mapSource ? (
        <>
          <SectionHeader
            title="Look and map"
            action={{
              label: 'Change',
              accessibilityLabel: 'Change the look or map',
              onPress: openSheet,
            }}
          />
          <View style={styles.tiles}>
            {look && (
              <SetTile
                title={look.name}
                subtitle="Look"
                onPress={() => navigation.navigate('TryOn', { lookId: look.id })}
              >
                <MediaImage mediaId={look.renderMediaId} size="full" style={styles.picture} />
              </SetTile>
            )}
            {mapSource && (
              <SetTile
                title={mapSource.name}
                subtitle={describeDesign(mapSource.design)}
                onPress={() => navigation.navigate('MapView', { source: mapSource })}
              >
                <ZoneDiagram design={mapSource.design} variant="compact" style={styles.picture} />
              </SetTile>
            )}
          </View>
        </>
      ) : (
        <ListCard>
          <ListRow icon="eye-plus-outline" title="Add a look or map" onPress={openSheet} />
        </ListCard>
      )}
      <BottomSheet isVisible={isSheetVisible} title="Look and map" onClose={closeSheet}>
        <SetChooser appointment={appointment} clientId={clientId} onLeave={closeSheet} />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  picture: { height: 112 },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
