import type { ButtonVariant } from './buttonVariants';
import { IconButton } from './IconButton';

interface FavouriteButtonProps {
  /** The name of the look or map, for screen readers. */
  itemName: string;
  isFavourite: boolean;
  onToggle(): void;
  variant?: ButtonVariant;
}

export function FavouriteButton({
  itemName,
  isFavourite,
  onToggle,
  variant = 'plain',
}: FavouriteButtonProps) {
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'warning' : 'textSecondary'}
      accessibilityLabel={
        isFavourite ? `Remove ${itemName} from favourites` : `Add ${itemName} to favourites`
      }
      variant={variant}
      hasHaptic
      onPress={onToggle}
    />
  );
}
