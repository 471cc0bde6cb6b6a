import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { useConfirm } from '../../components/ConfirmationAlert';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useBottomInset } from '../../components/useBottomClearance';
import { sizes, spacing } from '../../config/theme';
import { useAppDispatch } from '../../hooks/useStore';
import { updateRecord } from '../../store';
import { ClientChooser } from '../clients/ClientChooser';
import { ClientHeader } from '../clients/ClientHeader';
import { AllergyNotice, ClientNotes } from '../clients/ClientNotes';
import { ClientPickerSheet } from '../clients/ClientPickerSheet';
import { StudioRequestNotice } from './StudioRequestNotice';
import type { ConsultationSession } from './useConsultation';

interface ClientStepProps {
  session: ConsultationSession;
}

export function ClientStep({ session }: ClientStepProps) {
  const { client, photo, look, map, appointment, saveProgress } = session;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const paddingBottom = useBottomInset();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  async function changeClient(clientId: string | null) {
    if (clientId === client?.id) return;
    if (photo || map) {
      const isConfirmed = await confirm({
        title: 'Move this consultation?',
        message: 'Its photo, analysis, look and map move to the other client too.',
        confirmLabel: 'Move',
      });
      if (!isConfirmed) return;
    }
    if (photo) dispatch(updateRecord('photos', photo.id, { clientId }));
    if (look) dispatch(updateRecord('looks', look.id, { clientId }));
    if (map) dispatch(updateRecord('maps', map.id, { clientId }));
    saveProgress({ clientId });
  }

  if (!client) {
    return (
      <View style={[styles.chooser, { paddingBottom }]}>
        <AppText variant="heading" role="heading">
          Who is this for?
        </AppText>
        <ClientChooser isMineAllowed={false} onSelect={(clientId) => saveProgress({ clientId })} />
      </View>
    );
  }

  return (
    <>
      <ScreenScrollView>
        <ClientHeader client={client} />
        {appointment?.source === 'studio' && <StudioRequestNotice session={session} />}
        <AllergyNotice client={client} />
        <ClientNotes client={client} />
        <ListCard>
          <ListRow
            icon="pencil-outline"
            title="Edit details"
            subtitle={client.email ? undefined : 'Add an e-mail address for the confirmation'}
            onPress={() => navigation.navigate('ClientForm', { clientId: client.id })}
          />
          {!appointment && (
            <ListRow
              icon="account-switch-outline"
              title="Change client"
              onPress={() => setIsPickerVisible(true)}
            />
          )}
        </ListCard>
      </ScreenScrollView>
      <ScreenFooter>
        <ActionButton
          label="Next: photo"
          onPress={() => saveProgress({ currentStep: 'capture' })}
        />
      </ScreenFooter>
      <ClientPickerSheet
        isVisible={isPickerVisible}
        title="Change client"
        isMineAllowed={false}
        selectedClientId={client.id}
        onSelect={changeClient}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chooser: {
    flex: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
});
