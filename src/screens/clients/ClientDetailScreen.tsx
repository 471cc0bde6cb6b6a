import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { spacing } from '../../config/theme';
import { useAppSelector, useRecord } from '../../hooks/useStore';
import { selectHasAllRecords } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { CacheGate } from '../shared/CacheGate';
import { ClientDetailSkeleton } from './ClientDetailSkeleton';
import { ClientHeader } from './ClientHeader';
import { ClientOverview } from './ClientOverview';
import { ClientSection } from './ClientSection';
import { ContactButtons } from './ContactButtons';
import { useClientRecords } from './useClientRecords';
import { useDeleteClient } from './useDeleteClient';

const SECTIONS = [
  { name: 'overview', label: 'Overview' },
  { name: 'looks', label: 'Looks' },
  { name: 'maps', label: 'Maps' },
  { name: 'analyses', label: 'Analyses' },
  { name: 'inspirations', label: 'Inspiration' },
  { name: 'appointments', label: 'Appointments' },
] as const;

function ClientDetail({ navigation, route }: ScreenProps<'ClientDetail'>) {
  const { clientId } = route.params;
  const client = useRecord('clients', clientId);
  const records = useClientRecords(clientId);
  const hasAllRecords = useAppSelector(selectHasAllRecords);
  const deleteClient = useDeleteClient();
  const [section, setSection] = useState<(typeof SECTIONS)[number]['name']>('overview');

  if (!client) {
    return (
      <>
        <ScreenHeader />
        <EmptyState icon="account-off-outline" title="This client has been deleted" />
      </>
    );
  }

  return (
    <>
      <ScreenHeader
        actions={
          <>
            <ContactButtons client={client} />
            <IconButton
              icon="pencil-outline"
              accessibilityLabel="Edit client"
              onPress={() => navigation.navigate('ClientForm', { clientId })}
            />
          </>
        }
      />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ClientHeader client={client} />
        {!hasAllRecords && (
          <NoticeBanner
            icon="cloud-download-outline"
            message="Their history hasn't finished loading yet."
          />
        )}
        <ChipRow>
          {SECTIONS.map(({ name, label }) => (
            <ChoiceChip
              key={name}
              label={label}
              isSelected={name === section}
              onPress={() => setSection(name)}
            />
          ))}
        </ChipRow>
        {section === 'overview' ? (
          <>
            <ClientOverview client={client} records={records} />
            <ListCard>
              <ListRow
                icon="trash-can-outline"
                title="Delete client"
                isDestructive
                trailing={null}
                onPress={async () => (await deleteClient(client)) && navigation.goBack()}
              />
            </ListCard>
          </>
        ) : (
          <ClientSection key={section} clientId={clientId} name={section} records={records} />
        )}
      </ScreenScrollView>
      <ScreenFooter isRow>
        <ActionButton
          label="Book"
          icon="calendar-plus-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Booking', { clientId })}
        />
        <ActionButton
          label="Start consultation"
          isExpanded
          onPress={() => navigation.navigate('Consultation', { clientId })}
        />
      </ScreenFooter>
    </>
  );
}

export function ClientDetailScreen(props: ScreenProps<'ClientDetail'>) {
  return (
    <Screen>
      <CacheGate skeleton={<ClientDetailSkeleton />}>
        <ClientDetail {...props} />
      </CacheGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0 },
});
