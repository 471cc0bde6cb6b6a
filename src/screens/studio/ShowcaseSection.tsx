import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionMenu } from '../../components/ActionMenu';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LOOK_ASPECT_RATIO } from '../../components/lashes/EyePhoto';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScalePressable } from '../../components/ScalePressable';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useRecords, useStyles } from '../../hooks/useStore';
import type { Studio } from '../../types/api.generated';
import { getLookName } from '../library/lookName';
import { MediaImage } from '../shared/MediaImage';
import { ShowcasePickerSheet } from './ShowcasePickerSheet';
import { MAX_SHOWCASE_LOOK_COUNT, useShowcase } from './useShowcase';

interface ShowcaseSectionProps {
  studio: Studio;
}

export function ShowcaseSection({ studio }: ShowcaseSectionProps) {
  const looks = useRecords('looks');
  const isLargeText = useIsLargeText();
  const lashStyles = useStyles();
  const { isSaving, addLooks, removeLook, moveLookToFront } = useShowcase(studio);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [menu, setMenu] = useState<{ lookId: string; name: string; isVisible: boolean }>();
  const { showcaseLookIds, showcaseMediaIds } = studio;
  const remainingCount = MAX_SHOWCASE_LOOK_COUNT - showcaseLookIds.length;
  const entries = showcaseLookIds.flatMap((lookId, index) => {
    const look = looks.find(({ id }) => id === lookId);
    const style = lashStyles.find(({ id }) => id === look?.styleId);
    return look
      ? [{ lookId, name: getLookName(look, style), mediaId: showcaseMediaIds[index] }]
      : [];
  });

  return (
    <View>
      <SectionHeader title="Showcase" />
      <View style={styles.grid}>
        {entries.map(({ lookId, name, mediaId }) => (
          <ScalePressable
            key={lookId}
            accessibilityLabel={`Options for ${name}`}
            disabled={isSaving}
            onPress={() => setMenu({ lookId, name, isVisible: true })}
            style={[styles.tile, isLargeText && styles.fullWidth]}
          >
            <MediaImage mediaId={mediaId} style={styles.image} />
            <View style={styles.caption}>
              <AppText variant="label" numberOfLines={1} style={styles.name}>
                {name}
              </AppText>
              <Icon name="dots-horizontal" size={18} color="textSecondary" />
            </View>
          </ScalePressable>
        ))}
      </View>
      <ListCard>
        <ListRow
          icon="plus"
          title="Add looks"
          subtitle={remainingCount > 0 ? 'Your best work tops your page' : 'Remove one to add more'}
          value={`${showcaseLookIds.length} of ${MAX_SHOWCASE_LOOK_COUNT}`}
          trailing={null}
          isDisabled={remainingCount <= 0}
          onPress={() => setIsPickerVisible(true)}
        />
      </ListCard>
      <ShowcasePickerSheet
        isVisible={isPickerVisible}
        looks={looks.filter(({ id }) => !showcaseLookIds.includes(id))}
        maxSelectionCount={remainingCount}
        isSaving={isSaving}
        onAdd={addLooks}
        onClose={() => setIsPickerVisible(false)}
      />
      {menu && (
        <ActionMenu
          isVisible={menu.isVisible}
          title={menu.name}
          actions={[
            {
              label: 'Show first',
              icon: 'arrow-collapse-left',
              onPress: () => moveLookToFront(menu.lookId),
            },
            {
              label: 'Remove from showcase',
              icon: 'eye-off-outline',
              isDestructive: true,
              onPress: () => removeLook(menu.lookId),
            },
          ]}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  tile: {
    width: '48.8%',
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  fullWidth: { width: '100%' },
  image: { width: '100%', aspectRatio: LOOK_ASPECT_RATIO },
  caption: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  name: { flex: 1 },
});
