import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../../../components/ActionButton';
import { useRecords } from '../../../hooks/useStore';
import { useTimeZone } from '../../../hooks/useTimeZone';
import { sortByStart } from '../../../utils/appointments';
import { formatDate, getDayRange } from '../../../utils/dateTime';
import { AppointmentListSheet } from './AppointmentListSheet';
import { filterOverlapping } from './weekLayout';

interface DaySheetProps {
  isVisible: boolean;
  date: string;
  onClose(): void;
}

/** Lists a day with full names, including the cancelled appointments that the grid omits. */
export function DaySheet({ isVisible, date, onClose }: DaySheetProps) {
  const navigation = useNavigation();
  const dayRange = getDayRange(date, useTimeZone());
  const appointments = sortByStart(filterOverlapping(useRecords('appointments'), dayRange));

  function openBooking() {
    onClose();
    navigation.navigate('Booking', { date });
  }

  return (
    <AppointmentListSheet
      isVisible={isVisible}
      title={formatDate(date)}
      appointments={appointments}
      footer={<ActionButton label="Book on this day" icon="plus" onPress={openBooking} />}
      onClose={onClose}
    />
  );
}
