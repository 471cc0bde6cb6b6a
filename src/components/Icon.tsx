import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { colors, sizes, type ColorName } from '../config/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or text carries the accessible name. */
export function Icon({ name, size = sizes.icon, color = 'textPrimary' }: IconProps) {
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
