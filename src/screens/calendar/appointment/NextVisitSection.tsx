import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { View } from 'react-native';
import { AppointmentRow } from '../../../components/AppointmentRow';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRecords } from '../../../hooks/useStore';
import { useTimeZone } from '../../../hooks/useTimeZone';
import type { Appointment } from '../../../types/api.generated';
import type { RootStackParamList } from '../../../types/navigation';
import { isActive, sortByStart } from '../../../utils/appointments';
import { RefillSection } from './RefillSection';

interface NextVisitSectionProps {
  appointment: Appointment;
}

/** The client's following appointment, or an offer to book one. */
export function NextVisitSection({ appointment }: NextVisitSectionProps) {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const timeZone = useTimeZone();
  const [nextVisit] = sortByStart(
    useRecords('appointments').filter(
      (other) =>
        other.clientId === appointment.clientId &&
        other.start > appointment.start &&
        isActive(other),
    ),
  );
  if (!nextVisit) return <RefillSection appointment={appointment} />;

  return (
    <View>
      <SectionHeader title="Next visit" />
      <ListCard>
        <AppointmentRow
          appointment={nextVisit}
          timeZone={timeZone}
          onPress={() => navigation.push('Appointment', { appointmentId: nextVisit.id })}
        />
      </ListCard>
    </View>
  );
}
