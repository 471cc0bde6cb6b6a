import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useStyle } from '../../hooks/useStore';
import type { LashMap, Look } from '../../types/api.generated';
import { describeDesign } from '../../utils/lashDesign';
import { getLookName } from '../library/lookName';
import { LookThumbnail, MapThumbnail } from './SetThumbnails';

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
          leading={<LookThumbnail look={look} />}
          title={getLookName(look, lookStyle)}
          subtitle="Look"
        />
      )}
      {map && (
        <ListRow
          leading={<MapThumbnail map={map} />}
          title={map.name}
          subtitle={`Map · ${describeDesign(map)}`}
        />
      )}
    </ListCard>
  );
}
