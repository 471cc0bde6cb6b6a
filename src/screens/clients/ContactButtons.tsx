import { Linking } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/ToastBanner';
import { useDeviceServices } from '../../hooks/useServices';
import type { Client } from '../../types/api.generated';
import { getDialString } from './phoneNumbers';

interface ContactButtonsProps {
  client: Client;
}

function createMailtoUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function ContactButtons({ client: { name, email, phone } }: ContactButtonsProps) {
  const { sharing } = useDeviceServices();

  /** A tablet may have no app for calls, and a phone none for mail. */
  async function openOrCopy(url: string, text: string) {
    try {
      await Linking.openURL(url);
    } catch {
      await sharing.copyText(text);
      showToast(`Copied ${text}`);
    }
  }

  return (
    <>
      {!!phone && (
        <IconButton
          icon="phone-outline"
          accessibilityLabel={`Call ${name}`}
          onPress={() => openOrCopy(`tel:${getDialString(phone)}`, phone)}
        />
      )}
      {!!email && (
        <IconButton
          icon="email-outline"
          accessibilityLabel={`E-mail ${name}`}
          onPress={() => openOrCopy(createMailtoUrl(email), email)}
        />
      )}
    </>
  );
}
