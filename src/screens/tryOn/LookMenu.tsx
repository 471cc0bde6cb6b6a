import { useNavigation } from '@react-navigation/native';
import { ActionMenu } from '../../components/ActionMenu';
import { showToast } from '../../components/ToastBanner';
import { useDeviceServices } from '../../hooks/useServices';
import { useIsArtist } from '../../hooks/useStore';
import { selectEyes } from './adjustment';
import type { TryOnSession } from './useTryOnSession';

interface LookMenuProps {
  session: TryOnSession;
  isVisible: boolean;
  title: string;
  onClose(): void;
  onRequestSave(): void;
}

/** The ways on from a try-on. */
export function LookMenu({ session, onRequestSave, ...menuProps }: LookMenuProps) {
  const { analysis, savedLook, isSaved, state, selection } = session;
  const navigation = useNavigation();
  const isArtist = useIsArtist();
  const { sharing } = useDeviceServices();
  const clientId = session.defaultDetails.clientId ?? undefined;

  async function sharePicture() {
    try {
      await sharing.shareImage((await session.capturePicture()).uri);
    } catch {
      showToast("Couldn't share the picture. Try again.", 'danger');
    }
  }

  function openMapEditor() {
    const eyeShape = analysis?.eyeShape ?? undefined;
    navigation.navigate('MapEditor', {
      source: state.source,
      lookId: isSaved ? savedLook?.id : undefined,
      analysisId: analysis?.id,
      eyeShape,
      clientId,
    });
  }

  function openBooking() {
    if (!savedLook || !isSaved) return onRequestSave();
    navigation.navigate('Booking', {
      clientId,
      lookId: savedLook.id,
      mapId: savedLook.mapId ?? undefined,
    });
  }

  return (
    <ActionMenu
      {...menuProps}
      actions={[
        isArtist && {
          label: 'Book this look',
          subtitle: isSaved ? 'Choose a service and a time' : 'Saves the look first',
          icon: 'calendar-plus',
          onPress: openBooking,
        },
        {
          label: 'Make map',
          subtitle: 'Set the length and curl of each zone',
          icon: 'eye-plus-outline',
          onPress: openMapEditor,
        },
        Boolean(session.photoMedia.uri) && {
          label: 'Share picture',
          subtitle: 'Shows only the eyes',
          icon: 'share-variant-outline',
          onPress: sharePicture,
        },
        session.isFittedByHand &&
          selection !== 'both' && {
            label: `Keep only the ${selection} eye`,
            subtitle: 'For a photo of one eye',
            icon: 'eye-minus-outline',
            onPress: () => session.changeState({ eyes: selectEyes(state.eyes, selection) }),
          },
        isSaved && {
          label: 'Go to Library',
          subtitle: 'See all saved looks',
          icon: 'view-grid-outline',
          onPress: () =>
            navigation.navigate(
              'Main',
              { screen: 'Library', params: { section: 'looks' } },
              { pop: true },
            ),
        },
      ]}
    />
  );
}
