import { useNavigation } from '@react-navigation/native';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useIsOnline, useRecords } from '../../../hooks/useStore';
import { hasFailedEmail, sortByStart } from '../../../utils/appointments';
import { RequestCard } from './RequestCard';

interface CalendarNoticeProps {
  hasHours: boolean;
  isWeekEmpty: boolean;
  /** An ISO timestamp. */
  now: string;
}

/** The one thing under the week that most needs the artist's attention. */
export function CalendarNotice({ hasHours, isWeekEmpty, now }: CalendarNoticeProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const upcoming = sortByStart(useRecords('appointments').filter(({ end }) => end > now));
  const requests = upcoming.filter(({ status }) => status === 'requested');
  const [request] = requests;
  const appointmentId = upcoming.find(hasFailedEmail)?.id;

  // Every action here needs a connection, and the offline indicator takes this position.
  if (!isOnline) return null;
  if (request) return <RequestCard request={request} requests={requests} />;
  if (appointmentId) {
    const onPress = () => navigation.navigate('Appointment', { appointmentId });
    return (
      <NoticeBanner
        tone="danger"
        message="An e-mail about a booking didn't go out."
        action={{ label: 'View', onPress }}
      />
    );
  }
  if (!hasHours) {
    return (
      <NoticeBanner
        icon="clock-outline"
        title="When do you work?"
        message="Add hours to take bookings."
        action={{ label: 'Set hours', onPress: () => navigation.navigate('Availability') }}
      />
    );
  }
  if (!isWeekEmpty) return null;
  return (
    <NoticeBanner icon="gesture-tap" message="Nothing booked this week. Tap a time to book." />
  );
}
