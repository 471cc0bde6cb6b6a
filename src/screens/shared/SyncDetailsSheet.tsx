import { BottomSheet } from '../../components/BottomSheet';
import { EmptyState } from '../../components/EmptyState';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectLostEdits, synchronizeRecords } from '../../store';
import { selectRejectedEdits, selectSyncStatus } from '../../store/syncStatus';
import { LostEditCard, RejectedEditCard } from './SyncProblemCards';

interface SyncDetailsSheetProps {
  isVisible: boolean;
  onClose(): void;
}

const STATES_WITHOUT_PROBLEMS = {
  idle: { icon: 'cloud-check-outline', title: 'Everything is saved' },
  syncing: { icon: 'cloud-sync-outline', title: 'Syncing…' },
  offline: { icon: 'cloud-off-outline', title: 'Waiting for a connection' },
} as const;

function SyncDetails() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const syncError = useAppSelector((state) => state.sync.syncError);
  const hasStorageError = useAppSelector((state) => state.sync.hasStorageError);
  const rejectedEdits = useAppSelector(selectRejectedEdits);
  const lostEdits = useAppSelector(selectLostEdits);

  if (status !== 'failed' && status !== 'needsAttention') {
    return <EmptyState {...STATES_WITHOUT_PROBLEMS[status]} />;
  }
  return (
    <>
      {hasStorageError && (
        <NoticeBanner
          tone="danger"
          title="Couldn't save on this phone"
          message="Free up some storage, and keep the app open until your changes have synced."
        />
      )}
      {!!syncError && (
        <NoticeBanner
          tone="warning"
          title="Your changes are kept on this phone"
          message={syncError}
          action={{ label: 'Retry', onPress: () => dispatch(synchronizeRecords()) }}
        />
      )}
      {rejectedEdits.map((edit) => (
        <RejectedEditCard key={`${edit.collection}/${edit.id}`} edit={edit} />
      ))}
      {lostEdits.map((lostEdit) => (
        <LostEditCard key={lostEdit.mutationId} lostEdit={lostEdit} />
      ))}
    </>
  );
}

export function SyncDetailsSheet({ isVisible, onClose }: SyncDetailsSheetProps) {
  return (
    <BottomSheet isVisible={isVisible} title="Your changes" onClose={onClose}>
      <SyncDetails />
    </BottomSheet>
  );
}
