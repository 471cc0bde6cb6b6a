import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../config/theme';
import type { AppointmentStatus } from '../types/api.generated';
import { STATUS_LABELS } from '../utils/appointments';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusLabelProps {
  status: AppointmentStatus;
}

export const STATUS_SYMBOLS: Record<AppointmentStatus, { icon: IconName; color: ColorName }> = {
  requested: { icon: 'clock-outline', color: 'warning' },
  confirmed: { icon: 'check-circle', color: 'success' },
  cancelled: { icon: 'close-circle-outline', color: 'textTertiary' },
  done: { icon: 'check-all', color: 'textSecondary' },
  'no-show': { icon: 'account-off-outline', color: 'danger' },
};

export function StatusLabel({ status }: StatusLabelProps) {
  const { icon, color } = STATUS_SYMBOLS[status];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" font="semiBold" color={color} maxFontSizeMultiplier={1.4}>
        {STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
