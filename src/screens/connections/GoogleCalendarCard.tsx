import { AppText } from '../../components/AppText';
import { NoticeBanner } from '../../components/NoticeBanner';
import { showToast } from '../../components/ToastBanner';
import { useDeviceServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectConnections } from '../../store/connectionSelectors';
import { connectGoogle, disconnectGoogle } from '../../store/thunks/calendarConnections';
import type { CalendarConnections } from '../../types/api.generated';
import { ConnectionButtons } from './ConnectionButtons';
import { ConnectionCard } from './ConnectionCard';

interface GoogleCalendarCardProps {
  connection: CalendarConnections['google'];
}

const NAME = 'Google Calendar';

export function GoogleCalendarCard({ connection }: GoogleCalendarCardProps) {
  const { status, lastSyncedAt } = connection;
  const { openAuthSession } = useDeviceServices();
  const dispatch = useAppDispatch();
  const { googleError } = useAppSelector(selectConnections);

  async function connectCalendar() {
    const isConnected = await dispatch(connectGoogle(openAuthSession));
    if (!isConnected) showToast("Google Calendar wasn't connected.", 'info');
  }

  return (
    <ConnectionCard name={NAME} icon="google" status={status} lastSyncedAt={lastSyncedAt}>
      {status === 'disconnected' && (
        <AppText variant="small" color="textSecondary">
          Stays in step around the clock, even when your phone is off.
        </AppText>
      )}
      {status === 'revoked' && (
        <NoticeBanner
          tone="warning"
          message="Lashline's access has ended, so your Google events don't block bookings until you reconnect."
        />
      )}
      {status === 'connected' && !!googleError && (
        <NoticeBanner
          tone="warning"
          title="The last sync failed"
          message={`${googleError} Your earlier busy times still apply.`}
        />
      )}
      {status === 'not-set-up' ? (
        <AppText variant="small" color="textSecondary">
          Google Calendar isn't set up for Lashline yet. If your Google account is on this phone,
          connect your phone's calendar instead.
        </AppText>
      ) : (
        <ConnectionButtons
          calendarName={NAME}
          status={status}
          onConnect={connectCalendar}
          onDisconnect={() => dispatch(disconnectGoogle())}
        />
      )}
    </ConnectionCard>
  );
}
