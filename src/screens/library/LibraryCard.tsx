import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ScalePressable } from '../../components/ScalePressable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useIsArtist, useRecord } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatRelativeDay } from '../../utils/dateTime';

/** The props that every kind of card accepts. */
export interface CardOptions {
  /** Pass false on a screen that already names the client. */
  hasClientName?: boolean;
  /** Defaults to opening the record. */
  onPress?(): void;
  /** Called by a long press and by the screen reader's Delete action. */
  onDelete?(): void;
}

interface LibraryCardProps extends CardOptions {
  record: { clientId: string | null; createdAt: string };
  title: string;
  detail?: string;
  picture: ReactNode;
  /** Puts the picture beside the text instead of above it, unless the text is large. */
  isHorizontal?: boolean;
  /** A 44 pt control in the bottom trailing corner. */
  accessory?: ReactNode;
}

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export function LibraryCard({
  record,
  title,
  detail,
  picture,
  isHorizontal = false,
  accessory,
  hasClientName = true,
  onPress,
  onDelete,
}: LibraryCardProps) {
  const isArtist = useIsArtist();
  const isLargeText = useIsLargeText();
  const isSideBySide = isHorizontal && !isLargeText;
  const client = useRecord('clients', record.clientId);
  const day = formatRelativeDay(record.createdAt, useTimeZone());
  const ownerName = client?.name ?? (isArtist ? 'Mine' : undefined);
  const shownName = hasClientName ? ownerName : undefined;

  // The accessory is a sibling, because screen readers cannot reach a control inside another.
  return (
    <View>
      <ScalePressable
        accessibilityLabel={[title, detail, shownName, day].filter(Boolean).join(', ')}
        pressedScale={0.98}
        onPress={onPress}
        onLongPress={onDelete}
        accessibilityActions={onDelete && DELETE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete?.();
        }}
        style={[styles.card, isSideBySide && styles.horizontal]}
      >
        <View style={isSideBySide && styles.sidePicture}>{picture}</View>
        <View
          style={[
            styles.caption,
            isSideBySide && styles.sideCaption,
            !!accessory && styles.captionWithAccessory,
          ]}
        >
          <AppText font="semiBold" numberOfLines={isLargeText ? 4 : 2}>
            {title}
          </AppText>
          {!!detail && (
            <AppText
              variant="small"
              color="textSecondary"
              numberOfLines={isLargeText ? undefined : 2}
            >
              {detail}
            </AppText>
          )}
          <View style={!isLargeText && styles.byline}>
            {!!shownName && (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={isLargeText ? undefined : 1}
                style={styles.name}
              >
                {shownName}
              </AppText>
            )}
            <AppText variant="caption" color="textSecondary" style={styles.day}>
              {shownName && !isLargeText ? `· ${day}` : day}
            </AppText>
          </View>
        </View>
      </ScalePressable>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
  horizontal: { flexDirection: 'row' },
  sidePicture: { width: '40%', justifyContent: 'center' },
  caption: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  sideCaption: { flex: 1, justifyContent: 'center' },
  captionWithAccessory: { paddingRight: sizes.touchTarget + spacing.xs },
  byline: { flexDirection: 'row', gap: spacing.xs },
  name: { flexShrink: 1 },
  day: { flexShrink: 0 },
  accessory: { position: 'absolute', right: spacing.xs, bottom: 6 },
});
