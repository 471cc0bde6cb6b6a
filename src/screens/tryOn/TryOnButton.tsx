import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ActionMenu } from '../../components/ActionMenu';
import { useAppSelector, useRecord } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { Analysis } from '../../types/api.generated';
import type { DesignSource } from '../../types/navigation';
import { formatRelativeDay } from '../../utils/dateTime';
import { selectLatestAnalysis } from '../analysis/latestAnalysis';

interface TryOnButtonProps {
  source: DesignSource;
  clientId: string | undefined;
  /** The analysis that source was made from. Its photo is used without asking. */
  analysisId?: string;
  isPrimary?: boolean;
}

/** Tries a set on the wearer's latest analysed photo, or on a new one. */
export function TryOnButton({ source, clientId, analysisId, isPrimary }: TryOnButtonProps) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const sourceAnalysis = useRecord('analyses', analysisId);
  const latestAnalysis = useAppSelector((state) => selectLatestAnalysis(state, clientId ?? null));

  const openCapture = () => navigation.navigate('Capture', { clientId, source });
  const openTryOn = ({ id, photoId }: Analysis) =>
    navigation.navigate('TryOn', { analysisId: id, photoId, clientId, source });

  function handlePress() {
    if (sourceAnalysis) openTryOn(sourceAnalysis);
    else if (latestAnalysis) setIsMenuVisible(true);
    else openCapture();
  }

  return (
    <>
      <ActionButton
        label="Try on"
        icon="eye-outline"
        onPress={handlePress}
        variant={isPrimary ? 'primary' : 'secondary'}
        isExpanded={isPrimary}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        title={`Try on ${source.name}`}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          latestAnalysis !== undefined && {
            label: 'The latest photo',
            subtitle: formatRelativeDay(latestAnalysis.createdAt, timeZone),
            icon: 'image-outline',
            onPress: () => openTryOn(latestAnalysis),
          },
          { label: 'A new photo', icon: 'camera-outline', onPress: openCapture },
        ]}
      />
    </>
  );
}
