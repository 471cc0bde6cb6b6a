import {
  createDefaultEyes,
  DEFAULT_SEED,
  IDENTITY_TRANSFORMS,
  type Eye,
  type EyeTransforms,
} from '@lashline/lash-geometry';
import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { LOOK_ASPECT_RATIO } from '../../components/lashes/EyePhoto';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useDeviceServices } from '../../hooks/useServices';
import { useAppStore, useRecord } from '../../hooks/useStore';
import { saveMedia, saveRecord, selectRecord } from '../../store';
import type { Look } from '../../types/api.generated';
import type { DesignSource } from '../../types/navigation';
import type { EyeSelection } from './adjustment';
import type { LookDetails } from './lookDetails';
import type { PhotoTryOnInputs } from './useTryOnInputs';

/** Everything that undo restores. */
export interface TryOnState {
  source: DesignSource;
  eyes: Eye[];
  transform: EyeTransforms;
}

export type TryOnSession = ReturnType<typeof useTryOnSession>;

const PICTURE_WIDTH = 1170;
const PICTURE_HEIGHT = Math.round(PICTURE_WIDTH / LOOK_ASPECT_RATIO);

/** Holds the state of one try-on with its undo history, and saves it as a look. */
export function useTryOnSession(inputs: PhotoTryOnInputs, restoredState?: TryOnState) {
  const { look, photo, analysis, initialSource } = inputs;
  const store = useAppStore();
  const { captureView } = useDeviceServices();
  const photoMedia = useMediaUri(photo.mediaId);
  const pictureRef = useRef<View>(null);

  // Read once: an analysis that finishes, or a sync, must not move lashes under the user's fingers.
  const [{ initialState, fittedEyes, isFittedByHand, seed }] = useState(() => {
    const photoEyes = analysis?.eyes ?? createDefaultEyes(photo);
    return {
      initialState: {
        source: initialSource,
        eyes: look?.drawing?.eyes ?? photoEyes,
        transform: look?.transform ?? IDENTITY_TRANSFORMS,
      },
      fittedEyes: photoEyes,
      isFittedByHand: !analysis,
      seed: look?.drawing?.seed ?? DEFAULT_SEED,
    };
  });
  const [history, setHistory] = useState(restoredState ? [restoredState] : []);
  const [saved, setSaved] = useState(look && { lookId: look.id, state: initialState });
  const savedLook = useRecord('looks', saved?.lookId);
  const state = history[history.length - 1] ?? initialState;
  const [chosenSelection, setSelection] = useState<EyeSelection>('both');

  const isSourceChanged = saved?.state.source !== state.source;
  const defaultDetails: LookDetails = {
    name: (!isSourceChanged && savedLook?.name) || state.source.name,
    clientId: savedLook ? savedLook.clientId : inputs.clientId,
    favourite: savedLook?.favourite ?? false,
  };

  function changeState(changes: Partial<TryOnState>) {
    setHistory((states) => [
      ...states,
      { ...(states[states.length - 1] ?? initialState), ...changes },
    ]);
  }

  function capturePicture() {
    return captureView(pictureRef, PICTURE_WIDTH, PICTURE_HEIGHT);
  }

  /** Replaces the look with details.id, or creates a new one without it. */
  async function saveLook(details: LookDetails & { id?: string }): Promise<Look> {
    const renderMediaId = await store.dispatch(saveMedia(await capturePicture()));
    const { source, eyes, transform } = state;
    const mapId = isSourceChanged ? source.mapId : savedLook?.mapId;
    const record = store.dispatch(
      saveRecord('looks', {
        ...details,
        photoId: photo.id,
        styleId: source.styleId ?? null,
        // The map may have been deleted since it was chosen.
        mapId: selectRecord(store.getState(), 'maps', mapId)?.id ?? null,
        transform,
        drawing: { eyes, design: source.design, seed },
        renderMediaId,
      }),
    );
    setSaved({ lookId: record.id, state });
    return record;
  }

  return {
    ...inputs,
    state,
    initialState,
    selection: state.eyes.length > 1 ? chosenSelection : 'both',
    setSelection,
    seed,
    isFittedByHand,
    photoMedia,
    pictureRef,
    savedLook,
    isSaved: Boolean(savedLook) && saved?.state === state,
    unsavedState: state === (saved?.state ?? initialState) ? undefined : state,
    isSourceChanged,
    defaultDetails,
    /** Browsing styles is not work that the user would miss; a changed fit is. */
    isFitUnsaved: state.transform !== (saved?.state ?? initialState).transform,
    canUndo: history.length > 0,
    changeState,
    undoChange: () => setHistory((states) => states.slice(0, -1)),
    resetFit: () => changeState({ eyes: fittedEyes, transform: IDENTITY_TRANSFORMS }),
    capturePicture,
    saveLook,
  };
}
