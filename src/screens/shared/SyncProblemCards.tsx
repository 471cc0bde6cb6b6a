import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmationAlert';
import { InlineMessage } from '../../components/InlineMessage';
import { colors, radii, spacing } from '../../config/theme';
import { useAppDispatch, useRecord } from '../../hooks/useStore';
import { dismissLostEdit } from '../../store/slices/lostEditsSlice';
import {
  discardRejectedEdit,
  restoreLostEdit,
  retryRejectedEdits,
} from '../../store/thunks/problems';
import type { CollectionName } from '../../types/api.generated';
import type { Edit, LostEdit, QueuedRecord } from '../../types/records';
import { listDifferences, type RecordDifference } from './recordDifferences';

interface ProblemCardProps {
  collection: CollectionName;
  record: QueuedRecord | undefined;
  reason: string;
  /** Replaces the typed note when there is a version to compare record with. */
  differences?: RecordDifference[];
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

function DifferenceRow({ label, lostText, currentText }: RecordDifference) {
  return (
    <View accessible style={styles.difference}>
      <AppText variant="label">{label}</AppText>
      <AppText variant="small" selectable>
        Yours: {lostText}
      </AppText>
      <AppText variant="small" color="textSecondary" selectable>
        Newer: {currentText}
      </AppText>
    </View>
  );
}

function ProblemCard({ collection, record, reason, differences, children }: ProblemCardProps) {
  const name = record && 'name' in record ? record.name : '';
  const note = getTypedNote(record);
  return (
    <Card style={styles.card}>
      <AppText font="semiBold">
        {[RECORD_LABELS[collection], name].filter(Boolean).join(' · ')}
      </AppText>
      <InlineMessage message={reason} tone="warning" />
      {differences?.map((difference) => (
        <DifferenceRow key={difference.label} {...difference} />
      ))}
      {!differences && note !== '' && (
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
  const currentRecord = useRecord(collection, record.id);
  const canRestore = currentRecord !== undefined && cause === 'newerEdit';
  return (
    <ProblemCard
      collection={collection}
      record={record}
      differences={canRestore ? listDifferences(record, currentRecord) : undefined}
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
  difference: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
