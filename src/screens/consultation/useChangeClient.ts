import { useConfirm } from '../../components/ConfirmationAlert';
import { useAppDispatch, useRecords } from '../../hooks/useStore';
import { updateRecord } from '../../store';
import type { ConsultationSession } from './useConsultation';

/** Returns a function that gives the consultation to another client, after a confirmation. */
export function useChangeClient(session: ConsultationSession) {
  const { client, photo, look, map, saveProgress } = session;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  // Moving such a photo would let the new client's deletion take the first client's looks along.
  const isPhotoShared = useRecords('looks').some(
    ({ id, photoId }) => photoId === photo?.id && id !== look?.id,
  );

  async function restartForClient(clientId: string | null) {
    const isConfirmed = await confirm({
      title: 'Change the client?',
      message: `The photo is in ${client?.name}'s other looks, so everything so far stays with them and you take a new one.`,
      confirmLabel: 'Change',
    });
    const results = { photoId: null, analysisId: null, styleId: null, lookId: null, mapId: null };
    if (isConfirmed) saveProgress({ ...results, answers: {}, clientId });
  }

  async function moveToClient(clientId: string | null) {
    const isConfirmed = await confirm({
      title: 'Move this consultation?',
      message: 'Its photo, analysis, look and map move to the other client too.',
      confirmLabel: 'Move',
    });
    if (!isConfirmed) return;
    if (photo) dispatch(updateRecord('photos', photo.id, { clientId }));
    if (look) dispatch(updateRecord('looks', look.id, { clientId }));
    if (map) dispatch(updateRecord('maps', map.id, { clientId }));
    saveProgress({ clientId });
  }

  return async (clientId: string | null) => {
    if (clientId === client?.id) return;
    if (isPhotoShared) await restartForClient(clientId);
    else if (photo || map) await moveToClient(clientId);
    else saveProgress({ clientId });
  };
}
