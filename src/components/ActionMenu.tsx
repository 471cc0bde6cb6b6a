import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress(): void;
  subtitle?: string;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  isVisible: boolean;
  title: string;
  /** False entries are skipped, so that an action can be written as `condition && { ... }`. */
  actions: (MenuAction | false)[];
  /** Also called before the chosen action runs. */
  onClose(): void;
}

export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  return (
    <BottomSheet {...sheetProps}>
      <ListCard>
        {actions
          .filter((action) => action !== false)
          .map(({ label, onPress, ...rowProps }) => (
            <ListRow
              key={label}
              title={label}
              accessibilityLabel={label}
              trailing={null}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
              {...rowProps}
            />
          ))}
      </ListCard>
    </BottomSheet>
  );
}
