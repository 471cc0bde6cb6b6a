import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { EyeIllustration } from '../../components/lashes/EyeIllustration';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { radii, sizes, spacing } from '../../config/theme';
import { useStyle } from '../../hooks/useStore';
import type { DesignSource } from '../../types/navigation';
import { describeDesign, describeSetType } from '../../utils/lashDesign';
import { StyleCarousel } from './StyleCarousel';
import { TryOnButton } from './TryOnButton';
import type { TryOnInputs } from './useTryOnInputs';

interface VectorTryOnProps {
  inputs: TryOnInputs;
  initialSource: DesignSource;
}

/** The whole screen without a photo: the styles on the vector eye. */
export function VectorTryOn({ inputs, initialSource }: VectorTryOnProps) {
  const navigation = useNavigation();
  const [source, setSource] = useState(initialSource);
  const catalogueStyle = useStyle(source.styleId);
  const clientId = inputs.clientId ?? undefined;
  const summary = `${describeSetType(source.design)} · ${describeDesign(source.design)}`;

  return (
    <Screen>
      <ScreenHeader title="Explore styles" />
      <View style={styles.content}>
        <EyeIllustration design={source.design} style={styles.eye} />
        <View accessible aria-live="polite" style={styles.texts}>
          <AppText variant="title" numberOfLines={2}>
            {source.name}
          </AppText>
          <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {catalogueStyle?.description ?? summary}
          </AppText>
        </View>
      </View>
      <StyleCarousel
        styleOptions={inputs.styleOptions}
        mapOptions={inputs.mapOptions}
        initialSource={initialSource}
        selectedSource={source}
        onSelect={setSource}
      />
      <ScreenFooter isRow>
        <ActionButton
          label="Make map"
          variant="secondary"
          onPress={() => navigation.navigate('MapEditor', { source, clientId })}
        />
        <TryOnButton source={source} clientId={clientId} isPrimary />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: spacing.lg,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.md,
  },
  eye: { flex: 1, borderRadius: radii.hero },
  /** Tall enough for two lines of description, so that the eye keeps its size between styles. */
  texts: { minHeight: 76, gap: spacing.xs },
});
