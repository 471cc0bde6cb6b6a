import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { InlineMessage } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { spacing } from '../../config/theme';

interface AuthFormProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  submit(): void;
  isSubmitting?: boolean;
  errorMessage?: string;
  children?: ReactNode;
}

/** The layout of the sign-up, sign-in and password screens. */
export function AuthForm(props: AuthFormProps) {
  const { title, subtitle, submitLabel, submit, isSubmitting, errorMessage, children } = props;
  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        <View style={styles.titles}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{subtitle}</AppText>
        </View>
        {children}
      </ScreenScrollView>
      <ScreenFooter>
        {!!errorMessage && <InlineMessage message={errorMessage} />}
        <ActionButton label={submitLabel} isLoading={isSubmitting} onPress={submit} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
});
