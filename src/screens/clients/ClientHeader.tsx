import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useIsLargeText } from '../../components/useIsLargeText';
import { spacing } from '../../config/theme';
import type { Client } from '../../types/api.generated';
import { ClientAvatar } from './ClientAvatar';

interface ClientHeaderProps {
  client: Client;
}

/** A longer name gets the smaller heading, so that it wraps less. */
const MAX_TITLE_LENGTH = 16;
/** Longer contact details move under the avatar, where they have the whole width. */
const MAX_INLINE_CONTACT_LENGTH = 32;

export function ClientHeader({ client }: ClientHeaderProps) {
  const { name, email, phone } = client;
  const contacts = [email, phone].filter((contact) => contact !== null);
  const isStacked =
    useIsLargeText() || contacts.some(({ length }) => length > MAX_INLINE_CONTACT_LENGTH);
  const contactLines = contacts.length > 0 && (
    <AppText variant="small" color="textSecondary" selectable>
      {contacts.join('\n')}
    </AppText>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <ClientAvatar client={client} size={68} />
        <View style={styles.texts}>
          <AppText
            variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            role="heading"
            maxFontSizeMultiplier={1.2}
          >
            {name}
          </AppText>
          {!isStacked && contactLines}
        </View>
      </View>
      {isStacked && contactLines}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
