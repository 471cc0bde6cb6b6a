import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useBottomInset } from '../../components/useBottomClearance';
import { sizes, spacing } from '../../config/theme';
import { ClientChooser } from '../clients/ClientChooser';
import { ClientHeader } from '../clients/ClientHeader';
import { AllergyNotice, ClientNotes } from '../clients/ClientNotes';
import { ClientPickerSheet } from '../clients/ClientPickerSheet';
import { StudioRequestNotice } from './StudioRequestNotice';
import { useChangeClient } from './useChangeClient';
import type { ConsultationSession } from './useConsultation';

interface ClientStepProps {
  session: ConsultationSession;
}

export function ClientStep({ session }: ClientStepProps) {
  const { client, appointment, saveProgress } = session;
  const navigation = useNavigation();
  const changeClient = useChangeClient(session);
  const paddingBottom = useBottomInset();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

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
