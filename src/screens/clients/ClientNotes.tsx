import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { spacing } from '../../config/theme';
import type { Client } from '../../types/api.generated';
import { formatDate } from '../../utils/dateTime';

interface ClientNotesProps {
  client: Client;
}

export function AllergyNotice({ client: { allergies } }: ClientNotesProps) {
  if (allergies === '') return null;
  return <NoticeBanner tone="warning" title="Allergies" message={allergies} />;
}

/** The client's notes and patch test. */
export function ClientNotes({ client: { id, notes, patchTestDate } }: ClientNotesProps) {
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
