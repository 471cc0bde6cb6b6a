import { StyleSheet, Switch } from 'react-native';
import { colors, sizes } from '../config/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange(value: boolean): void;
  isDisabled?: boolean;
}

const TRACK_COLORS = { false: colors.borderInput, true: colors.accent };

export function SwitchRow({ value, onValueChange, isDisabled, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          hitSlop={8}
          trackColor={TRACK_COLORS}
          thumbColor={colors.selected}
          ios_backgroundColor={colors.borderInput}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  switch: { minWidth: sizes.touchTarget },
});
