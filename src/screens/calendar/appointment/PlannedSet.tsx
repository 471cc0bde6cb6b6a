import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { spacing } from '../../../config/theme';
import { useRecord } from '../../../hooks/useStore';
import type { Appointment } from '../../../types/api.generated';
import { createMapSource } from '../../../utils/lashDesign';
import { LookCard } from '../../library/LookCard';
import { MapCard } from '../../library/MapCard';
import { SetChooser } from './SetChooser';

interface PlannedSetProps {
  appointment: Appointment;
  clientId: string;
}

export function PlannedSet({ appointment, clientId }: PlannedSetProps) {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const look = useRecord('looks', appointment.lookId);
  const map = useRecord('maps', appointment.mapId);
  const openSheet = () => setIsSheetVisible(true);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <View style={styles.section}>
      {look || map ? (
        <SectionHeader
          title="Look and map"
          action={{
            label: 'Change',
            accessibilityLabel: 'Change the look or map',
            onPress: openSheet,
          }}
        />
      ) : (
        <ListCard>
          <ListRow icon="eye-plus-outline" title="Add a look or map" onPress={openSheet} />
        </ListCard>
      )}
      {look && <LookCard look={look} hasClientName={false} />}
      {map && (
        <MapCard
          map={map}
          hasClientName={false}
          onPress={() => navigation.navigate('MapView', { source: createMapSource(map) })}
        />
      )}
      <BottomSheet isVisible={isSheetVisible} title="Look and map" onClose={closeSheet}>
        <SetChooser appointment={appointment} clientId={clientId} onLeave={closeSheet} />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
