import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { STATUS_TONES, type StatusTone } from './statusTones';

interface InlineMessageProps {
  message: string;
  tone?: StatusTone;
}

/** An error or a warning under the control that it concerns. */
export function InlineMessage({ message, tone = 'danger' }: InlineMessageProps) {
  const { icon, foreground } = STATUS_TONES[tone];
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name={icon} size={17} color={foreground} />
      <AppText variant="small" color={foreground} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
