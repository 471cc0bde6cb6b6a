import { useLayoutEffect } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../types/navigation';
import { useReleasePhotoOnLeave } from '../library/useReleasePhotoOnLeave';
import { PhotoTryOn } from './PhotoTryOn';
import { TryOnUnavailable } from './TryOnUnavailable';
import { useTryOnInputs } from './useTryOnInputs';
import { VectorTryOn } from './VectorTryOn';

export function TryOnScreen({ navigation, route }: ScreenProps<'TryOn'>) {
  const inputs = useTryOnInputs(route.params ?? {});
  const { photo, initialSource, isRecordMissing } = inputs;
  useReleasePhotoOnLeave(route.params?.photoId);

  // The full-screen back swipe of iOS would take over a drag to the right.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  if (isRecordMissing || !initialSource) {
    return (
      <Screen>
        <ScreenHeader title="Try on" />
        <TryOnUnavailable isRecordMissing={isRecordMissing} />
      </Screen>
    );
  }
  // Navigating back to this screen with other params starts a new try-on.
  const paramsKey = JSON.stringify(route.params);
  return photo ? (
    <PhotoTryOn key={paramsKey} inputs={{ ...inputs, photo, initialSource }} />
  ) : (
    <VectorTryOn key={paramsKey} inputs={inputs} initialSource={initialSource} />
  );
}
