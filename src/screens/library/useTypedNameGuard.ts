import { useState } from 'react';
import { useConfirm } from '../../components/ConfirmationAlert';

const DISCARD_NAME_CONFIRMATION = {
  title: 'Discard the name?',
  message: 'It has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** For a sheet that names a look or a map. dismissSheet asks before onClose drops a typed name. */
export function useTypedNameGuard(onClose: () => void) {
  const confirm = useConfirm();
  const [hasTypedName, setHasTypedName] = useState(false);

  async function dismissSheet() {
    if (!hasTypedName || (await confirm(DISCARD_NAME_CONFIRMATION))) onClose();
  }

  return { dismissSheet, setHasTypedName };
}
