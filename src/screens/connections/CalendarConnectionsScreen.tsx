import { useEffect } from 'react';
import { AppText } from '../../components/AppText';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntroduction } from '../../components/ScreenIntroduction';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDeviceServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../hooks/useStore';
import { OFFLINE_MESSAGE } from '../../services/api/errors';
import { selectConnections } from '../../store/connectionSelectors';
import { loadCalendars, syncCalendars } from '../../store/thunks/calendarSync';
import { DeviceCalendarCard } from './DeviceCalendarCard';
import { GoogleCalendarCard } from './GoogleCalendarCard';
import { OtherPhones } from './OtherPhones';

const CARD_HEIGHT = 180;

export function CalendarConnectionsScreen() {
  const { calendar } = useDeviceServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { isRunning, runAction } = useAsyncAction();
  const { calendars, preferences, loadError } = useAppSelector(selectConnections);
  const isAnyConnected =
    calendars?.google.status === 'connected' || !!preferences?.calendarConnectionId;
  const errorMessage = isOnline ? loadError : OFFLINE_MESSAGE;
  const syncNow = () => runAction(() => dispatch(syncCalendars(calendar)));

  useEffect(() => {
    void dispatch(loadCalendars());
  }, [dispatch]);

  function renderConnections() {
    if (!calendars && errorMessage) return <ErrorState message={errorMessage} onRetry={syncNow} />;
    if (!calendars) {
      return (
        <>
          <SkeletonBlock height={CARD_HEIGHT} />
          <SkeletonBlock height={CARD_HEIGHT} />
        </>
      );
    }
    return (
      <>
        {!!errorMessage && (
          <NoticeBanner
            tone="warning"
            message={errorMessage}
            action={{ label: 'Retry', onPress: syncNow }}
          />
        )}
        <GoogleCalendarCard connection={calendars.google} />
        <DeviceCalendarCard />
        <OtherPhones />
        <AppText variant="small" color="textTertiary" align="center">
          Lashline keeps only the times of your events.
        </AppText>
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Calendar connections"
        actions={
          isAnyConnected && (
            <IconButton
              icon="sync"
              accessibilityLabel="Sync now"
              isDisabled={!isOnline || isRunning}
              onPress={syncNow}
            />
          )
        }
      />
      <ScreenScrollView>
        <ScreenIntroduction
          title="Never"
          emphasis="double-booked"
          message="Appointments appear in your calendar, and clients can't book over your own plans."
        />
        {renderConnections()}
      </ScreenScrollView>
    </Screen>
  );
}
