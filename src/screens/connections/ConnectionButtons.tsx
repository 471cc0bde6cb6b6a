import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { useConfirm } from '../../components/ConfirmationAlert';
import { spacing } from '../../config/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useStore';

interface ConnectionButtonsProps {
  calendarName: string;
  status: 'connected' | 'revoked' | 'disconnected';
  onConnect(): Promise<unknown>;
  onDisconnect(): Promise<unknown>;
}

export function ConnectionButtons({
  calendarName,
  status,
  onConnect,
  onDisconnect,
}: ConnectionButtonsProps) {
  const confirm = useConfirm();
  const connection = useAsyncAction();
  const disconnection = useAsyncAction();
  const isOnline = useIsOnline();
  const connectLabel = status === 'revoked' ? 'Reconnect' : 'Connect';

  async function confirmDisconnect() {
    const isConfirmed =
      status === 'revoked' ||
      (await confirm({
        title: `Disconnect ${calendarName}?`,
        message:
          'Your appointments are removed from it but stay in Lashline. Its events no longer block bookings.',
        confirmLabel: 'Disconnect',
        isDestructive: true,
      }));
    if (isConfirmed) await disconnection.runAction(onDisconnect);
  }

  return (
    <View style={styles.row}>
      {status !== 'disconnected' && (
        <ActionButton
          label="Disconnect"
          accessibilityLabel={`Disconnect ${calendarName}`}
          variant="secondary"
          isCompact
          isExpanded
          isDisabled={!isOnline}
          isLoading={disconnection.isRunning}
          onPress={confirmDisconnect}
        />
      )}
      {status !== 'connected' && (
        <ActionButton
          label={connectLabel}
          accessibilityLabel={`${connectLabel} ${calendarName}`}
          variant="light"
          isCompact
          isExpanded
          isDisabled={!isOnline}
          isLoading={connection.isRunning}
          onPress={() => connection.runAction(onConnect)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
