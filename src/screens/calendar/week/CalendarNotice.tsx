import { useNavigation } from '@react-navigation/native';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useAvailability, useIsOnline, useRecords } from '../../../hooks/useStore';
import { useTimeZone } from '../../../hooks/useTimeZone';
import { hasFailedEmail, isActive, sortByStart } from '../../../utils/appointments';
import { formatDayAndTime, getLocalDate } from '../../../utils/dateTime';
import { isInTimeOff } from '../../../utils/openingHours';
import { RequestCard } from './RequestCard';
import { TimeOffNotice } from './TimeOffNotice';
import type { DayLayout } from './weekLayout';

interface CalendarNoticeProps {
  days: DayLayout[];
  /** An ISO timestamp. */
  now: string;
  onChangeDate(date: string): void;
}

/** The one thing under the week that most needs the artist's attention. */
export function CalendarNotice({ days, now, onChangeDate }: CalendarNoticeProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const timeZone = useTimeZone();
  const availability = useAvailability();
  const upcoming = sortByStart(useRecords('appointments').filter(({ end }) => end > now));

  // The offline indicator takes this position.
  if (!isOnline) return null;

  const requests = upcoming.filter(({ status }) => status === 'requested');
  if (requests[0]) return <RequestCard request={requests[0]} requests={requests} />;

  const appointmentId = upcoming.find(hasFailedEmail)?.id;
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

  if (!availability?.weekly.length) {
    return (
      <NoticeBanner
        icon="clock-outline"
        title="When do you work?"
        message="Add hours to take bookings."
        action={{ label: 'Set hours', onPress: () => navigation.navigate('Availability') }}
      />
    );
  }

  const active = upcoming.filter(isActive);
  const conflicts = active.filter(({ start }) => isInTimeOff(availability, start));
  if (conflicts.length > 0) return <TimeOffNotice appointments={conflicts} />;

  const today = getLocalDate(now, timeZone);
  const remainingDays = days.filter(({ date }) => date >= today);
  const [firstDay] = remainingDays;
  if (!firstDay || remainingDays.some((day) => day.appointmentBlocks.length > 0)) return null;

  const next = active.find(({ start }) => getLocalDate(start, timeZone) > firstDay.date);
  if (next) {
    return (
      <NoticeBanner
        icon="calendar-arrow-right"
        message={`Next booking: ${formatDayAndTime(next.start, timeZone)}`}
        action={{ label: 'Show', onPress: () => onChangeDate(getLocalDate(next.start, timeZone)) }}
      />
    );
  }
  return <NoticeBanner icon="gesture-tap" message="Tap a free time to book a client." />;
}
