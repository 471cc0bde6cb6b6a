import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useRecord } from '../../hooks/useStore';
import type { Inspiration } from '../../types/api.generated';
import { MediaImage } from '../shared/MediaImage';
import { LibraryCard, type CardOptions } from './LibraryCard';

interface InspirationCardProps extends CardOptions {
  inspiration: Inspiration;
}

export function InspirationCard({ inspiration, ...options }: InspirationCardProps) {
  const navigation = useNavigation();
  const photo = useRecord('photos', inspiration.photoId);
  return (
    <LibraryCard
      record={inspiration}
      title={inspiration.note || 'Inspiration'}
      picture={<MediaImage mediaId={photo?.mediaId} style={styles.picture} />}
      onPress={() => navigation.navigate('Inspiration', { inspirationId: inspiration.id })}
      {...options}
    />
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 1.6 },
});
