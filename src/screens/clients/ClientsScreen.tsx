import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SearchField } from '../../components/SearchField';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { TabHeader } from '../../components/TabHeader';
import { useBottomClearance } from '../../components/useBottomClearance';
import { sizes, spacing } from '../../config/theme';
import { useAppDispatch, useIsFirstSyncPending } from '../../hooks/useStore';
import { synchronize } from '../../store';
import type { TabScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/formatCount';
import { ClientRow } from './ClientRow';
import { useClientSearch } from './useClientSearch';

const SKELETON_ROW_KEYS = [1, 2, 3, 4, 5];

export function ClientsScreen({ navigation }: TabScreenProps<'Clients'>) {
  const dispatch = useAppDispatch();
  const { query, setQuery, matchingClients, clientCount } = useClientSearch();
  const isFirstSyncPending = useIsFirstSyncPending();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom = useBottomClearance();
  const addClient = () => navigation.navigate('ClientForm');

  async function refreshClients() {
    setIsRefreshing(true);
    await dispatch(synchronize());
    setIsRefreshing(false);
  }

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
          {isFirstSyncPending ? (
            SKELETON_ROW_KEYS.map((key) => <SkeletonBlock key={key} height={64} />)
          ) : (
            <EmptyState
              title="No clients yet"
              message="Keep each client's maps, looks, notes and appointments in one place."
              action={{ label: 'Add a client', icon: 'plus', onPress: addClient }}
            />
          )}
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
            refreshing={isRefreshing}
            onRefresh={refreshClients}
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
  search: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
