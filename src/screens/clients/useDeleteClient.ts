import { useConfirm } from '../../components/ConfirmationAlert';
import { showToast } from '../../components/ToastBanner';
import { useAppStore } from '../../hooks/useStore';
import { deleteRecord } from '../../store';
import { selectDependents } from '../../store/dependents';
import type { Client, CollectionName } from '../../types/api.generated';
import type { RecordReference } from '../../types/records';
import { formatCount } from '../../utils/formatCount';

const COUNTED_NOUNS: [CollectionName, singular: string, plural?: string][] = [
  ['photos', 'photo'],
  ['analyses', 'analysis', 'analyses'],
  ['looks', 'look'],
  ['maps', 'map'],
  ['inspirations', 'inspiration'],
  ['consultations', 'consultation'],
  ['appointments', 'upcoming appointment'],
];

function describeDeletion(dependents: RecordReference[]): string {
  const countRecords = (name: CollectionName) =>
    dependents.filter(({ collection }) => collection === name).length;
  const phrases = COUNTED_NOUNS.filter(([name]) => countRecords(name) > 0).map(([name, ...nouns]) =>
    formatCount(countRecords(name), ...nouns),
  );
  const list = phrases.join(', ').replace(/, ([^,]+)$/, ' and $1');
  return [
    list && `This also deletes ${list}.`,
    countRecords('appointments') > 0 && 'Confirmed bookings are cancelled by e-mail.',
    "This can't be undone.",
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns a function that asks for confirmation, and resolves to whether it deleted the client. */
export function useDeleteClient(): (client: Client) => Promise<boolean> {
  const store = useAppStore();
  const confirm = useConfirm();
  return async ({ id, name }) => {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: describeDeletion(selectDependents(store.getState(), { collection: 'clients', id })),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      store.dispatch(deleteRecord('clients', id));
      showToast('Client deleted');
    }
    return isConfirmed;
  };
}
