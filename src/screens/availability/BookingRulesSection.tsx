import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { NumberStepper } from '../../components/NumberStepper';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../config/theme';
import { formatTimeZoneCity } from '../../utils/dateTime';
import type { AvailabilityValues } from './availabilityValues';
import { TimeZoneList } from './TimeZoneList';

interface BookingRulesSectionProps {
  control: Control<AvailabilityValues>;
}

const RULES = [
  {
    name: 'slotMinutes',
    hint: 'How often an appointment can start.',
    stepper: { label: 'Slot length', min: 15, max: 240, step: 15, unit: 'min' },
  },
  {
    name: 'bufferMinutes',
    hint: 'Kept free between appointments.',
    stepper: { label: 'Buffer', min: 0, max: 240, step: 5, unit: 'min' },
  },
  {
    name: 'minimumNoticeHours',
    hint: 'Clients must book at least this far ahead.',
    stepper: { label: 'Notice', min: 2, max: 720, step: 1, unit: 'h' },
  },
  {
    name: 'bookingWindowDays',
    hint: 'Clients can book up to this far ahead.',
    stepper: { label: 'Book ahead', min: 1, max: 365, step: 7, unit: 'days' },
  },
] as const;

function RuleStepper({
  control,
  rule,
}: BookingRulesSectionProps & { rule: (typeof RULES)[number] }) {
  const { field } = useController({ control, name: rule.name });
  return (
    <View>
      <NumberStepper {...rule.stepper} value={field.value} onChange={field.onChange} />
      <AppText variant="caption" color="textTertiary">
        {rule.hint}
      </AppText>
    </View>
  );
}

export function BookingRulesSection({ control }: BookingRulesSectionProps) {
  const { field: timeZoneField } = useController({ control, name: 'timezone' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View>
      <SectionHeader title="Booking rules" />
      <Card style={styles.rules}>
        {RULES.map((rule) => (
          <RuleStepper key={rule.name} control={control} rule={rule} />
        ))}
      </Card>
      <ListCard>
        <ListRow
          icon="earth"
          title="Time zone"
          value={formatTimeZoneCity(timeZoneField.value)}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListCard>
      <BottomSheet
        isVisible={isSheetVisible}
        title="Time zone"
        hasOwnList
        onClose={() => setIsSheetVisible(false)}
      >
        <TimeZoneList
          selectedTimeZone={timeZoneField.value}
          onSelect={(timeZone) => {
            timeZoneField.onChange(timeZone);
            setIsSheetVisible(false);
          }}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  rules: { gap: spacing.lg, marginBottom: spacing.sm },
});
