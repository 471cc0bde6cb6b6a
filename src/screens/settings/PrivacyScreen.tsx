import type { ComponentProps } from 'react';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';

const TOPICS: ComponentProps<typeof ListRow>[] = [
  {
    icon: 'image-outline',
    title: 'Photos',
    subtitle:
      "Photos are stored on Lashline's server, without their location or camera details. Only your account can open them. Ask before you photograph someone else.",
  },
  {
    icon: 'eye-outline',
    title: 'Eye analysis',
    subtitle:
      'Our own server measures the shape of the eyes. Photos go to no other company, identify nobody and train no model.',
  },
  {
    icon: 'storefront-outline',
    title: 'Studio pages',
    subtitle:
      "A studio page shows its details, services, free times and the eye close-ups chosen for it. A visitor's photo is deleted after 24 hours unless they book.",
  },
  {
    icon: 'calendar-outline',
    title: 'Calendars',
    subtitle:
      "From a connected calendar we keep only when you are busy, never what the event is. Appointments are added to it with the client's name and the service.",
  },
  {
    icon: 'cancel',
    title: 'No ads or tracking',
    subtitle: 'The app has no advertising and no analytics.',
  },
  {
    icon: 'tray-arrow-down',
    title: 'Take it or delete it',
    subtitle:
      'In Settings you can export everything, or delete your account with every record and photo in it.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <ScreenScrollView>
        <AppText variant="title" role="heading">
          {'Your photos stay '}
          <AppText variant="title" font="displayItalic" color="accent">
            yours.
          </AppText>
        </AppText>
        <ListCard>
          {TOPICS.map((topic) => (
            <ListRow key={topic.title} {...topic} />
          ))}
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
