import type { ReactNode } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { useAppDispatch, useAppSelector, useIsFirstSyncPending } from '../../hooks/useStore';
import { OFFLINE_MESSAGE } from '../../services/api/errors';
import { selectHasAllRecords, synchronizeRecords } from '../../store';

interface FirstSyncGateProps {
  skeleton: ReactNode;
  /** Says what has not loaded, when the sync fails. */
  errorDetail: string;
  children: ReactNode;
}

/**
 * Holds children back until this phone's first sync. Before it, the account's records would look
 * like none, and saving a form of defaults would overwrite them.
 */
export function FirstSyncGate({ skeleton, errorDetail, children }: FirstSyncGateProps) {
  const dispatch = useAppDispatch();
  const isPending = useIsFirstSyncPending();
  const hasSynced = useAppSelector(selectHasAllRecords);
  const syncError = useAppSelector(({ sync }) => sync.syncError);

  if (hasSynced) return children;
  if (isPending) return skeleton;
  return (
    <ErrorState
      message={syncError ?? OFFLINE_MESSAGE}
      detail={errorDetail}
      onRetry={() => dispatch(synchronizeRecords())}
    />
  );
}
