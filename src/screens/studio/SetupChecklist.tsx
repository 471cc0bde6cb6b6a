import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Icon } from '../../components/Icon';
import { EyeIllustration } from '../../components/lashes/EyeIllustration';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenIntroduction } from '../../components/ScreenIntroduction';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { radii } from '../../config/theme';
import { useStudioSetup } from '../../hooks/useStudioSetup';
import { OfflineNotice } from './OfflineNotice';
import { ServiceList } from './ServiceList';

/** Leads an artist without a studio page to one. The button always opens the first unfinished step. */
export function SetupChecklist() {
  const navigation = useNavigation();
  const { hasHours, hasService, hasLink } = useStudioSetup();
  const steps = [
    {
      isDone: hasHours,
      title: 'Set your hours',
      subtitle: 'When clients can book you',
      icon: 'numeric-1-circle-outline',
      onPress: () => navigation.navigate('Availability'),
    },
    {
      isDone: hasService,
      title: 'Add a service',
      subtitle: 'What they book, and its price',
      icon: 'numeric-2-circle-outline',
      onPress: () => navigation.navigate('ServiceForm'),
    },
    {
      isDone: hasLink,
      title: 'Choose your link',
      subtitle: 'The address that you share',
      icon: 'numeric-3-circle-outline',
      onPress: () => navigation.navigate('StudioDetails'),
    },
  ] as const;
  const nextStep = steps.find(({ isDone }) => !isDone) ?? steps[2];

  return (
    <>
      <ScreenScrollView>
        <OfflineNotice />
        <EyeIllustration hasBrow={false} style={styles.illustration} />
        <ScreenIntroduction
          title="Let new clients"
          emphasis="find you"
          message="One link where they browse styles, try lashes on their own eyes and book."
        />
        <ListCard>
          {steps.map(({ isDone, title, subtitle, icon, onPress }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={isDone ? 'Done' : subtitle}
              leading={
                isDone ? (
                  <Icon name="check-circle" size={28} color="success" />
                ) : (
                  <Icon name={icon} size={28} color="accent" />
                )
              }
              onPress={onPress}
            />
          ))}
        </ListCard>
        {hasService && <ServiceList />}
      </ScreenScrollView>
      <ScreenFooter>
        <ActionButton label={`Next: ${nextStep.title.toLowerCase()}`} onPress={nextStep.onPress} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '100%', aspectRatio: 2.4, borderRadius: radii.hero, overflow: 'hidden' },
});
