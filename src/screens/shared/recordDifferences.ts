import type { LashMap, Zone } from '../../types/api.generated';
import type { QueuedRecord } from '../../types/records';
import { formatDate } from '../../utils/dateTime';
import { describeSetType } from '../../utils/lashDesign';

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

function formatZones(zones: Zone[]): string {
  return zones.map(({ lengthMm, curl }) => `${lengthMm}\u00a0${curl}`).join(', ');
}

function formatMapDesign(map: LashMap): string {
  const rightEyeText = map.rightEyeZones && `right eye ${formatZones(map.rightEyeZones)}`;
  return [describeSetType(map), formatZones(map.zones), rightEyeText].filter(Boolean).join(' · ');
}

/** Lists the typed fields, and a map's design, that restoring lostRecord would change. */
export function listDifferences(
  lostRecord: QueuedRecord,
  currentRecord: QueuedRecord,
): RecordDifference[] {
  const rows = Object.entries(FIELD_LABELS).map(([field, label]) => ({
    label,
    lostText: formatField(lostRecord, field),
    currentText: formatField(currentRecord, field),
  }));
  if ('zones' in lostRecord && 'zones' in currentRecord) {
    rows.push({
      label: 'Map',
      lostText: formatMapDesign(lostRecord),
      currentText: formatMapDesign(currentRecord),
    });
  }
  return rows.filter(({ lostText, currentText }) => lostText !== currentText);
}
