import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { InlineMessage } from '../../components/InlineMessage';
import { ListCard } from '../../components/ListCard';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../config/theme';
import { useDeviceServices } from '../../hooks/useServices';
import {
  findRangesError,
  insertBreak,
  removeBreak,
  SUGGESTED_RANGE,
  type TimeRange,
} from './weeklyHours';

interface DayHoursEditorProps {
  initialRanges: TimeRange[];
  onDone(ranges: TimeRange[], appliesToOpenDays: boolean): void;
}

const MAX_RANGE_COUNT = 5;

export function DayHoursEditor({ initialRanges, onDone }: DayHoursEditorProps) {
  const { DateTimePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(initialRanges.length > 0);
  const [ranges, setRanges] = useState(isOpen ? initialRanges : [SUGGESTED_RANGE]);
  const [appliesToOpenDays, setAppliesToOpenDays] = useState(false);
  const error = isOpen ? findRangesError(ranges) : undefined;
  const rangesWithBreak = ranges.length < MAX_RANGE_COUNT ? insertBreak(ranges) : undefined;

  function changeRange(index: number, changes: Partial<TimeRange>) {
    setRanges(
      ranges.map((range, position) => (position === index ? { ...range, ...changes } : range)),
    );
  }

  return (
    <>
      <ListCard>
        <SwitchRow title="Open" value={isOpen} onValueChange={setIsOpen} />
        {isOpen && (
          <SwitchRow
            title="Same hours on every open day"
            value={appliesToOpenDays}
            onValueChange={setAppliesToOpenDays}
          />
        )}
      </ListCard>
      {isOpen && (
        <Card style={styles.ranges}>
          {ranges.map(({ start, end }, index) => (
            <Fragment key={index}>
              {index > 0 && (
                <View style={styles.row}>
                  <AppText color="textSecondary">Break</AppText>
                  <ActionButton
                    label="Remove"
                    accessibilityLabel={`Remove break ${index}`}
                    variant="link"
                    isCompact
                    onPress={() => setRanges(removeBreak(ranges, index - 1))}
                  />
                </View>
              )}
              <View style={styles.row}>
                <DateTimePicker
                  mode="time"
                  accessibilityLabel={index === 0 ? 'Start' : `Start after break ${index}`}
                  value={start}
                  onChange={(time) => changeRange(index, { start: time })}
                />
                <AppText color="textSecondary">to</AppText>
                {/* A time picker has no 24:00, so midnight at the end of the day is shown as 00:00. */}
                <DateTimePicker
                  mode="time"
                  accessibilityLabel={
                    index === ranges.length - 1 ? 'End' : `Start of break ${index + 1}`
                  }
                  value={end === '24:00' ? '00:00' : end}
                  onChange={(time) =>
                    changeRange(index, { end: time === '00:00' ? '24:00' : time })
                  }
                />
              </View>
            </Fragment>
          ))}
          {error && <InlineMessage message={error} />}
          {rangesWithBreak && !error && (
            <ActionButton
              label="Add a break"
              icon="coffee-outline"
              variant="link"
              isCompact
              onPress={() => setRanges(rangesWithBreak)}
            />
          )}
        </Card>
      )}
      <ActionButton
        label="Done"
        variant="light"
        isDisabled={error !== undefined}
        onPress={() => onDone(isOpen ? ranges : [], isOpen && appliesToOpenDays)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ranges: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
