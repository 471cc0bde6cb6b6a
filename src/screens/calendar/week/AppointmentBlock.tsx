import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { GradientFill } from '../../../components/GradientFill';
import { Icon } from '../../../components/Icon';
import { ScalePressable } from '../../../components/ScalePressable';
import { STATUS_SYMBOLS } from '../../../components/StatusLabel';
import { colors, sizes, type ColorName } from '../../../config/theme';
import { useRecord } from '../../../hooks/useStore';
import type { Appointment, AppointmentStatus } from '../../../types/api.generated';
import { describeAppointment, getClientName, hasFailedEmail } from '../../../utils/appointments';
import { BLOCK_RADIUS } from './gridMetrics';

interface AppointmentBlockProps {
  appointment: Appointment;
  timeZone: string;
  top: number;
  height: number;
  onPress(): void;
}

const BLOCK_COLORS: Record<AppointmentStatus, { background: ColorName; text: ColorName }> = {
  confirmed: { background: 'accent', text: 'onAccent' },
  requested: { background: 'warningMuted', text: 'warning' },
  done: { background: 'accentMuted', text: 'textPrimary' },
  'no-show': { background: 'dangerMuted', text: 'danger' },
  cancelled: { background: 'surface', text: 'textTertiary' },
};

const MIN_HEIGHT = 18;
const MIN_HEIGHT_WITH_ICON = 36;

export function AppointmentBlock({
  appointment,
  timeZone,
  top,
  height,
  onPress,
}: AppointmentBlockProps) {
  const { clientId, status } = appointment;
  const clientName = getClientName(useRecord('clients', clientId));
  const { background, text } = BLOCK_COLORS[status];
  const icon = hasFailedEmail(appointment) ? 'email-alert' : STATUS_SYMBOLS[status].icon;
  const blockHeight = Math.max(height - 1, MIN_HEIGHT);
  const hitSlop = Math.max(0, (sizes.touchTarget - blockHeight) / 2);

  return (
    <ScalePressable
      accessibilityLabel={describeAppointment(appointment, clientName, timeZone)}
      hitSlop={{ top: hitSlop, bottom: hitSlop }}
      onPress={onPress}
      style={[styles.target, { top, height: blockHeight }]}
    >
      <View
        style={[
          blockStyles.block,
          { backgroundColor: colors[background] },
          status === 'requested' && styles.requested,
          blockHeight < MIN_HEIGHT_WITH_ICON && styles.short,
        ]}
      >
        {status === 'confirmed' && <GradientFill direction="vertical" />}
        <AppText
          variant="micro"
          font="bold"
          color={text}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {clientName.split(' ')[0]}
        </AppText>
        {blockHeight >= MIN_HEIGHT_WITH_ICON && <Icon name={icon} size={13} color={text} />}
      </View>
    </ScalePressable>
  );
}

/** Shared with the busy blocks. */
export const blockStyles = StyleSheet.create({
  block: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    marginHorizontal: 1,
    paddingTop: 5,
    paddingHorizontal: 1,
    borderRadius: BLOCK_RADIUS,
    overflow: 'hidden',
  },
});

const styles = StyleSheet.create({
  target: { position: 'absolute', left: 0, right: 0 },
  requested: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.warning },
  short: { paddingTop: 0, justifyContent: 'center' },
});
