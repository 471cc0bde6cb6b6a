import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDeviceServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import { selectConnections } from '../../store/connectionSelectors';
import { disconnectDevice } from '../../store/thunks/calendarConnections';
import { formatDayAndTime } from '../../utils/dateTime';

/** A replaced phone's last busy times would otherwise block bookings for good. */
export function OtherPhones() {
  const { calendar } = useDeviceServices();
  const dispatch = useAppDispatch();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const { isRunning, runAction } = useAsyncAction();
  const { calendars, preferences } = useAppSelector(selectConnections);
  const phones = calendars?.devices.filter(
    ({ deviceId }) => deviceId !== preferences?.calendarConnectionId,
  );
  if (!phones?.length) return null;

  return (
    <>
      <SectionHeader title="Other phones" />
      <AppText variant="small" color="textSecondary">
        Their events still block bookings. Remove a phone that you no longer use.
      </AppText>
      <ListCard>
        {phones.map(({ deviceId, lastSyncedAt }) => {
          const subtitle = `Last synced: ${formatDayAndTime(lastSyncedAt, timeZone)}`;
          return (
            <ListRow
              key={deviceId}
              icon="cellphone"
              title="Another phone"
              subtitle={subtitle}
              trailing={
                <IconButton
                  icon="trash-can-outline"
                  accessibilityLabel={`Remove phone. ${subtitle}`}
                  variant="plain"
                  color="textSecondary"
                  isDisabled={!isOnline || isRunning}
                  onPress={() => runAction(() => dispatch(disconnectDevice(calendar, deviceId)))}
                />
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}
