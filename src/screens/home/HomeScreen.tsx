import { RefreshControl, StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TabHeader } from '../../components/TabHeader';
import { colors, spacing } from '../../config/theme';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useShareStudio } from '../../hooks/useShareStudio';
import { useIsArtist, useUser } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { TabScreenProps } from '../../types/navigation';
import { formatDate, formatTime, getLocalDate } from '../../utils/dateTime';
import { OpenConsultations } from '../consultation/OpenConsultations';
import { useReleaseAbandonedPhotos } from '../library/useReleaseAbandonedPhotos';
import { ActionTiles } from './ActionTiles';
import { formatGreeting } from './greeting';
import { HeroCard } from './HeroCard';
import { LatestAnalysis } from './LatestAnalysis';
import { RecentLooks } from './RecentLooks';
import { StudioSetupPrompt } from './StudioSetupPrompt';
import { StyleGallery } from './StyleGallery';
import { TodaySection } from './TodaySection';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const displayName = useUser()?.displayName ?? '';
  const isArtist = useIsArtist();
  const timeZone = useTimeZone();
  const now = useNow();
  const today = getLocalDate(now, timeZone);
  const shareStudio = useShareStudio();
  const refreshProps = usePullToRefresh();
  useReleaseAbandonedPhotos();

  return (
    <Screen>
      <TabHeader
        overline={formatDate(today)}
        title={formatGreeting(formatTime(now, timeZone), displayName)}
        actions={
          isArtist && (
            <IconButton
              icon="share-variant-outline"
              accessibilityLabel="Share your studio link"
              onPress={shareStudio}
            />
          )
        }
      />
      <ScreenScrollView
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl tintColor={colors.accent} {...refreshProps} />}
      >
        <HeroCard
          title={`Find ${isArtist ? 'their' : 'your'}\nperfect set`}
          onNewAnalysis={() => navigation.navigate('Capture')}
        />
        <ActionTiles isArtist={isArtist} />
        {isArtist ? (
          <>
            <StudioSetupPrompt />
            <TodaySection today={today} timeZone={timeZone} />
            <OpenConsultations />
          </>
        ) : (
          <LatestAnalysis />
        )}
        <RecentLooks />
        <StyleGallery />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
