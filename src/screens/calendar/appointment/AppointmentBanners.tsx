import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { spacing } from '../../../config/theme';
import { useAvailability } from '../../../hooks/useStore';
import { useTimeZone } from '../../../hooks/useTimeZone';
import type { Appointment, Client, EmailLog } from '../../../types/api.generated';
import { hasAllergies } from '../../../utils/allergies';
import { FAILED_EMAIL_LABEL, isActive } from '../../../utils/appointments';
import { getLocalDate } from '../../../utils/dateTime';
import { isTimeOff } from '../../../utils/openingHours';
import { MissingEmailNotice } from '../../booking/MissingEmailNotice';
import { useAppointmentRequests } from '../useAppointmentRequests';
import { findPatchTestProblem } from './patchTest';

interface AppointmentBannersProps {
  appointment: Appointment;
  client: Client | undefined;
}

function describeFailedEmails(failedLogs: EmailLog[]): string {
  const recipients = [...new Set(failedLogs.map(({ to }) => to))].join(' or ');
  return `We couldn't reach ${recipients}. The booking is unaffected.`;
}

export function AppointmentBanners({ appointment, client }: AppointmentBannersProps) {
  const navigation = useNavigation();
  const date = getLocalDate(appointment.start, useTimeZone());
  const availability = useAvailability();
  const { isPending, resendEmails } = useAppointmentRequests(appointment.id);
  const failedLogs = appointment.emailLogs.filter(({ state }) => state === 'failed');
  const expectedClient = isActive(appointment) ? client : undefined;
  const patchTestProblem =
    expectedClient && findPatchTestProblem(expectedClient.patchTestDate, date);
  const editClient = () => navigation.navigate('ClientForm', { clientId: client?.id });

  const banners = [
    failedLogs.length > 0 && (
      <NoticeBanner
        key="email"
        tone="danger"
        title={FAILED_EMAIL_LABEL}
        message={describeFailedEmails(failedLogs)}
        action={isPending ? undefined : { label: 'Resend', onPress: resendEmails }}
      />
    ),
    isActive(appointment) && availability && isTimeOff(availability, date) && (
      <NoticeBanner key="timeOff" tone="warning" icon="beach" message="This is in your time off." />
    ),
    expectedClient && hasAllergies(expectedClient) && (
      <NoticeBanner
        key="allergies"
        tone="warning"
        title="Allergies"
        message={expectedClient.allergies}
      />
    ),
    patchTestProblem && (
      <NoticeBanner
        key="patchTest"
        tone="warning"
        icon="test-tube"
        message={patchTestProblem}
        action={{ label: 'Record', onPress: editClient }}
      />
    ),
    expectedClient?.email === null && (
      <MissingEmailNotice key="address" clientId={expectedClient.id} />
    ),
  ].filter(Boolean);

  return banners.length > 0 && <View style={styles.banners}>{banners}</View>;
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});
