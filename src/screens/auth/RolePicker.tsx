import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import type { Role } from '../../types/api.generated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { InlineMessage } from '../../components/InlineMessage';
import { EyeIllustration, ILLUSTRATION_DESIGN } from '../../components/lashes/EyeIllustration';
import { ZoneDiagram } from '../../components/lashes/ZoneDiagram';
import { ScalePressable } from '../../components/ScalePressable';
import { useIsLargeText } from '../../components/useIsLargeText';

interface RolePickerProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Role>;
}

interface RoleCardProps {
  title: string;
  description: string;
  isSelected: boolean;
  onSelect(): void;
  children: ReactNode;
}

function RoleCard({ title, description, isSelected, onSelect, children }: RoleCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <ScalePressable
      role="radio"
      accessibilityLabel={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      hasHaptic
      onPress={onSelect}
      style={[styles.card, !isLargeText && styles.column, isSelected && styles.selectedCard]}
    >
      {!isLargeText && children}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={18}
            color={isSelected ? 'accent' : 'textTertiary'}
          />
        </View>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </ScalePressable>
  );
}

/** Two illustrated cards bound to a form's role field. */
export function RolePicker<Values extends FieldValues>({ control, name }: RolePickerProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      <View
        role="radiogroup"
        accessibilityLabel="How you use Lashline"
        style={[styles.cards, !isLargeText && styles.row]}
      >
        <RoleCard
          title="Lash artist"
          description="Clients, lash maps and bookings"
          isSelected={field.value === 'artist'}
          onSelect={() => field.onChange('artist')}
        >
          <ZoneDiagram design={ILLUSTRATION_DESIGN} variant="compact" style={styles.picture} />
        </RoleCard>
        <RoleCard
          title="My own lashes"
          description="Find styles and try them on first"
          isSelected={field.value === 'diy'}
          onSelect={() => field.onChange('diy')}
        >
          <EyeIllustration style={styles.picture} />
        </RoleCard>
      </View>
      {!!fieldState.error?.message && <InlineMessage message={fieldState.error.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  cards: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: {
    padding: 6,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
  picture: { height: 96, borderRadius: radii.thumbnail, overflow: 'hidden' },
  texts: { padding: spacing.sm, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
