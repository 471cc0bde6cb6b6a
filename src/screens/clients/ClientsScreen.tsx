import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SearchField } from '../../components/SearchField';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { TabHeader } from '../../components/TabHeader';
import { useBottomClearance } from '../../components/useBottomClearance';
import { radii, sizes, spacing } from '../../config/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { TabScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/formatCount';
import { FirstSyncGate } from '../shared/FirstSyncGate';
import { ClientRow } from './ClientRow';
import { useClientSearch } from './useClientSearch';

const SKELETON_ROW_KEYS = [1, 2, 3, 4, 5];

function ClientListSkeleton() {
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock height={48} radius={radii.field} />
      {SKELETON_ROW_KEYS.map((key) => (
        <SkeletonBlock key={key} height={68} />
      ))}
    </View>
  );
}

export function ClientsScreen({ navigation }: TabScreenProps<'Clients'>) {
  const { query, setQuery, matchingClients, clientCount } = useClientSearch();
  const pullToRefresh = usePullToRefresh();
  const paddingBottom = useBottomClearance();
  const addClient = () => navigation.navigate('ClientForm');

  return (
    <Screen>
      <TabHeader
        title="Clients"
        actions={
          <IconButton
            icon="plus"
            variant="primary"
            accessibilityLabel="New client"
            onPress={addClient}
          />
        }
      />
      {clientCount === 0 ? (
        <ScreenScrollView>
          <FirstSyncGate
            skeleton={<ClientListSkeleton />}
            errorDetail="Your clients haven't loaded yet."
          >
            <EmptyState
              title="No clients yet"
              message="Keep each client's maps, looks, notes and appointments in one place."
              action={{ label: 'Add a client', icon: 'plus', onPress: addClient }}
            />
          </FirstSyncGate>
        </ScreenScrollView>
      ) : (
        <>
          <View style={styles.search}>
            <SearchField
              placeholder={`Search ${formatCount(clientCount, 'client')}`}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <FlashList
            data={matchingClients}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            {...pullToRefresh}
            contentContainerStyle={{ paddingBottom }}
            renderItem={({ item: client }) => (
              <ClientRow
                client={client}
                onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="account-search-outline"
                title="No matching clients"
                message="Try a name, an e-mail address or a phone number."
              />
            }
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  search: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
