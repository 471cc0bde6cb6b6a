import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ActionMenu } from '../../components/ActionMenu';
import { BottomSheet } from '../../components/BottomSheet';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/ToastBanner';
import { useAppDispatch, useIsArtist } from '../../hooks/useStore';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { updateRecord } from '../../store';
import type { DesignSource, ScreenProps } from '../../types/navigation';
import { useDeleteLibraryItem } from '../library/useDeleteLibraryItem';
import { useTypedNameGuard } from '../library/useTypedNameGuard';
import { TryOnButton } from '../tryOn/TryOnButton';
import { MapDetailsForm } from './MapDetailsForm';
import { MapFields } from './MapFields';
import { ShareMapSheet } from './ShareMapSheet';
import { useMapEditor, type MapDetails } from './useMapEditor';

type Overlay = 'menu' | 'save' | 'duplicate' | 'share';

export function MapEditorScreen({ navigation, route }: ScreenProps<'MapEditor'>) {
  const params = route.params ?? {};
  const editor = useMapEditor(params);
  const { draft, details, savedMap, hasUnsavedChanges } = editor;
  const { allowLeaving } = useUnsavedChangesGuard(hasUnsavedChanges);
  const dispatch = useAppDispatch();
  const isArtist = useIsArtist();
  const deleteItem = useDeleteLibraryItem();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = () => setOverlay(null);
  const { dismissSheet, setHasTypedName } = useTypedNameGuard(closeOverlay);
  const source: DesignSource = { name: details.name, design: draft.design, mapId: savedMap?.id };

  function leaveEditor() {
    allowLeaving();
    closeOverlay();
    navigation.goBack();
  }

  function saveMap(mapDetails: MapDetails) {
    const map = editor.saveMap(mapDetails);
    if (params.lookId) dispatch(updateRecord('looks', params.lookId, { mapId: map.id }));
    showToast('Map saved');
    leaveEditor();
  }

  function saveCopy(mapDetails: MapDetails) {
    const copy = editor.saveCopy(mapDetails);
    showToast('Copy saved');
    allowLeaving();
    closeOverlay();
    navigation.replace('MapEditor', { mapId: copy.id });
  }

  async function deleteMap() {
    if (savedMap && (await deleteItem({ collection: 'maps', record: savedMap }))) leaveEditor();
  }

  return (
    <Screen>
      <ScreenHeader
        title={details.name}
        actions={
          <>
            <IconButton
              icon="arrow-expand"
              accessibilityLabel="Large view"
              onPress={() => navigation.navigate('MapView', { source })}
            />
            <IconButton
              icon="dots-horizontal"
              accessibilityLabel="More actions"
              onPress={() => setOverlay('menu')}
            />
          </>
        }
      />
      <MapFields draft={draft} updateDraft={editor.updateDraft} />
      <ScreenFooter isRow>
        <TryOnButton
          source={source}
          clientId={details.clientId ?? undefined}
          analysisId={params.analysisId}
        />
        <ActionButton
          label="Save map"
          isExpanded
          onPress={() => (savedMap ? saveMap(details) : setOverlay('save'))}
        />
      </ScreenFooter>

      <ActionMenu
        isVisible={overlay === 'menu'}
        title={details.name}
        onClose={closeOverlay}
        actions={[
          {
            label: 'Share as a picture',
            icon: 'share-variant-outline',
            onPress: () => setOverlay('share'),
          },
          !!savedMap && {
            label: isArtist ? 'Rename or move' : 'Rename',
            icon: 'pencil-outline',
            onPress: () => setOverlay('save'),
          },
          !!savedMap && {
            label: 'Duplicate',
            icon: 'content-copy',
            onPress: () => setOverlay('duplicate'),
          },
          !!savedMap && {
            label: 'Delete map',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteMap,
          },
        ]}
      />
      <BottomSheet isVisible={overlay === 'save'} title="Save map" onClose={dismissSheet}>
        <MapDetailsForm
          defaultValues={details}
          onNameDirtyChange={setHasTypedName}
          onSubmit={saveMap}
        />
      </BottomSheet>
      <BottomSheet isVisible={overlay === 'duplicate'} title="Duplicate map" onClose={dismissSheet}>
        <MapDetailsForm
          defaultValues={{ ...details, name: `${details.name} copy` }}
          onNameDirtyChange={setHasTypedName}
          onSubmit={saveCopy}
        />
      </BottomSheet>
      <ShareMapSheet isVisible={overlay === 'share'} source={source} onClose={closeOverlay} />
    </Screen>
  );
}
