import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { showToast } from '../../components/ToastBanner';
import { useAppStore } from '../../hooks/useStore';
import { updateAnalysis } from '../../services/api/analyses';
import { getErrorMessage } from '../../services/api/errors';
import { selectRecord, waitUntilUploaded, writeOnline } from '../../store';
import type { Analysis } from '../../types/api.generated';
import { ClientPickerSheet } from '../clients/ClientPickerSheet';

interface SaveToClientButtonProps {
  analysis: Analysis;
  style?: StyleProp<ViewStyle>;
}

export function SaveToClientButton({ analysis, style }: SaveToClientButtonProps) {
  const store = useAppStore();
  const [isPicking, setIsPicking] = useState(false);

  async function saveToClient(clientId: string | null) {
    try {
      await store.dispatch(waitUntilUploaded('clients', clientId));
      await store.dispatch(
        writeOnline('analyses', (api) => updateAnalysis(api, analysis.id, { clientId })),
      );
      const client = selectRecord(store.getState(), 'clients', clientId);
      if (client) showToast(`Saved to ${client.name}`);
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  return (
    <>
      <ActionButton
        label={analysis.clientId ? 'Change client' : 'Save to client'}
        variant="secondary"
        isCompact
        onPress={() => setIsPicking(true)}
        style={style}
      />
      <ClientPickerSheet
        isVisible={isPicking}
        title="Save to client"
        selectedClientId={analysis.clientId}
        isMineAllowed={false}
        onSelect={saveToClient}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
