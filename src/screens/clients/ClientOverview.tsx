import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { Client } from '../../types/api.generated';
import { ConsultationList } from '../consultation/ConsultationList';
import { useOpenConsultations } from '../consultation/useOpenConsultations';
import { ClientAppointments } from './ClientAppointments';
import { AllergyNotice, ClientNotes } from './ClientNotes';
import { isUpcoming } from './clientVisits';
import { LookComparison } from './LookComparison';
import { OverviewTiles } from './OverviewTiles';
import type { ClientRecords } from './useClientRecords';

interface ClientOverviewProps {
  client: Client;
  records: ClientRecords;
}

export function ClientOverview({ client, records }: ClientOverviewProps) {
  const consultations = useOpenConsultations().filter(({ clientId }) => clientId === client.id);
  const [look] = records.looks;
  return (
    <View style={styles.overview}>
      <AllergyNotice client={client} />
      <ConsultationList consultations={consultations} hasClientNames={false} />
      {look && <LookComparison look={look} />}
      <OverviewTiles clientId={client.id} map={records.maps[0]} analysis={records.analyses[0]} />
      <ClientAppointments appointments={records.appointments.filter(isUpcoming).slice(0, 1)} />
      <ClientNotes client={client} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm },
});
