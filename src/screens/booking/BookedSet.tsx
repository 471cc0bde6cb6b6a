import { StyleSheet } from 'react-native';
import { ZoneDiagram } from '../../components/lashes/ZoneDiagram';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { radii } from '../../config/theme';
import { useStyle } from '../../hooks/useStore';
import type { LashMap, Look } from '../../types/api.generated';
import { describeDesign } from '../../utils/lashDesign';
import { getLookName } from '../library/lookName';
import { MediaImage } from '../shared/MediaImage';

interface BookedSetProps {
  look: Look | undefined;
  map: LashMap | undefined;
}

/** The look and the map that the appointment will be linked to. */
export function BookedSet({ look, map }: BookedSetProps) {
  const lookStyle = useStyle(look?.styleId);
  if (!look && !map) return null;
  return (
    <ListCard>
      {look && (
        <ListRow
          leading={<MediaImage mediaId={look.renderMediaId} style={styles.thumbnail} />}
          title={getLookName(look, lookStyle)}
          subtitle="Look"
        />
      )}
      {map && (
        <ListRow
          leading={<ZoneDiagram design={map} variant="compact" style={styles.thumbnail} />}
          title={map.name}
          subtitle={`Map · ${describeDesign(map)}`}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 44, borderRadius: radii.field, overflow: 'hidden' },
});
