import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { spacing } from '../../config/theme';
import { AnalysisCard } from '../library/AnalysisCard';
import { InspirationCard } from '../library/InspirationCard';
import { LookCard } from '../library/LookCard';
import { MapCard } from '../library/MapCard';
import { ClientAppointments } from './ClientAppointments';
import type { ClientRecords } from './useClientRecords';

interface ClientSectionProps {
  clientId: string;
  name: keyof ClientRecords;
  records: ClientRecords;
}

interface Section {
  items: ReactNode[];
  icon: IconName;
  emptyTitle: string;
  action: { label: string; onPress(): void };
}

/** The cards draw lashes, so a long history is shown in parts. */
const PAGE_SIZE = 10;

export function ClientSection({ clientId, name, records }: ClientSectionProps) {
  const { navigate } = useNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [analysis] = records.analyses;
  const takePhoto = () => navigate('Capture', { clientId });

  function startLook() {
    if (!analysis) return takePhoto();
    navigate('TryOn', { clientId, photoId: analysis.photoId, analysisId: analysis.id });
  }

  const sections: Record<keyof ClientRecords, Section> = {
    looks: {
      items: records.looks.map((look) => (
        <LookCard key={look.id} look={look} hasClientName={false} />
      )),
      icon: 'creation-outline',
      emptyTitle: 'No looks yet',
      action: { label: 'New look', onPress: startLook },
    },
    maps: {
      items: records.maps.map((map) => <MapCard key={map.id} map={map} hasClientName={false} />),
      icon: 'vector-curve',
      emptyTitle: 'No maps yet',
      action: {
        label: 'New map',
        onPress: () => navigate('MapEditor', { clientId, analysisId: analysis?.id }),
      },
    },
    analyses: {
      items: records.analyses.map((item) => (
        <AnalysisCard key={item.id} analysis={item} hasClientName={false} />
      )),
      icon: 'eye-outline',
      emptyTitle: 'No analyses yet',
      action: { label: 'New analysis', onPress: takePhoto },
    },
    inspirations: {
      items: records.inspirations.map((item) => (
        <InspirationCard key={item.id} inspiration={item} hasClientName={false} />
      )),
      icon: 'image-multiple-outline',
      emptyTitle: 'No inspiration yet',
      action: { label: 'Add inspiration', onPress: () => navigate('Inspiration', { clientId }) },
    },
    appointments: {
      items: records.appointments
        .map((item) => <ClientAppointments key={item.id} appointments={[item]} />)
        .reverse(),
      icon: 'calendar-blank-outline',
      emptyTitle: 'No appointments yet',
      action: { label: 'New appointment', onPress: () => navigate('Booking', { clientId }) },
    },
  };
  const { items, icon, emptyTitle, action } = sections[name];
  const addButton = <ActionButton {...action} icon="plus" variant="secondary" isCompact />;

  if (items.length === 0) {
    return (
      <EmptyState icon={icon} title={emptyTitle}>
        {addButton}
      </EmptyState>
    );
  }
  return (
    <View style={styles.list}>
      {items.slice(0, visibleCount)}
      {items.length > visibleCount && (
        <ActionButton
          label="Show more"
          variant="link"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {addButton}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
