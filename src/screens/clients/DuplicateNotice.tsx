import { useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { NoticeBanner } from '../../components/NoticeBanner';
import { useRecords } from '../../hooks/useStore';
import { createDuplicateFinder } from './clientMatching';
import type { ClientFormValues } from './clientSchema';

interface DuplicateNoticeProps {
  control: Control<ClientFormValues>;
  /** The client that the form saves. */
  clientId: string;
  onOpenClient(clientId: string): void;
}

export function DuplicateNotice({ control, clientId, onOpenClient }: DuplicateNoticeProps) {
  const clients = useRecords('clients');
  const findDuplicate = useMemo(
    () => createDuplicateFinder(clients.filter(({ id }) => id !== clientId)),
    [clients, clientId],
  );
  const [name, email, phone] = useWatch({ control, name: ['name', 'email', 'phone'] });
  const duplicate = findDuplicate({ name, email, phone });
  if (!duplicate) return null;
  return (
    <NoticeBanner
      tone="warning"
      title="Already a client?"
      message={`${duplicate.client.name} has the same ${duplicate.fieldLabel}.`}
      action={{ label: 'View', onPress: () => onOpenClient(duplicate.client.id) }}
    />
  );
}
