import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { LOOK_ASPECT_RATIO } from '../../components/lashes/EyePhoto';
import { ScalePressable } from '../../components/ScalePressable';
import { colors, radii, spacing } from '../../config/theme';
import { useRecord, useStyle } from '../../hooks/useStore';
import type { Look } from '../../types/api.generated';
import { formatCount } from '../../utils/formatCount';
import { getLookName } from '../library/lookName';
import { MediaImage } from '../shared/MediaImage';

interface ShowcasePickerSheetProps {
  isVisible: boolean;
  looks: Look[];
  maxSelectionCount: number;
  isSaving: boolean;
  /** Resolves to whether the looks were added. */
  onAdd(lookIds: string[]): Promise<boolean>;
  onClose(): void;
}

interface LookOptionProps {
  look: Look;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle(): void;
}

function LookOption({ look, isSelected, isDisabled, onToggle }: LookOptionProps) {
  const name = getLookName(look, useStyle(look.styleId));
  const ownerName = useRecord('clients', look.clientId)?.name ?? 'Mine';
  return (
    <ScalePressable
      role="checkbox"
      accessibilityLabel={`${name}, ${ownerName}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      pressedScale={0.98}
      onPress={onToggle}
      style={[styles.option, isSelected && styles.selected]}
    >
      <MediaImage mediaId={look.renderMediaId} style={styles.image} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {name}
        </AppText>
        <AppText
          variant="small"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {ownerName}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'accent' : 'textTertiary'}
      />
    </ScalePressable>
  );
}

export function ShowcasePickerSheet({
  isVisible,
  looks,
  maxSelectionCount,
  isSaving,
  onAdd,
  onClose,
}: ShowcasePickerSheetProps) {
  const navigation = useNavigation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isFull = selectedIds.length >= maxSelectionCount;

  function toggleLook(lookId: string) {
    setSelectedIds((ids) =>
      ids.includes(lookId) ? ids.filter((id) => id !== lookId) : [...ids, lookId],
    );
  }

  function closeSheet() {
    setSelectedIds([]);
    onClose();
  }

  async function addSelection() {
    if (await onAdd(selectedIds)) closeSheet();
  }

  function openCapture() {
    closeSheet();
    navigation.navigate('Capture');
  }

  if (looks.length === 0) {
    return (
      <BottomSheet isVisible={isVisible} title="Add to showcase" onClose={closeSheet}>
        <EmptyState
          icon="image-multiple-outline"
          title="No looks to add"
          message="Try a style on a photo and save the look. It will appear here."
          action={{ label: 'New analysis', icon: 'camera-outline', onPress: openCapture }}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Add to showcase"
      onClose={closeSheet}
      hasOwnList
      footer={
        <ActionButton
          label={
            selectedIds.length > 0
              ? `Add ${formatCount(selectedIds.length, 'look')}`
              : 'Choose looks'
          }
          isDisabled={selectedIds.length === 0}
          isLoading={isSaving}
          onPress={addSelection}
        />
      }
    >
      <AppText variant="small" color="textSecondary" aria-live="polite">
        {isFull
          ? 'That fills your showcase.'
          : `There's room for ${maxSelectionCount - selectedIds.length} more.`}
      </AppText>
      <FlashList
        data={looks}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <LookOption
            look={item}
            isSelected={selectedIds.includes(item.id)}
            isDisabled={isFull && !selectedIds.includes(item.id)}
            onToggle={() => toggleLook(item.id)}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  image: { width: '45%', aspectRatio: LOOK_ASPECT_RATIO, borderRadius: radii.thumbnail },
  texts: { flex: 1 },
});
