import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { formatDuration } from '../../utils/dateTime';
import { useOfferedServices } from './useOfferedServices';

export function ServiceList() {
  const navigation = useNavigation();
  const services = useOfferedServices();
  return (
    <View>
      <SectionHeader title="Services" />
      <ListCard>
        {services.map(({ id, name, durationMin, priceText }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={formatDuration(durationMin)}
            value={priceText}
            onPress={() => navigation.navigate('ServiceForm', { serviceId: id })}
          />
        ))}
        <ListRow
          icon="plus"
          title="Add a service"
          trailing={null}
          onPress={() => navigation.navigate('ServiceForm')}
        />
      </ListCard>
    </View>
  );
}
