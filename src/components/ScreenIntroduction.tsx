import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { AppText } from './AppText';

interface ScreenIntroductionProps {
  title: string;
  /** The end of the title, set in the accent italic. */
  emphasis: string;
  message: string;
}

export function ScreenIntroduction({ title, emphasis, message }: ScreenIntroductionProps) {
  return (
    <View style={styles.container}>
      <AppText variant="title" role="heading">
        {title}{' '}
        <AppText variant="title" font="displayItalic" color="accent">
          {emphasis}
        </AppText>
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.xs },
});
