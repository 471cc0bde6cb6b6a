import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientFill } from '../../components/GradientFill';
import { EyeIllustration } from '../../components/lashes/EyeIllustration';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../config/theme';
import { useStyles } from '../../hooks/useStore';
import type { Style } from '../../types/api.generated';
import { createStyleSource } from '../../utils/designSource';
import { TileCarousel } from './TileCarousel';

const StylePicture = memo(({ lashStyle }: { lashStyle: Style }) => (
  <>
    <GradientFill gradient="illustration" />
    <EyeIllustration
      hasBackground={false}
      design={createStyleSource(lashStyle).design}
      hasBrow={false}
      detail="thumbnail"
      style={styles.picture}
    />
  </>
));

const renderPicture = (style: Style) => <StylePicture lashStyle={style} />;

/** The catalogue on the vector eye, for browsing without a photo. */
export function StyleGallery() {
  const navigation = useNavigation();
  const catalogue = useStyles();
  if (catalogue.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="Styles to explore" />
      <TileCarousel
        items={catalogue}
        getLabel={({ name }) => name}
        getAccessibilityLabel={({ name }) => `Explore ${name}`}
        renderPicture={renderPicture}
        onSelect={(style) => navigation.navigate('TryOn', { source: createStyleSource(style) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  picture: { flex: 1, marginBottom: spacing.xl, marginTop: spacing.xs },
});
