import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ScalePressable } from '../../../components/ScalePressable';
import { StatusLabel } from '../../../components/StatusLabel';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { colors, radii, spacing } from '../../../config/theme';
import { useRecord } from '../../../hooks/useStore';
import { useTimeZone } from '../../../hooks/useTimeZone';
import type { Appointment } from '../../../types/api.generated';
import { getClientName } from '../../../utils/appointments';
import { formatDayAndTime } from '../../../utils/dateTime';
import { ClientAvatar } from '../../clients/ClientAvatar';
import { useAppointmentRequests } from '../useAppointmentRequests';
import { AppointmentListSheet } from './AppointmentListSheet';

interface RequestCardProps {
  request: Appointment;
  /** Every pending request, including the one shown. */
  requests: Appointment[];
}

export function RequestCard({ request, requests }: RequestCardProps) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const client = useRecord('clients', request.clientId);
  const { isPending, changeAppointment } = useAppointmentRequests(request.id);
  const [isListVisible, setIsListVisible] = useState(false);
  const isLargeText = useIsLargeText();
  const clientName = getClientName(client);
  const summary = `${formatDayAndTime(request.start, timeZone)} · ${request.serviceName}`;
  const otherCount = requests.length - 1;

  function openRequests() {
    if (otherCount > 0) setIsListVisible(true);
    else navigation.navigate('Appointment', { appointmentId: request.id });
  }

  return (
    <View style={styles.card}>
      <ScalePressable
        accessibilityLabel={`Request 1 of ${requests.length}: ${clientName}, ${summary}`}
        pressedScale={0.98}
        onPress={openRequests}
        style={styles.summary}
      >
        {client && !isLargeText && <ClientAvatar client={client} />}
        <View style={styles.texts}>
          <AppText font="semiBold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {clientName}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {summary}
          </AppText>
          <View style={styles.status}>
            <StatusLabel status="requested" />
            {otherCount > 0 && (
              <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
                +{otherCount} more
              </AppText>
            )}
          </View>
        </View>
      </ScalePressable>
      <ActionButton
        label="Confirm"
        accessibilityLabel={`Confirm ${clientName}`}
        variant="light"
        isCompact
        isLoading={isPending}
        onPress={() => changeAppointment({ status: 'confirmed' }, `${clientName} is confirmed`)}
      />
      <AppointmentListSheet
        isVisible={isListVisible}
        title="Requests"
        appointments={requests}
        hasDates
        onClose={() => setIsListVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
