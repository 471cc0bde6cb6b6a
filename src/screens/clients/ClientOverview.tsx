import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { spacing } from '../../config/theme';
import type { Client } from '../../types/api.generated';
import { formatDate } from '../../utils/dateTime';
import { ConsultationList } from '../consultation/ConsultationList';
import { useOpenConsultations } from '../consultation/useOpenConsultations';
import { ClientAppointments } from './ClientAppointments';
import { isUpcoming } from './clientVisits';
import { LookComparison } from './LookComparison';
import { OverviewTiles } from './OverviewTiles';
import type { ClientRecords } from './useClientRecords';

interface ClientOverviewProps {
  client: Client;
  records: ClientRecords;
}

export function ClientOverview({ client, records }: ClientOverviewProps) {
  const navigation = useNavigation();
  const consultations = useOpenConsultations().filter(({ clientId }) => clientId === client.id);
  const [look] = records.looks;
  const { allergies, notes, patchTestDate } = client;
  const editClient = () => navigation.navigate('ClientForm', { clientId: client.id });

  return (
    <View style={styles.overview}>
      {allergies !== '' && <NoticeBanner tone="warning" title="Allergies" message={allergies} />}
      <ConsultationList consultations={consultations} hasClientNames={false} />
      {look && <LookComparison look={look} />}
      <OverviewTiles clientId={client.id} map={records.maps[0]} analysis={records.analyses[0]} />
      <ClientAppointments appointments={records.appointments.filter(isUpcoming).slice(0, 1)} />
      {notes !== '' && (
        <Card style={styles.notes}>
          <AppText variant="caption" color="textSecondary">
            Notes
          </AppText>
          <AppText selectable>{notes}</AppText>
        </Card>
      )}
      <ListCard>
        <ListRow
          icon="test-tube"
          title="Patch test"
          value={patchTestDate ? formatDate(patchTestDate, 'D MMM YYYY') : 'Not recorded'}
          onPress={editClient}
        />
        {notes === '' && (
          <ListRow icon="note-plus-outline" title="Add notes" onPress={editClient} />
        )}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm },
  notes: { gap: spacing.xs },
});
