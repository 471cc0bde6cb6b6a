import { useNavigation } from '@react-navigation/native';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { useStudio } from '../../hooks/useStore';
import { useStudioSetup } from '../../hooks/useStudioSetup';
import type { Studio } from '../../types/api.generated';
import { FirstSyncGate } from '../shared/FirstSyncGate';
import { BookingSettingsCard } from './BookingSettingsCard';
import { OfflineNotice } from './OfflineNotice';
import { ServiceList } from './ServiceList';
import { SetupChecklist } from './SetupChecklist';
import { ShowcaseSection } from './ShowcaseSection';
import { StudioLinkCard } from './StudioLinkCard';

interface PublishedStudioProps {
  studio: Studio;
}

function PublishedStudio({ studio }: PublishedStudioProps) {
  const navigation = useNavigation();
  const { hasHours, hasService } = useStudioSetup();
  return (
    <ScreenScrollView>
      <OfflineNotice />
      {!hasHours && (
        <NoticeBanner
          tone="warning"
          message="Clients can't book until you have hours."
          action={{ label: 'Set hours', onPress: () => navigation.navigate('Availability') }}
        />
      )}
      {!hasService && (
        <NoticeBanner
          tone="warning"
          message="Clients can't book until you have a service."
          action={{ label: 'Add one', onPress: () => navigation.navigate('ServiceForm') }}
        />
      )}
      <StudioLinkCard studio={studio} />
      <BookingSettingsCard />
      <ServiceList />
      <ShowcaseSection studio={studio} />
    </ScreenScrollView>
  );
}

function StudioSkeleton() {
  return (
    <ScreenScrollView>
      <SkeletonBlock height={150} />
      <SkeletonBlock height={200} />
      <SkeletonBlock height={130} />
    </ScreenScrollView>
  );
}

export function StudioScreen() {
  const studio = useStudio();
  return (
    <Screen>
      <ScreenHeader title="Studio" />
      <FirstSyncGate skeleton={<StudioSkeleton />} errorDetail="Your studio hasn't loaded yet.">
        {studio ? <PublishedStudio studio={studio} /> : <SetupChecklist />}
      </FirstSyncGate>
    </Screen>
  );
}
