import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment-timezone';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ScalePressable } from '../../../components/ScalePressable';
import { colors, radii, sizes, spacing } from '../../../config/theme';
import { formatDate } from '../../../utils/dateTime';
import type { DateTimePickerProps } from '../DeviceServices';

const VALUE_PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
/** A time is shown on this date, which has no daylight-saving transition. */
const TIME_PICKER_DATE = '2001-01-01';

/** iOS has an inline picker. Android has only a dialog, which a button opens. */
export function PhoneDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  const pickerProps = {
    mode,
    value: moment(mode === 'date' ? `${value}T12:00` : `${TIME_PICKER_DATE}T${value}`).toDate(),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(moment(date).format(VALUE_PATTERNS[mode])),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        locale="en-GB"
        themeVariant="dark"
        accentColor={colors.accent}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  const label = mode === 'date' ? formatDate(value, 'D MMM YYYY') : value;
  return (
    <ScalePressable
      accessibilityLabel={`${accessibilityLabel}, ${label}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      style={styles.button}
    >
      <AppText variant="label">{label}</AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
});
