import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/navigation';
import { CaptureView } from './CaptureView';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>) {
  const { clientId, source } = route.params ?? {};
  const paddingTop = useSafeAreaInsets().top;
  return (
    <Screen isFullBleed>
      <CaptureView
        clientId={clientId}
        renderHeader={(flashButton) => (
          <View style={{ paddingTop }}>
            <ScreenHeader
              title={source ? `Try on ${source.name}` : 'New analysis'}
              backIcon="close"
              isOverPhoto
              actions={flashButton}
            />
          </View>
        )}
        onDone={(capturedPhoto) => navigation.replace('Analysis', { ...capturedPhoto, source })}
      />
    </Screen>
  );
}
