import { createSelector } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { FadeInImage } from '../../components/FadeInImage';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useAppSelector } from '../../hooks/useStore';
import { type RootState, selectRecord, selectRecords } from '../../store';
import type { Client } from '../../types/api.generated';

interface ClientAvatarProps {
  client: Client;
  size?: number;
}

/** The newest analysed photo of each client. Other photos may not show the client's face. */
const selectPortraitIdsByClientId = createSelector(
  (state: RootState) => selectRecords(state, 'analyses'),
  (analyses) =>
    new Map(
      analyses
        .filter(({ status }) => status === 'done')
        .reverse()
        .map(({ clientId, photoId }) => [clientId, photoId]),
    ),
);

export function ClientAvatar({ client, size }: ClientAvatarProps) {
  const photo = useAppSelector((state) =>
    selectRecord(state, 'photos', selectPortraitIdsByClientId(state).get(client.id)),
  );
  const { uri } = useMediaUri(photo?.mediaId, 'thumbnail');
  return (
    <Avatar name={client.name} size={size}>
      {!!uri && (
        <FadeInImage
          key={uri}
          source={{ uri }}
          accessibilityIgnoresInvertColors
          style={styles.photo}
        />
      )}
    </Avatar>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
