import { useState } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useRecord } from '../../hooks/useStore';
import { ClientPickerSheet } from '../clients/ClientPickerSheet';

interface SaveToRowProps {
  /** null stands for "Mine". */
  clientId: string | null;
  onChange(clientId: string | null): void;
}

export function SaveToRow({ clientId, onChange }: SaveToRowProps) {
  const client = useRecord('clients', clientId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon="account-outline"
          title="Save to"
          value={client?.name ?? 'Mine'}
          onPress={() => setIsPickerVisible(true)}
        />
      </ListCard>
      <ClientPickerSheet
        isVisible={isPickerVisible}
        selectedClientId={clientId}
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
