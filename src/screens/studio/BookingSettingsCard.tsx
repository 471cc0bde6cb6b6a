import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAvailabilityInput, useSaveAvailability } from '../../hooks/useSaveAvailability';
import { formatTimeZoneCity } from '../../utils/dateTime';
import { formatCount } from '../../utils/formatCount';

export function BookingSettingsCard() {
  const navigation = useNavigation();
  const { acceptingBookings, weekly, timezone } = useAvailabilityInput();
  const saveAvailability = useSaveAvailability();
  const { isRunning, runAction } = useAsyncAction();
  const [requestedValue, setRequestedValue] = useState(acceptingBookings);
  const isAccepting = isRunning ? requestedValue : acceptingBookings;
  const dayCount = new Set(weekly.map(({ weekday }) => weekday)).size;

  function changeAccepting(value: boolean) {
    setRequestedValue(value);
    return runAction(() => saveAvailability({ acceptingBookings: value }));
  }

  return (
    <ListCard>
      <SwitchRow
        icon="calendar-check-outline"
        title="Accepting bookings"
        subtitle={
          isAccepting ? 'Clients can book your free times' : "Your page says you're not taking any"
        }
        value={isAccepting}
        isDisabled={isRunning}
        onValueChange={changeAccepting}
      />
      <ListRow
        icon="clock-outline"
        title="Hours"
        subtitle={
          dayCount > 0
            ? `${formatCount(dayCount, 'day')} a week · ${formatTimeZoneCity(timezone)} time`
            : 'Not set'
        }
        onPress={() => navigation.navigate('Availability')}
      />
      <ListRow
        icon="storefront-outline"
        title="Studio details"
        subtitle="Name, link, location, bio and policy"
        onPress={() => navigation.navigate('StudioDetails')}
      />
    </ListCard>
  );
}
