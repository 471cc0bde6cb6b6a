import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GradientFill } from '../../components/GradientFill';
import { Icon, type IconName } from '../../components/Icon';
import { type ColorName, radii, spacing } from '../../config/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { CalendarConnections } from '../../types/api.generated';
import { formatDayAndTime } from '../../utils/dateTime';

type ConnectionStatus = CalendarConnections['google']['status'];

interface ConnectionCardProps {
  name: string;
  icon: IconName;
  status: ConnectionStatus;
  lastSyncedAt?: string | null;
  children: ReactNode;
}

const STATUSES: Record<ConnectionStatus, { label: string; icon: IconName; color: ColorName }> = {
  connected: { label: 'Connected', icon: 'check-circle', color: 'success' },
  revoked: { label: 'Access removed', icon: 'alert-outline', color: 'warning' },
  disconnected: { label: 'Not connected', icon: 'link-variant-off', color: 'textSecondary' },
  'not-set-up': { label: 'Not available', icon: 'minus-circle-outline', color: 'textSecondary' },
};

export function ConnectionCard({
  name,
  icon,
  status,
  lastSyncedAt,
  children,
}: ConnectionCardProps) {
  const timeZone = useTimeZone();
  const { label, icon: statusIcon, color } = STATUSES[status];
  return (
    <Card role="group" accessibilityLabel={name}>
      <View style={styles.header}>
        <View style={styles.tile}>
          <GradientFill gradient="illustration" />
          <Icon name={icon} size={26} color="onIllustration" />
        </View>
        <View style={styles.texts}>
          <AppText variant="navigationTitle" role="heading">
            {name}
          </AppText>
          <View style={styles.status}>
            <Icon name={statusIcon} size={16} color={color} />
            <AppText variant="small" font="semiBold" color={color}>
              {label}
            </AppText>
          </View>
        </View>
      </View>
      {!!lastSyncedAt && (
        <AppText variant="small" color="textSecondary">
          Last synced: {formatDayAndTime(lastSyncedAt, timeZone)}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  texts: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
