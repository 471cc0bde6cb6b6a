import { BottomSheet } from '../../components/BottomSheet';
import { ClientChooser, type ClientChooserProps } from './ClientChooser';

interface ClientPickerSheetProps extends ClientChooserProps {
  isVisible: boolean;
  title?: string;
  /** Also called before onSelect. */
  onClose(): void;
}

export function ClientPickerSheet({
  isVisible,
  title = 'Save to',
  onClose,
  onSelect,
  ...chooserProps
}: ClientPickerSheetProps) {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose} hasOwnList>
      <ClientChooser
        {...chooserProps}
        onSelect={(clientId) => {
          onClose();
          onSelect(clientId);
        }}
      />
    </BottomSheet>
  );
}
