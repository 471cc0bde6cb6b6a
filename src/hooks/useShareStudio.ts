import { useNavigation } from '@react-navigation/native';
import { useAsyncAction } from './useAsyncAction';
import { useDeviceServices } from './useServices';
import { useStudio } from './useStore';
import { useStudioSetup } from './useStudioSetup';

/** Returns a function that shares the studio link, or opens Studio while its setup is unfinished. */
export function useShareStudio(): () => Promise<void> {
  const navigation = useNavigation();
  const { sharing } = useDeviceServices();
  const studio = useStudio();
  const { isComplete } = useStudioSetup();
  const { runAction } = useAsyncAction();

  return async () => {
    if (!studio || !isComplete) {
      navigation.navigate('Studio');
      return;
    }
    await runAction(() =>
      sharing.shareLink(studio.url, `Book your lashes with ${studio.displayName}`),
    );
  };
}
