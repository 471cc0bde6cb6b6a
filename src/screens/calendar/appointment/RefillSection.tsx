import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ScalePressable } from '../../../components/ScalePressable';
import { SectionHeader } from '../../../components/SectionHeader';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { colors, radii, spacing } from '../../../config/theme';
import { useRecords } from '../../../hooks/useStore';
import { useTimeZone } from '../../../hooks/useTimeZone';
import type { Appointment } from '../../../types/api.generated';
import { addDays, formatDate, formatTime, getLocalDate, getToday } from '../../../utils/dateTime';
import { createRebookingParams } from './rebooking';

interface RefillSectionProps {
  appointment: Appointment;
}

const REFILL_WEEK_COUNTS = [2, 3];
/** Matches "Refill", "Infill", "2-week fill" and "Top-up". */
const REFILL_NAME_PATTERN = /fill|top.?up/i;

export function RefillSection({ appointment }: RefillSectionProps) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const isLargeText = useIsLargeText();
  const refillService = useRecords('services').find(({ name }) => REFILL_NAME_PATTERN.test(name));
  const isRefill = REFILL_NAME_PATTERN.test(appointment.serviceName);
  const options = REFILL_WEEK_COUNTS.map((weekCount) => ({
    weekCount,
    date: addDays(getLocalDate(appointment.start, timeZone), weekCount * 7),
  })).filter(({ date }) => date >= getToday(timeZone));
  if (options.length === 0) return null;

  function openBooking(date: string) {
    navigation.navigate('Booking', {
      ...createRebookingParams(appointment),
      ...(refillService && !isRefill && { serviceId: refillService.id }),
      date,
      time: formatTime(appointment.start, timeZone),
    });
  }

  return (
    <View>
      <SectionHeader title="Book a refill" />
      <View style={[styles.options, !isLargeText && styles.row]}>
        {options.map(({ weekCount, date }) => (
          <ScalePressable
            key={date}
            accessibilityLabel={`Refill in ${weekCount} weeks, ${formatDate(date)}`}
            onPress={() => openBooking(date)}
            style={[styles.option, !isLargeText && styles.expanded]}
          >
            <AppText font="semiBold">In {weekCount} weeks</AppText>
            <AppText variant="small" color="textSecondary">
              {formatDate(date, 'ddd D MMM')}
            </AppText>
          </ScalePressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  expanded: { flex: 1 },
  option: {
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
