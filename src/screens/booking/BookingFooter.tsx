import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { useConfirm } from '../../components/ConfirmationAlert';
import { InlineMessage } from '../../components/InlineMessage';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useIsLargeText } from '../../components/useIsLargeText';
import { spacing } from '../../config/theme';
import { useAppDispatch, useIsOnline } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getApiError, getErrorMessage, OFFLINE_MESSAGE } from '../../services/api/errors';
import { synchronizeRecords } from '../../store';
import { setLastBooking } from '../../store/slices/lastBookingSlice';
import { formatDayAndTime, MINUTE_MS } from '../../utils/dateTime';
import { useTimeWarning } from './useTimeWarning';

interface BookingFooterProps {
  appointmentId: string;
  start: string | null;
  durationMinutes: number;
  /** The line under the chosen time. */
  summary: string;
  submitLabel: string;
  /** Names a choice, other than the time, that the artist has yet to make. */
  missingChoice?: string;
  onSubmit(time: { start: string; ignoreBuffer: boolean }): Promise<void>;
  onSlotTaken(): void;
}

/** Shows the chosen time with its warning, and submits it once the artist accepts the warning. */
export function BookingFooter({
  appointmentId,
  start,
  durationMinutes,
  summary,
  submitLabel,
  missingChoice,
  onSubmit,
  onSlotTaken,
}: BookingFooterProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<{ message: string; start: string | null }>();
  const end = start && new Date(Date.parse(start) + durationMinutes * MINUTE_MS).toISOString();
  const warning = useTimeWarning(start && end ? { start, end } : null, appointmentId);
  const failureMessage = failure?.start === start ? failure.message : undefined;
  const errorMessage = isOnline ? failureMessage : OFFLINE_MESSAGE;

  async function submitTime() {
    if (!start) return;
    const isAccepted =
      !warning ||
      (await confirm({
        title: 'Use this time anyway?',
        message: warning.message,
        confirmLabel: 'Use this time',
      }));
    if (!isAccepted) return;
    setFailure(undefined);
    setIsSubmitting(true);
    try {
      await onSubmit({ start, ignoreBuffer: warning !== undefined });
      dispatch(setLastBooking({ start }));
    } catch (error) {
      const isSlotTaken = getApiError(error)?.code === 'slot_taken';
      setFailure({ message: getErrorMessage(error), start: isSlotTaken ? null : start });
      if (isSlotTaken) onSlotTaken();
      void dispatch(synchronizeRecords());
    } finally {
      setIsSubmitting(false);
    }
  }

  return (
    <ScreenFooter>
      {errorMessage && <InlineMessage message={errorMessage} />}
      {warning && !errorMessage && (
        <InlineMessage message={warning.message} tone={warning.isBlocking ? 'danger' : 'warning'} />
      )}
      <View style={isLargeText ? styles.column : styles.row}>
        <View style={!isLargeText && styles.expanded}>
          <AppText font="semiBold" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {start ? formatDayAndTime(start, timeZone) : 'No time chosen'}
          </AppText>
          <AppText
            variant="small"
            color={missingChoice ? 'warning' : 'textSecondary'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {missingChoice ?? summary}
          </AppText>
        </View>
        <ActionButton
          label={submitLabel}
          isExpanded={!isLargeText}
          isLoading={isSubmitting}
          isDisabled={!start || !isOnline || !!missingChoice || warning?.isBlocking}
          onPress={submitTime}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.sm },
  expanded: { flex: 1 },
});
