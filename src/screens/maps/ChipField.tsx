import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';

interface ChipFieldProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: string | undefined;
  onChange(value: Value): void;
}

export function ChipField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipFieldProps<Value>) {
  return (
    <View>
      <AppText color="textSecondary">{label}</AppText>
      <ChipRow isWrapped>
        {options.map((option) => (
          <ChoiceChip
            key={option.value}
            label={option.label}
            accessibilityLabel={`${label}: ${option.label}`}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
