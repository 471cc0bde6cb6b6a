import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useRecords } from '../../../hooks/useStore';
import { useTimeZone } from '../../../hooks/useTimeZone';
import type { Appointment, LashMap, Look } from '../../../types/api.generated';
import { formatRelativeDay } from '../../../utils/dateTime';
import { LookThumbnail, MapThumbnail } from '../../booking/SetThumbnails';
import { useAppointmentRequests } from '../useAppointmentRequests';

interface SetChooserProps {
  appointment: Appointment;
  clientId: string;
  /** Called before another screen opens. */
  onLeave(): void;
}

const FIELD_LABELS = { lookId: 'Look', mapId: 'Map' };

/** Lists the client's looks and maps. Pressing one attaches it; pressing it again detaches it. */
export function SetChooser({ appointment, clientId, onLeave }: SetChooserProps) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { isPending, changeAppointment } = useAppointmentRequests(appointment.id);
  const looks = useRecords('looks').filter((look) => look.clientId === clientId);
  const maps = useRecords('maps').filter((map) => map.clientId === clientId);

  function renderChoice(
    { id, name, updatedAt }: Look | LashMap,
    field: keyof typeof FIELD_LABELS,
    thumbnail: ReactNode,
  ) {
    const label = FIELD_LABELS[field];
    const isAttached = appointment[field] === id;
    return (
      <ListRow
        key={id}
        leading={thumbnail}
        title={name || label}
        subtitle={`${label} · ${isAttached ? 'Chosen' : formatRelativeDay(updatedAt, timeZone)}`}
        trailing={isAttached ? <Icon name="check-circle" color="accent" /> : null}
        isDisabled={isPending}
        onPress={() =>
          changeAppointment(
            { [field]: isAttached ? null : id },
            `${label} ${isAttached ? 'removed' : 'added'}`,
          )
        }
      />
    );
  }

  function openScreen(name: 'Capture' | 'MapEditor') {
    onLeave();
    navigation.navigate(name, { clientId });
  }

  return (
    <>
      <ListCard>
        {looks.map((look) => renderChoice(look, 'lookId', <LookThumbnail look={look} />))}
        <ListRow icon="plus" title="New look from a photo" onPress={() => openScreen('Capture')} />
      </ListCard>
      <ListCard>
        {maps.map((map) => renderChoice(map, 'mapId', <MapThumbnail map={map} />))}
        <ListRow icon="plus" title="New map" onPress={() => openScreen('MapEditor')} />
      </ListCard>
    </>
  );
}
