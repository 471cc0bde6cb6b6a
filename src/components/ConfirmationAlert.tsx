import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { colors, radii, spacing } from '../config/theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Portal, PortalHost } from './Portal';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationAlertProps extends ConfirmationOptions {
  onAnswer(isConfirmed: boolean): void;
}

/** Tension 65 and friction 8, converted to stiffness and damping. */
const ENTRY_SPRING = { mass: 1, stiffness: 320, damping: 25, reduceMotion: ReduceMotion.Never };

function ConfirmationAlert({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: ConfirmationAlertProps) {
  const initialScale = useReducedMotion() ? 1 : 0.9;
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.value, 1),
    transform: [{ scale: interpolate(progress.value, [0, 1], [initialScale, 1]) }],
  }));
  useEffect(() => progress.set(withSpring(1, ENTRY_SPRING)), [progress]);
  const cancel = () => onAnswer(false);

  return (
    <View style={styles.container}>
      <Backdrop opacity={progress} onDismiss={cancel} />
      <Animated.View
        role="alertdialog"
        accessibilityLabel={title}
        onAccessibilityEscape={cancel}
        style={[styles.card, entryStyle]}
      >
        <ScrollView persistentScrollbar contentContainerStyle={styles.texts}>
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          {!!message && (
            <AppText color="textSecondary" align="center" maxFontSizeMultiplier={1.5}>
              {message}
            </AppText>
          )}
        </ScrollView>
        <View style={styles.buttons}>
          <ActionButton
            label={cancelLabel}
            variant="secondary"
            onPress={cancel}
            style={styles.button}
          />
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
            style={styles.button}
          />
        </View>
      </Animated.View>
    </View>
  );
}

type Confirm = (options: ConfirmationOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => {
  throw new Error('useConfirm must be called inside OverlayProvider.');
});

/** Returns a function that shows an alert and resolves to true when the user confirms. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

/** Also hosts the Portal layers, so that a sheet's content can call useConfirm. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [alert, setAlert] = useState<ConfirmationAlertProps | null>(null);
  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        function handleAnswer(isConfirmed: boolean) {
          setAlert(null);
          resolve(isConfirmed);
        }
        setAlert({ ...options, onAnswer: handleAnswer });
      }),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      <PortalHost>
        {children}
        {alert && (
          <Portal>
            <ConfirmationAlert {...alert} />
          </Portal>
        )}
      </PortalHost>
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  card: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
