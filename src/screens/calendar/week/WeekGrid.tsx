import { useEffect, useRef, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, sizes, spacing } from '../../../config/theme';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { convertMinutesToTime } from '../../../utils/dateTime';
import { DayColumn, type DayColumnProps } from './DayColumn';
import { getRangeFrame, GRID_INSETS, HOUR_HEIGHT } from './gridMetrics';
import { type DayLayout, getVisibleRange, splitIntoHours } from './weekLayout';

interface WeekGridProps extends Omit<DayColumnProps, 'day' | 'bounds'> {
  days: DayLayout[];
  /** The grid scrolls to this minute of the day, unless it is outside the visible hours. */
  shownMinute: number;
}

/** How much stays in view above shownMinute. */
const LEAD_MINUTES = 120;

/**
 * The Timeline of react-native-calendars places events in the phone's zone and cannot close
 * different hours on different days, so the grid under its week strip is our own.
 */
export function WeekGrid({ days, shownMinute, ...columnProps }: WeekGridProps) {
  const bounds = getVisibleRange(days);
  const refreshProps = usePullToRefresh();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const minutesAbove =
    shownMinute < bounds.endMinute ? shownMinute - LEAD_MINUTES - bounds.startMinute : 0;
  const scrollOffset = Math.max(0, Math.floor(minutesAbove / 60)) * HOUR_HEIGHT;

  useEffect(() => {
    if (isLaidOut) scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }, [isLaidOut, scrollOffset, shownMinute]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={() => setIsLaidOut(true)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...refreshProps} tintColor={colors.accent} />}
    >
      <View style={{ height: getRangeFrame(bounds, bounds).height }}>
        {splitIntoHours(bounds).map(({ startMinute }) => (
          <View key={startMinute} aria-hidden style={styles.hour}>
            <AppText
              variant="micro"
              color="textTertiary"
              allowFontScaling={false}
              style={styles.hourLabel}
            >
              {convertMinutesToTime(startMinute).slice(0, 2)}
            </AppText>
          </View>
        ))}
        <View style={styles.columns}>
          {days.map((day) => (
            <DayColumn key={day.date} day={day} bounds={bounds} {...columnProps} />
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    paddingVertical: spacing.md,
    paddingLeft: GRID_INSETS.left,
    paddingRight: GRID_INSETS.right,
  },
  hour: { height: HOUR_HEIGHT, borderTopWidth: 1, borderColor: colors.surfaceRaised },
  hourLabel: { position: 'absolute', top: -8, left: sizes.screenMargin - GRID_INSETS.left },
  columns: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
});
