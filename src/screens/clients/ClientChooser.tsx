import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useAppDispatch } from '../../hooks/useStore';
import { saveRecord } from '../../store';
import { collapseWhitespace } from '../../utils/personNames';
import { ClientAvatar } from './ClientAvatar';
import { MAX_NAME_LENGTH } from './clientSchema';
import { useClientSearch } from './useClientSearch';

export interface ClientChooserProps {
  /** null selects "Mine". */
  selectedClientId?: string | null;
  isMineAllowed?: boolean;
  onSelect(clientId: string | null): void;
}

function RowIcon({ name }: { name: IconName }) {
  return (
    <View style={styles.rowIcon}>
      <Icon name={name} color="accent" />
    </View>
  );
}

/** A searchable list of clients that can also add one by name. */
export function ClientChooser({
  selectedClientId,
  isMineAllowed = true,
  onSelect,
}: ClientChooserProps) {
  const dispatch = useAppDispatch();
  const { query, setQuery, matchingClients, clientCount } = useClientSearch();
  const newName = collapseWhitespace(query);
  // A search for a phone number or an e-mail address is not a name.
  const canAdd = /^[^@]*\p{L}[^@]*$/u.test(newName) && newName.length <= MAX_NAME_LENGTH;

  function renderCheckMark(clientId: string | null) {
    return clientId === selectedClientId ? <Icon name="check-circle" color="accent" /> : null;
  }

  function addClient() {
    const client = dispatch(saveRecord('clients', { name: newName }));
    setQuery('');
    onSelect(client.id);
  }

  const mineRow = isMineAllowed && newName === '' && (
    <ListRow
      title="Mine"
      subtitle="Not for a client"
      accessibilityLabel="Mine"
      leading={<RowIcon name="account-heart-outline" />}
      trailing={renderCheckMark(null)}
      onPress={() => onSelect(null)}
    />
  );
  const addRow = canAdd && (
    <ListRow
      title={`Add “${newName}”`}
      subtitle="As a new client"
      leading={<RowIcon name="account-plus-outline" />}
      trailing={null}
      onPress={addClient}
    />
  );

  return (
    <>
      <SearchField
        placeholder="Search or add a client"
        autoCapitalize="words"
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.list}>
        <FlashList
          data={matchingClients}
          extraData={selectedClientId}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={mineRow || null}
          ListEmptyComponent={
            canAdd ? null : (
              <EmptyState
                icon="account-plus-outline"
                title={clientCount === 0 ? 'No clients yet' : 'No matching clients'}
                message="Type a name above to add one."
              />
            )
          }
          ListFooterComponent={addRow || null}
          renderItem={({ item: client }) => (
            <ListRow
              title={client.name}
              subtitle={client.phone ?? client.email ?? undefined}
              accessibilityLabel={client.name}
              leading={<ClientAvatar client={client} />}
              trailing={renderCheckMark(client.id)}
              onPress={() => onSelect(client.id)}
            />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.lg },
  rowIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentMuted,
  },
});
