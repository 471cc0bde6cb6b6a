import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmationAlert';
import { InlineMessage } from '../../components/InlineMessage';
import { spacing } from '../../config/theme';
import { useAppDispatch, useRecord } from '../../hooks/useStore';
import { dismissLostEdit } from '../../store/slices/lostEditsSlice';
import {
  discardRejectedEdit,
  restoreLostEdit,
  retryRejectedEdits,
} from '../../store/thunks/problems';
import type { CollectionName } from '../../types/api.generated';
import type { Edit, LostEdit, QueuedRecord } from '../../types/records';

interface ProblemCardProps {
  collection: CollectionName;
  record: QueuedRecord | undefined;
  reason: string;
  /** The buttons. */
  children: ReactNode;
}

const RECORD_LABELS: Partial<Record<CollectionName, string>> = {
  clients: 'Client',
  maps: 'Map',
  photos: 'Photo',
  analyses: 'Analysis',
  looks: 'Look',
  inspirations: 'Inspiration',
  consultations: 'Consultation',
};

function getTypedNote(record: QueuedRecord | undefined): string {
  if (record && 'notes' in record) return record.notes;
  return record && 'note' in record ? record.note : '';
}

function ProblemCard({ collection, record, reason, children }: ProblemCardProps) {
  const name = record && 'name' in record ? record.name : '';
  const note = getTypedNote(record);
  return (
    <Card style={styles.card}>
      <AppText font="semiBold">
        {[RECORD_LABELS[collection], name].filter(Boolean).join(' · ')}
      </AppText>
      <InlineMessage message={reason} tone="warning" />
      {note !== '' && (
        <AppText variant="small" color="textSecondary" selectable>
          Your note: {note}
        </AppText>
      )}
      <View style={styles.buttons}>{children}</View>
    </Card>
  );
}

export function RejectedEditCard({ edit }: { edit: Edit }) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function discardEdit() {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: 'It exists only on this phone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) dispatch(discardRejectedEdit(edit));
  }

  return (
    <ProblemCard
      collection={edit.collection}
      record={edit.operation === 'put' ? edit.record : undefined}
      reason={edit.rejectionReason ?? ''}
    >
      <ActionButton label="Discard change" variant="secondary" isCompact onPress={discardEdit} />
      <ActionButton
        label="Retry"
        variant="light"
        isCompact
        onPress={() => dispatch(retryRejectedEdits())}
      />
    </ProblemCard>
  );
}

export function LostEditCard({ lostEdit }: { lostEdit: LostEdit }) {
  const dispatch = useAppDispatch();
  const { mutationId, collection, record, cause } = lostEdit;
  const canRestore = useRecord(collection, record.id) !== undefined && cause === 'newerEdit';
  return (
    <ProblemCard
      collection={collection}
      record={record}
      reason={
        cause === 'newerEdit'
          ? 'A newer change from another device replaced yours.'
          : 'This, or what it belonged to, was deleted on another device.'
      }
    >
      {canRestore && (
        <ActionButton
          label="Use my version"
          variant="secondary"
          isCompact
          onPress={() => dispatch(restoreLostEdit(lostEdit))}
        />
      )}
      <ActionButton
        label={canRestore ? 'Keep newer' : 'Dismiss'}
        variant="light"
        isCompact
        onPress={() => dispatch(dismissLostEdit(mutationId))}
      />
    </ProblemCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
