import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { FavouriteButton } from '../../components/FavouriteButton';
import { LOOK_ASPECT_RATIO } from '../../components/lashes/EyePhoto';
import { useAppDispatch, useStyle } from '../../hooks/useStore';
import { updateRecord } from '../../store';
import type { Look } from '../../types/api.generated';
import { MediaImage } from '../shared/MediaImage';
import { LibraryCard, type CardOptions } from './LibraryCard';
import { getLookName } from './lookName';

interface LookCardProps extends CardOptions {
  look: Look;
}

export function LookCard({ look, ...options }: LookCardProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const name = getLookName(look, useStyle(look.styleId));
  return (
    <LibraryCard
      record={look}
      title={name}
      picture={<MediaImage mediaId={look.renderMediaId} style={styles.picture} />}
      accessory={
        <FavouriteButton
          itemName={name}
          isFavourite={look.favourite}
          onToggle={() => dispatch(updateRecord('looks', look.id, { favourite: !look.favourite }))}
        />
      }
      onPress={() => navigation.navigate('TryOn', { lookId: look.id })}
      {...options}
    />
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: LOOK_ASPECT_RATIO },
});
