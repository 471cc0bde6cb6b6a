import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/ToastBanner';
import { useIsLargeText } from '../../components/useIsLargeText';
import { spacing } from '../../config/theme';
import { useDeviceServices } from '../../hooks/useServices';
import type { Client } from '../../types/api.generated';
import { ClientAvatar } from './ClientAvatar';
import { getDialString } from './clientMatching';

interface ClientHeaderProps {
  client: Client;
}

/** A longer name gets the smaller heading, so that it wraps less beside the buttons. */
const MAX_TITLE_LENGTH = 11;
/** A longer name takes the whole row, and the contact details move under it. */
const MAX_INLINE_NAME_LENGTH = 18;

function createMailtoUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function ClientHeader({ client }: ClientHeaderProps) {
  const { sharing } = useDeviceServices();
  const isLargeText = useIsLargeText();
  const { name, email, phone } = client;

  /** A tablet may have no app for calls, and a phone none for mail. */
  async function openOrCopy(url: string, text: string) {
    try {
      await Linking.openURL(url);
    } catch {
      await sharing.copyText(text);
      showToast(`Copied ${text}`);
    }
  }

  const isStacked = isLargeText || name.length > MAX_INLINE_NAME_LENGTH;
  const contactLines = [email, phone].filter(Boolean).map((contact) => (
    <AppText
      key={contact}
      variant="small"
      color="textSecondary"
      numberOfLines={isLargeText ? 3 : 1}
      selectable
    >
      {contact}
    </AppText>
  ));
  const buttons = (
    <View style={styles.buttons}>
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
    </View>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <ClientAvatar client={client} size={68} />
        <View style={styles.texts}>
          <AppText variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} role="heading">
            {name}
          </AppText>
          {!isStacked && contactLines}
        </View>
        {!isStacked && buttons}
      </View>
      {isStacked && contactLines.length > 0 && (
        <View style={styles.row}>
          <View style={styles.texts}>{contactLines}</View>
          {buttons}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
