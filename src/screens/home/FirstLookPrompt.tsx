import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useAppSelector } from '../../hooks/useStore';
import { selectWearerAnalysis } from '../analysis/latestAnalysis';

/** The next step towards a first look: a photo, or the try-on once the user's eyes are analysed. */
export function FirstLookPrompt() {
  const navigation = useNavigation();
  const analysis = useAppSelector((state) => selectWearerAnalysis(state, null));
  return (
    <ListCard>
      <ListRow
        icon={analysis ? 'eye-outline' : 'camera-outline'}
        title={analysis ? 'Try on your best match.' : 'Start with a photo of your eyes.'}
        subtitle="The looks you save appear here."
        onPress={() =>
          analysis
            ? navigation.navigate('TryOn', { analysisId: analysis.id })
            : navigation.navigate('Capture')
        }
      />
    </ListCard>
  );
}
