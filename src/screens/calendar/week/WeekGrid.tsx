import { useEffect, useRef, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, sizes, spacing } from '../../../config/theme';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { convertMinutesToTime } from '../../../utils/dateTime';
import { DayColumn, type DayColumnProps } from './DayColumn';
import { getRangeFrame, GRID_INSETS, HOUR_HEIGHT } from './gridMetrics';
import { type DayLayout, getVisibleRange, splitIntoHours } from './weekLayout';
import { WeekSwipeArea } from './WeekSwipeArea';

interface WeekGridProps extends Omit<DayColumnProps, 'day' | 'bounds'> {
  days: DayLayout[];
  /** The grid scrolls this minute of the day into view, unless it is after the last hour. */
  shownMinute: number;
  onSwipe(weekOffset: number): void;
}

/** How much of the grid is brought into view below shownMinute. */
const TRAILING_HEIGHT = 2.5 * HOUR_HEIGHT;

/**
 * The Timeline of react-native-calendars places events in the phone's zone and cannot close
 * different hours on different days, so the grid under its week strip is our own.
 */
export function WeekGrid({ days, shownMinute, onSwipe, ...columnProps }: WeekGridProps) {
  const bounds = getVisibleRange(days);
  const refreshProps = usePullToRefresh();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState<number>();
  const { top } = getRangeFrame({ ...bounds, startMinute: shownMinute }, bounds);
  const requiredHeight = shownMinute < bounds.endMinute ? top + TRAILING_HEIGHT : 0;

  useEffect(() => {
    if (!viewportHeight) return;
    const y = Math.max(0, requiredHeight - viewportHeight);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }, [requiredHeight, viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => setViewportHeight(viewportHeight || nativeEvent.layout.height)}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...refreshProps} tintColor={colors.accent} />}
    >
      <WeekSwipeArea onSwipe={onSwipe}>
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
      </WeekSwipeArea>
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
