import { useNavigation } from '@react-navigation/native';
import { ErrorState } from '../../components/ErrorState';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import {
  useAppDispatch,
  useAppSelector,
  useIsFirstSyncPending,
  useStudio,
} from '../../hooks/useStore';
import { useStudioSetup } from '../../hooks/useStudioSetup';
import { OFFLINE_MESSAGE } from '../../services/api/errors';
import { synchronize } from '../../store';
import type { Studio } from '../../types/api.generated';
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
          message="Clients can’t book until you have hours."
          action={{ label: 'Set hours', onPress: () => navigation.navigate('Availability') }}
        />
      )}
      {!hasService && (
        <NoticeBanner
          tone="warning"
          message="Clients can’t book until you have a service."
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

function StudioContent() {
  const dispatch = useAppDispatch();
  const studio = useStudio();
  const hasSynced = useAppSelector(({ sync }) => sync.cursor !== null);
  const syncError = useAppSelector(({ sync }) => sync.syncError);
  if (useIsFirstSyncPending()) {
    return (
      <ScreenScrollView>
        <SkeletonBlock height={150} />
        <SkeletonBlock height={200} />
        <SkeletonBlock height={130} />
      </ScreenScrollView>
    );
  }
  // Without a first sync, an existing studio would look like none and could be overwritten.
  if (!hasSynced) {
    return (
      <ErrorState
        message={syncError ?? OFFLINE_MESSAGE}
        detail="Your studio hasn’t loaded yet."
        onRetry={() => dispatch(synchronize())}
      />
    );
  }
  return studio ? <PublishedStudio studio={studio} /> : <SetupChecklist />;
}

export function StudioScreen() {
  return (
    <Screen>
      <ScreenHeader title="Studio" />
      <StudioContent />
    </Screen>
  );
}
