import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../config/theme';
import { formatDate } from '../utils/dateTime';
import { AppText } from './AppText';

interface DateBadgeProps {
  /** YYYY-MM-DD. */
  date: string;
}

export function DateBadge({ date }: DateBadgeProps) {
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="micro" font="bold" color="accent" allowFontScaling={false}>
        {formatDate(date, 'MMM').toUpperCase()}
      </AppText>
      <AppText variant="navigationTitle" font="bold" allowFontScaling={false}>
        {formatDate(date, 'D')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentMuted,
  },
});
