import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, durations, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Portal } from './Portal';
import { useBottomInset } from './useBottomClearance';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  /** Keep a text input's state inside children: state passed in through Portal arrives a render late. */
  children: ReactNode;
  /** Stays under the scrolling content. */
  footer?: ReactNode;
  /** Makes the sheet tall and leaves the scrolling to children, for a FlashList. */
  hasOwnList?: boolean;
}

const CLOSE_DRAG_DISTANCE = 80;
const SLIDE_DISTANCE = 320;
/** It also runs with Reduce Motion, where the sheet only fades. */
const TRANSITION_TIMING = { duration: durations.sheet, reduceMotion: ReduceMotion.Never };

export function BottomSheet(props: BottomSheetProps) {
  const [isMounted, setIsMounted] = useState(props.isVisible);
  if (props.isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (props.isVisible || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), durations.sheet);
    return () => clearTimeout(timer);
  }, [props.isVisible, isMounted]);

  if (!isMounted) return null;
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

function SheetPanel({ isVisible, title, onClose, children, footer, hasOwnList }: BottomSheetProps) {
  const marginTop = useSafeAreaInsets().top + spacing.xl;
  const paddingBottom = useBottomInset();
  const slideDistance = useReducedMotion() ? 0 : SLIDE_DISTANCE;
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, TRANSITION_TIMING));
  }, [isVisible, progress]);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: (event) => dragDistance.set(Math.max(0, event.translationY)),
    onDeactivate: () => {
      if (dragDistance.value > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
      dragDistance.set(withTiming(0, { duration: durations.sheet }));
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.value * 2),
    transform: [{ translateY: (1 - progress.value) * slideDistance + dragDistance.value }],
  }));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Backdrop opacity={progress} onDismiss={onClose} />
      <Animated.View
        role="dialog"
        accessibilityLabel={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          hasOwnList && styles.expanded,
          !isVisible && styles.closing,
          { marginTop, paddingBottom },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <AppText variant="heading" role="heading" numberOfLines={3} style={styles.expanded}>
                {title}
              </AppText>
              <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {hasOwnList ? (
          <View style={[styles.content, styles.expanded]}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  expanded: { flex: 1 },
  closing: { pointerEvents: 'none' },
  header: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderInput,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.md },
});
