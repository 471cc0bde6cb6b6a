import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useIsFirstSyncPending } from '../../hooks/useStore';
import { useStudioSetup } from '../../hooks/useStudioSetup';
import { formatCount } from '../../utils/formatCount';

/** Shown until a visitor can book. */
export function StudioSetupPrompt() {
  const navigation = useNavigation();
  const isLoading = useIsFirstSyncPending();
  const { hasHours, hasService, hasLink, isComplete } = useStudioSetup();
  if (isLoading || isComplete) return null;

  const stepCount = [hasHours, hasService, hasLink].filter((isDone) => !isDone).length;
  return (
    <ListCard>
      <ListRow
        icon="storefront-outline"
        title="Set up your studio"
        subtitle={`${formatCount(stepCount, 'step')} to your booking link`}
        onPress={() => navigation.navigate('Studio')}
      />
    </ListCard>
  );
}
