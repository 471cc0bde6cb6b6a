import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenIntroduction } from '../../components/ScreenIntroduction';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePermission } from '../../hooks/usePermission';
import { useDeviceServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { DevicePreferences } from '../../services/device/preferences';
import { selectPreferences } from '../../store/connectionSelectors';
import { updatePreferences } from '../../store/thunks/preferences';
import { DAY_MINUTES } from '../../utils/reminders';
import { UpcomingReminders } from './UpcomingReminders';

const LEAD_TIMES = [
  { minutes: 15, label: '15 min' },
  { minutes: 30, label: '30 min' },
  { minutes: 60, label: '1 hour' },
  { minutes: 120, label: '2 hours' },
  { minutes: DAY_MINUTES, label: '1 day' },
];

export function NotificationsScreen() {
  const { notifications, openSystemSettings } = useDeviceServices();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const { permission, requestPermission } = usePermission(notifications);
  const { runAction } = useAsyncAction();
  const isAllowed = permission === 'granted' || permission === 'limited';
  const isOn = isAllowed && !!preferences?.areRemindersOn;
  const leadMinutes = preferences?.reminderLeadMinutes ?? [];

  const savePreferences = (changes: Partial<DevicePreferences>) =>
    runAction(() => dispatch(updatePreferences(changes)));

  // The choice is kept after a refusal, so that allowing notifications in Settings completes it.
  async function switchReminders(areRemindersOn: boolean) {
    if (areRemindersOn) await requestPermission();
    await savePreferences({ areRemindersOn });
  }

  function toggleLeadTime(minutes: number) {
    const otherMinutes = leadMinutes.filter((value) => value !== minutes);
    const reminderLeadMinutes = leadMinutes.includes(minutes)
      ? otherMinutes
      : [...otherMinutes, minutes];
    if (reminderLeadMinutes.length > 0) void savePreferences({ reminderLeadMinutes });
  }

  return (
    <Screen>
      <ScreenHeader title="Notifications" />
      <ScreenScrollView>
        <ScreenIntroduction
          title="Ready for"
          emphasis="every client"
          message="Get a reminder on this phone before each appointment."
        />
        {(permission === 'denied' || permission === 'blocked') && (
          <NoticeBanner
            tone="warning"
            message="Notifications are off for Lashline. Allow them in Settings to get reminders."
            action={{ label: 'Settings', onPress: openSystemSettings }}
          />
        )}
        <ListCard>
          <SwitchRow
            icon="bell-outline"
            title="Appointment reminders"
            value={isOn}
            isDisabled={!preferences || !permission}
            onValueChange={switchReminders}
          />
        </ListCard>
        {isOn && (
          <>
            <Card>
              <AppText variant="label">How long before? Pick one or more.</AppText>
              <ChipRow isWrapped>
                {LEAD_TIMES.map(({ minutes, label }) => (
                  <ChoiceChip
                    key={minutes}
                    label={label}
                    isSelected={leadMinutes.includes(minutes)}
                    onPress={() => toggleLeadTime(minutes)}
                  />
                ))}
              </ChipRow>
            </Card>
            <UpcomingReminders leadMinutes={leadMinutes} />
          </>
        )}
        <SectionHeader title="Sent by e-mail" />
        <ListCard>
          <ListRow
            icon="email-outline"
            title="Bookings and changes"
            subtitle="You and your client both hear about each booking, new time and cancellation."
          />
          <ListRow
            icon="email-fast-outline"
            title="Client reminders"
            subtitle="Clients with an e-mail address are reminded a day ahead."
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
