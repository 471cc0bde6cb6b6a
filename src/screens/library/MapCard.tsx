import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { FavouriteButton } from '../../components/FavouriteButton';
import { ZoneDiagram } from '../../components/lashes/ZoneDiagram';
import { useAppDispatch } from '../../hooks/useStore';
import { updateRecord } from '../../store';
import type { LashMap } from '../../types/api.generated';
import { describeDesign, describeSetType } from '../../utils/lashDesign';
import { LibraryCard, type CardOptions } from './LibraryCard';

interface MapCardProps extends CardOptions {
  map: LashMap;
}

export function MapCard({ map, ...options }: MapCardProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (
    <LibraryCard
      record={map}
      title={map.name}
      detail={`${describeDesign(map)}\n${describeSetType(map)}`}
      isHorizontal
      picture={<ZoneDiagram design={map} variant="compact" style={styles.picture} />}
      accessory={
        <FavouriteButton
          itemName={map.name}
          isFavourite={map.favourite}
          onToggle={() => dispatch(updateRecord('maps', map.id, { favourite: !map.favourite }))}
        />
      }
      onPress={() => navigation.navigate('MapEditor', { mapId: map.id })}
      {...options}
    />
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 112 },
});
