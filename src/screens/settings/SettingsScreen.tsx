import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { TabHeader } from '../../components/TabHeader';
import { colors } from '../../config/theme';
import { useCalendarConnections } from '../../hooks/useCalendars';
import { useIsArtist, useStudio, useUser } from '../../hooks/useStore';
import type { CalendarConnections } from '../../types/api.generated';
import { ExportRow } from './ExportRow';
import { ProfileSummary } from './ProfileSummary';
import { useAccountActions } from './useAccountActions';

function describeConnections({ google, devices }: CalendarConnections): string {
  if (google.status === 'revoked') return 'Google Calendar needs connecting again';
  return google.status === 'connected' || devices.length > 0 ? 'Connected' : 'Not connected';
}

function StudioSection() {
  const { navigate } = useNavigation();
  const studio = useStudio();
  const connections = useCalendarConnections();
  return (
    <>
      <SectionHeader title="Your studio" />
      <ListCard>
        <ListRow
          icon="storefront-outline"
          title="Studio page and services"
          subtitle={studio ? `/book/${studio.slug}` : 'Set up your booking link'}
          onPress={() => navigate('Studio')}
        />
        <ListRow
          icon="clock-outline"
          title="Availability"
          onPress={() => navigate('Availability')}
        />
        <ListRow
          icon="calendar-sync-outline"
          title="Calendar connections"
          subtitle={connections ? describeConnections(connections) : undefined}
          onPress={() => navigate('CalendarConnections')}
        />
        <ListRow
          icon="bell-outline"
          title="Notifications"
          onPress={() => navigate('Notifications')}
        />
      </ListCard>
    </>
  );
}

export function SettingsScreen() {
  const { navigate } = useNavigation();
  const user = useUser();
  const isArtist = useIsArtist();
  const { isSigningOut, isDeleting, signOut, confirmDeletion } = useAccountActions();

  const getActionProps = (isRunning: boolean) => ({
    isDisabled: isSigningOut || isDeleting,
    trailing: isRunning ? <ActivityIndicator color={colors.accent} /> : null,
  });

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScrollView>
        {user && <ProfileSummary user={user} onPress={() => navigate('Profile')} />}
        {isArtist && <StudioSection />}
        <SectionHeader title="Your data" />
        <ListCard>
          <ExportRow />
          <ListRow icon="shield-lock-outline" title="Privacy" onPress={() => navigate('Privacy')} />
          <ListRow
            icon="script-text-outline"
            title="Licences"
            onPress={() => navigate('Licences')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon="logout"
            title="Sign out"
            onPress={signOut}
            {...getActionProps(isSigningOut)}
          />
          <ListRow
            icon="trash-can-outline"
            title="Delete account"
            isDestructive
            onPress={confirmDeletion}
            {...getActionProps(isDeleting)}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
