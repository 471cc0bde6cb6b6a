import { useEffect, useState } from 'react';
import { ActivityPill } from '../../components/ActivityPill';
import type { StatusTone } from '../../components/statusTones';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnsentEditCount } from '../../store';
import { selectProblemCount, selectSyncStatus, type SyncStatus } from '../../store/syncStatus';
import { formatCount } from '../../utils/formatCount';
import { SyncDetailsSheet } from './SyncDetailsSheet';

/** A save on a good connection finishes sooner, and so shows nothing. */
const SYNCING_DELAY_MS = 800;

function useVisibleStatus(): SyncStatus {
  const status = useAppSelector(selectSyncStatus);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (status !== 'syncing') return undefined;
    const timer = setTimeout(() => setHasDelayElapsed(true), SYNCING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [status]);
  return status === 'syncing' && !hasDelayElapsed ? 'idle' : status;
}

export function SyncIndicator() {
  const status = useVisibleStatus();
  const unsentCount = useAppSelector(selectUnsentEditCount);
  const problemCount = useAppSelector(selectProblemCount);
  const pulledCount = useAppSelector(({ sync }) => sync.pulledChangeCount);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = () => setIsSheetVisible(true);

  const pills: Record<SyncStatus, { label: string; tone: StatusTone; onPress?(): void } | null> = {
    idle: null,
    syncing: {
      label: pulledCount ? `Syncing… ${formatCount(pulledCount, 'item')} so far` : 'Syncing…',
      tone: 'info',
    },
    offline: {
      label: unsentCount ? `Offline · ${formatCount(unsentCount, 'change')} waiting` : 'Offline',
      tone: 'warning',
    },
    failed: { label: "Couldn't sync", tone: 'danger', onPress: openSheet },
    needsAttention: {
      label: `${formatCount(problemCount, 'change')} not saved`,
      tone: 'danger',
      onPress: openSheet,
    },
  };
  const pill = pills[status];

  return (
    <>
      {pill && <ActivityPill {...pill} />}
      <SyncDetailsSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
