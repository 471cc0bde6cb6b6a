import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ScalePressable } from '../../components/ScalePressable';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, radii, sizes, spacing } from '../../config/theme';
import type { Service } from '../../types/api.generated';
import { formatDuration } from '../../utils/dateTime';

interface ServicePickerProps {
  services: Service[];
  selectedServiceId: string | undefined;
  onSelect(serviceId: string): void;
}

export function ServicePicker({ services, selectedServiceId, onSelect }: ServicePickerProps) {
  const navigation = useNavigation();
  const openServiceForm = () => navigation.navigate('ServiceForm');

  if (services.length === 0) {
    return (
      <EmptyState
        title="What do you offer?"
        message="A service, such as a full set or an infill, sets how long a booking takes."
        action={{ label: 'Add your first service', icon: 'plus', onPress: openServiceForm }}
      />
    );
  }
  return (
    <View role="radiogroup" accessibilityLabel="Service" style={styles.list}>
      <SectionHeader
        title="Choose a service"
        action={{ label: 'Add', accessibilityLabel: 'Add a service', onPress: openServiceForm }}
      />
      {services.map(({ id, name, durationMin, priceText }) => {
        const isSelected = id === selectedServiceId;
        const duration = formatDuration(durationMin);
        return (
          <ScalePressable
            key={id}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={[name, duration, priceText].filter(Boolean).join(', ')}
            pressedScale={0.98}
            hasHaptic
            onPress={() => onSelect(id)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={20}
              color={isSelected ? 'accent' : 'textTertiary'}
            />
            <View style={styles.name}>
              <AppText font="semiBold">{name}</AppText>
              <AppText variant="small" color="textSecondary">
                {duration}
              </AppText>
            </View>
            <AppText font="semiBold" align="right" style={styles.price}>
              {priceText}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  price: { maxWidth: '35%' },
});
