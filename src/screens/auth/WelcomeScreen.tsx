import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { ILLUSTRATION_DESIGN } from '../../components/lashes/EyeIllustration';
import { ZoneDiagram } from '../../components/lashes/ZoneDiagram';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScalePressable } from '../../components/ScalePressable';
import { Screen } from '../../components/Screen';
import { useBottomInset } from '../../components/useBottomClearance';
import { radii, sizes, spacing } from '../../config/theme';
import { useDeviceServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectSessionStatus } from '../../store';
import type { ScreenProps } from '../../types/navigation';
import { AppleSignInButton } from './AppleSignInButton';

const HIGHLIGHTED_ZONE_INDEX = 5;

const SIGN_UP = { route: 'SignUp', label: 'Create account', question: 'New here?' } as const;
const SIGN_IN = {
  route: 'SignIn',
  label: 'Sign in',
  question: 'Already have an account?',
} as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { signInWithApple } = useDeviceServices();
  const isSessionExpired = useAppSelector(selectSessionStatus) === 'expired';
  const [primary, secondary] = isSessionExpired ? [SIGN_IN, SIGN_UP] : [SIGN_UP, SIGN_IN];
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  const paddingBottom = useBottomInset();

  return (
    <Screen isFullBleed>
      {isFocused && <StatusBar barStyle="dark-content" />}
      <ScrollView bounces={false} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={[styles.hero, { paddingTop }]}>
          <GradientFill gradient="illustration" />
          <AppText variant="title" color="onAccent" align="center">
            Lashline
          </AppText>
          <ZoneDiagram
            design={ILLUSTRATION_DESIGN}
            variant="lengths"
            selectedIndex={HIGHLIGHTED_ZONE_INDEX}
            hasBackground={false}
            style={styles.diagram}
          />
        </View>
        <View style={styles.texts}>
          <AppText variant="hero" role="heading" maxFontSizeMultiplier={1}>
            {'Lashes, mapped\nto '}
            <AppText variant="hero" font="displayItalic" color="accent" maxFontSizeMultiplier={1}>
              your eyes.
            </AppText>
          </AppText>
          {isSessionExpired ? (
            <NoticeBanner message="You've been signed out. Sign in again to carry on; nothing is lost." />
          ) : (
            <AppText color="textSecondary" maxFontSizeMultiplier={1.5}>
              Find your eye shape, try on every style and book the set you love.
            </AppText>
          )}
        </View>
        <View style={styles.actions}>
          <ActionButton label={primary.label} onPress={() => navigation.navigate(primary.route)} />
          {signInWithApple && <AppleSignInButton requestCredential={signInWithApple} />}
          <ScalePressable
            accessibilityLabel={`${secondary.question} ${secondary.label}`}
            onPress={() => navigation.navigate(secondary.route)}
            style={styles.secondaryAction}
          >
            <AppText
              variant="label"
              font="regular"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {`${secondary.question}  `}
              <AppText variant="label" color="accent" maxFontSizeMultiplier={1.5}>
                {secondary.label}
              </AppText>
            </AppText>
          </ScalePressable>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl },
  hero: {
    flexGrow: 1,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  diagram: { flexGrow: 1, minHeight: 140, marginTop: spacing.sm, marginHorizontal: spacing.xl },
  texts: { gap: spacing.md, paddingHorizontal: spacing.xl },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  secondaryAction: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
