import { useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { FavouriteButton } from '../../components/FavouriteButton';
import { HapticsContext } from '../../components/HapticsContext';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useStore';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { updateRecord } from '../../store';
import { useTypedNameGuard } from '../library/useTypedNameGuard';
import type { LookDetails } from './lookDetails';
import { LookMenu } from './LookMenu';
import { PhotoWorkspace } from './PhotoWorkspace';
import { SaveLookForm } from './SaveLookForm';
import { StageHeader } from './StageHeader';
import type { PhotoTryOnInputs } from './useTryOnInputs';
import { useTryOnSession } from './useTryOnSession';

interface PhotoTryOnProps {
  inputs: PhotoTryOnInputs;
}

/** The whole screen for a photo: the workspace, with saving and the ways on. */
export function PhotoTryOn({ inputs }: PhotoTryOnProps) {
  const session = useTryOnSession(inputs);
  const { savedLook, defaultDetails } = session;
  const dispatch = useAppDispatch();
  const playHaptic = useContext(HapticsContext);
  const [openSheet, setOpenSheet] = useState<'save' | 'menu' | null>(null);
  const [menuTitle, setMenuTitle] = useState('');
  const [isStarred, setIsStarred] = useState(false);
  const { dismissSheet, setHasTypedName } = useTypedNameGuard(closeSheet);
  const isFavourite = savedLook?.favourite ?? isStarred;
  useUnsavedChangesGuard(session.isFitUnsaved);

  function openMenu(title: string) {
    setMenuTitle(title);
    setOpenSheet('menu');
  }

  function toggleFavourite() {
    if (savedLook) {
      dispatch(updateRecord('looks', savedLook.id, { favourite: !isFavourite }));
      return;
    }
    // Only a saved look can be a favourite, so starring offers to save.
    setIsStarred(true);
    setOpenSheet('save');
  }

  function closeSheet() {
    setIsStarred(false);
    setOpenSheet(null);
  }

  async function saveLook(details: LookDetails & { id?: string }) {
    Keyboard.dismiss();
    await session.saveLook(details);
    playHaptic('success');
    openMenu('Look saved');
  }

  return (
    <Screen isFullBleed>
      <StageHeader
        title={savedLook?.name || 'Try on'}
        actions={
          <FavouriteButton
            itemName={savedLook?.name || 'this look'}
            isFavourite={isFavourite}
            variant="overlay"
            onToggle={toggleFavourite}
          />
        }
      />
      <PhotoWorkspace
        session={session}
        primaryAction={{ label: 'Save look', onPress: () => setOpenSheet('save') }}
        onOpenMenu={() => openMenu(defaultDetails.name)}
      />
      <BottomSheet isVisible={openSheet === 'save'} title="Save look" onClose={dismissSheet}>
        <SaveLookForm
          defaultDetails={{ ...defaultDetails, favourite: isFavourite }}
          savedLook={savedLook}
          isNewLookPreferred={session.isSourceChanged}
          onNameDirtyChange={setHasTypedName}
          onSave={saveLook}
        />
      </BottomSheet>
      <LookMenu
        session={session}
        isVisible={openSheet === 'menu'}
        title={menuTitle}
        onClose={closeSheet}
        onRequestSave={() => setOpenSheet('save')}
      />
    </Screen>
  );
}
