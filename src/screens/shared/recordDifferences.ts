import type { QueuedRecord } from '../../types/records';
import { formatDate } from '../../utils/dateTime';

export interface RecordDifference {
  label: string;
  lostText: string;
  currentText: string;
}

/** The fields that a user types, in any collection. */
const FIELD_LABELS = {
  name: 'Name',
  phone: 'Phone',
  email: 'E-mail',
  allergies: 'Allergies',
  patchTestDate: 'Patch test',
  notes: 'Notes',
  note: 'Note',
};

function formatField(record: QueuedRecord, field: string): string {
  const value: string | null | undefined = Reflect.get(record, field);
  if (!value) return 'Empty';
  return field === 'patchTestDate' ? formatDate(value, 'D MMM YYYY') : value;
}

/** Lists the typed fields that restoring lostRecord would change. */
export function listDifferences(
  lostRecord: QueuedRecord,
  currentRecord: QueuedRecord,
): RecordDifference[] {
  return Object.entries(FIELD_LABELS)
    .map(([field, label]) => ({
      label,
      lostText: formatField(lostRecord, field),
      currentText: formatField(currentRecord, field),
    }))
    .filter(({ lostText, currentText }) => lostText !== currentText);
}
