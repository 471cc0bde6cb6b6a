import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors, spacing } from '../../config/theme';

interface StageHeaderProps {
  title: string;
  actions: ReactNode;
}

/** The screen's header over the photo, on a scrim that keeps it and the status bar legible. */
export function StageHeader({ title, actions }: StageHeaderProps) {
  const gradientId = useId();
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.scrim} aria-hidden>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x2="0%" y2="100%">
              <Stop offset={0} stopColor={colors.background} stopOpacity={0.85} />
              <Stop offset={0.5} stopColor={colors.background} stopOpacity={0.6} />
              <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <ScreenHeader title={title} actions={actions} isOverPhoto />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  scrim: { ...StyleSheet.absoluteFill, bottom: -spacing.xxl, pointerEvents: 'none' },
});
