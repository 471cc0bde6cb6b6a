import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useRecord } from '../../hooks/useStore';
import type { ScreenProps } from '../../types/navigation';
import { DeletedAnalysisNotice } from './DeletedAnalysisNotice';
import { createMapEditorParams, createTryOnParams } from './editorParams';
import { StyleDetails } from './styles/StyleDetails';
import { StyleList } from './styles/StyleList';
import type { StyleOption } from './styles/styleOption';

export function AllStylesScreen({ navigation, route }: ScreenProps<'AllStyles'>) {
  const analysis = useRecord('analyses', route.params.analysisId);
  const photo = useRecord('photos', analysis?.photoId);
  const image = useMediaUri(photo?.mediaId);
  // The option outlives isVisible, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ option: StyleOption; isVisible: boolean }>();
  const closeSheet = () => setSheet(sheet && { ...sheet, isVisible: false });

  return (
    <Screen>
      <ScreenHeader title="All styles" />
      {analysis?.eyeShape && photo ? (
        <StyleList
          analysis={analysis}
          eyeShape={analysis.eyeShape}
          analyzedPhoto={{ photo, image, eyes: analysis.eyes }}
          onSelect={(option) => setSheet({ option, isVisible: true })}
        />
      ) : (
        <DeletedAnalysisNotice />
      )}
      {analysis && sheet && (
        <BottomSheet
          isVisible={sheet.isVisible}
          title={sheet.option.style.name}
          onClose={closeSheet}
          footer={
            <View style={styles.actions}>
              <ActionButton
                label="Make map"
                variant="secondary"
                isExpanded
                onPress={() => {
                  closeSheet();
                  navigation.navigate(
                    'MapEditor',
                    createMapEditorParams(analysis, sheet.option.source),
                  );
                }}
              />
              <ActionButton
                label="Try on"
                isExpanded
                onPress={() => {
                  closeSheet();
                  navigation.navigate('TryOn', createTryOnParams(analysis, sheet.option.source));
                }}
              />
            </View>
          }
        >
          {sheet.option.fit && <AppText color="textSecondary">{sheet.option.fit.reason}</AppText>}
          <StyleDetails option={sheet.option} />
        </BottomSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
});
