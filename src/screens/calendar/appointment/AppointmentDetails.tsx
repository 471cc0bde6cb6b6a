import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { InlineMessage } from '../../../components/InlineMessage';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { spacing } from '../../../config/theme';
import { useIsOnline, useRecord } from '../../../hooks/useStore';
import { OFFLINE_MESSAGE } from '../../../services/api/errors';
import type { Appointment } from '../../../types/api.generated';
import { AppointmentBanners } from './AppointmentBanners';
import { AppointmentSummary } from './AppointmentSummary';
import { NextVisitSection } from './NextVisitSection';
import { NotesField } from './NotesField';
import { PlannedSet } from './PlannedSet';
import { StudioConsultation } from './StudioConsultation';
import { useStatusActions } from './useStatusActions';

interface AppointmentDetailsProps {
  appointment: Appointment;
}

export function AppointmentDetails({ appointment }: AppointmentDetailsProps) {
  const isOnline = useIsOnline();
  const client = useRecord('clients', appointment.clientId);
  const consultation = useRecord('consultations', appointment.consultationId);
  const { primary, secondary, others, isPending } = useStatusActions(appointment, client);
  const { source, status } = appointment;
  const isDisabled = !isOnline || isPending;

  return (
    <>
      <ScreenScrollView>
        <AppointmentSummary appointment={appointment} client={client} />
        <AppointmentBanners appointment={appointment} client={client} />
        {consultation && source === 'studio' && <StudioConsultation consultation={consultation} />}
        {client && <PlannedSet appointment={appointment} clientId={client.id} />}
        {client && (status === 'confirmed' || status === 'done') && (
          <NextVisitSection appointment={appointment} />
        )}
        <NotesField appointment={appointment} />
        <ListCard>
          {others.map(({ label, ...rowProps }) => (
            <ListRow
              key={label}
              title={label}
              trailing={null}
              isDisabled={isDisabled}
              {...rowProps}
            />
          ))}
        </ListCard>
      </ScreenScrollView>
      <ScreenFooter>
        {!isOnline && <InlineMessage message={OFFLINE_MESSAGE} />}
        <View style={styles.buttons}>
          {secondary && (
            <ActionButton
              label={secondary.label}
              variant="secondary"
              isExpanded
              isDisabled={isDisabled}
              onPress={secondary.onPress}
            />
          )}
          <ActionButton
            label={primary.label}
            isExpanded
            isDisabled={isDisabled}
            onPress={primary.onPress}
          />
        </View>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
