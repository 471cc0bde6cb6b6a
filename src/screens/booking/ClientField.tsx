import { useState } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import type { Client } from '../../types/api.generated';
import { ClientAvatar } from '../clients/ClientAvatar';
import { ClientPickerSheet } from '../clients/ClientPickerSheet';
import { MissingEmailNotice } from './MissingEmailNotice';

interface ClientFieldProps {
  client: Client | undefined;
  /** Omit it to show a client that cannot be changed. */
  onSelect?(clientId: string | null): void;
}

export function ClientField({ client, onSelect }: ClientFieldProps) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = onSelect && (() => setIsPickerVisible(true));

  return (
    <>
      <ListCard>
        {client ? (
          <ListRow
            leading={<ClientAvatar client={client} />}
            title={client.name}
            subtitle={client.email ?? undefined}
            onPress={openPicker}
          />
        ) : (
          <ListRow icon="account-search-outline" title="Choose a client" onPress={openPicker} />
        )}
      </ListCard>
      {client?.email === null && <MissingEmailNotice clientId={client.id} />}
      <ClientPickerSheet
        isVisible={isPickerVisible}
        title="Who is it for?"
        isMineAllowed={false}
        selectedClientId={client?.id}
        onSelect={(clientId) => onSelect?.(clientId)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
