import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { spacing } from '../../config/theme';
import type { Client } from '../../types/api.generated';
import { hasAllergies } from '../../utils/allergies';
import { formatDate } from '../../utils/dateTime';

interface ClientNotesProps {
  client: Client;
}

export function AllergyNotice({ client }: ClientNotesProps) {
  if (!hasAllergies(client)) return null;
  return <NoticeBanner tone="warning" title="Allergies" message={client.allergies} />;
}

/** The client's notes and patch test, and their allergies unless AllergyNotice shows them. */
export function ClientNotes({ client }: ClientNotesProps) {
  const { id, notes, allergies, patchTestDate } = client;
  const navigation = useNavigation();
  const editClient = () => navigation.navigate('ClientForm', { clientId: id });
  return (
    <ListCard>
      {notes === '' ? (
        <ListRow icon="note-plus-outline" title="Add notes" onPress={editClient} />
      ) : (
        <View style={styles.notes}>
          <AppText variant="caption" color="textSecondary">
            Notes
          </AppText>
          <AppText selectable>{notes}</AppText>
        </View>
      )}
      {!hasAllergies(client) && (
        <ListRow
          icon="shield-outline"
          title="Allergies"
          value={allergies || 'Not recorded'}
          onPress={editClient}
        />
      )}
      <ListRow
        icon="test-tube"
        title="Patch test"
        value={patchTestDate ? formatDate(patchTestDate, 'D MMM YYYY') : 'Not recorded'}
        onPress={editClient}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
