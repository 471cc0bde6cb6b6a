import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../config/theme';
import { useDeviceServices } from '../../hooks/useServices';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getToday } from '../../utils/dateTime';

interface PatchTestFieldProps {
  /** YYYY-MM-DD, or '' without a patch test. */
  value: string;
  onChange(value: string): void;
}

export function PatchTestField({ value, onChange }: PatchTestFieldProps) {
  const { DateTimePicker } = useDeviceServices();
  const timeZone = useTimeZone();
  return (
    <View style={styles.row}>
      <AppText variant="small" font="medium" color="textSecondary" style={styles.label}>
        Patch test
      </AppText>
      {value === '' ? (
        <ActionButton
          label="Add date"
          accessibilityLabel="Add patch test date"
          icon="calendar-plus-outline"
          variant="secondary"
          isCompact
          onPress={() => onChange(getToday(timeZone))}
        />
      ) : (
        <>
          <DateTimePicker
            mode="date"
            value={value}
            accessibilityLabel="Patch test date"
            onChange={onChange}
          />
          <IconButton
            icon="close"
            accessibilityLabel="Remove patch test date"
            onPress={() => onChange('')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
