import { Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import { NoticeBanner } from '../../components/NoticeBanner';
import { usePermission } from '../../hooks/usePermission';
import { useDeviceServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectConnections } from '../../store/connectionSelectors';
import { connectDeviceCalendar, disconnectDevice } from '../../store/thunks/calendarConnections';
import { ConnectionButtons } from './ConnectionButtons';
import { ConnectionCard } from './ConnectionCard';

const NAME = Platform.OS === 'ios' ? 'Apple Calendar' : 'Phone calendar';

export function DeviceCalendarCard() {
  const { calendar, openSystemSettings } = useDeviceServices();
  const dispatch = useAppDispatch();
  const { permission, requestPermission } = usePermission(calendar);
  const { preferences, calendars, isDeviceAccessRevoked, deviceError } =
    useAppSelector(selectConnections);
  const connectionId = preferences?.calendarConnectionId;
  const connectedStatus = isDeviceAccessRevoked ? 'revoked' : 'connected';
  const status = connectionId ? connectedStatus : 'disconnected';
  const isRefused = permission !== null && !['granted', 'undetermined'].includes(permission);

  async function connectCalendar() {
    if ((await requestPermission()) === 'granted') await dispatch(connectDeviceCalendar(calendar));
  }

  async function disconnectCalendar() {
    if (connectionId) await dispatch(disconnectDevice(calendar, connectionId));
  }

  return (
    <ConnectionCard
      name={NAME}
      icon="calendar-month-outline"
      status={status}
      lastSyncedAt={
        calendars?.devices.find(({ deviceId }) => deviceId === connectionId)?.lastSyncedAt
      }
    >
      {status === 'disconnected' && (
        <AppText variant="small" color="textSecondary">
          Uses the calendars on this phone. Syncs while Lashline is open, and in the background when
          your phone allows it.
        </AppText>
      )}
      {(status === 'revoked' || isRefused) && (
        <NoticeBanner
          tone="warning"
          message="Lashline needs full calendar access. Until then, this phone's events don't block bookings."
          action={{ label: 'Settings', onPress: openSystemSettings }}
        />
      )}
      {status === 'connected' && !!deviceError && (
        <NoticeBanner tone="warning" title="The last sync failed" message={deviceError} />
      )}
      <ConnectionButtons
        calendarName={NAME}
        status={status}
        onConnect={connectCalendar}
        onDisconnect={disconnectCalendar}
      />
    </ConnectionCard>
  );
}
