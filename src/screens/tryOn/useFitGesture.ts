import type { EyeTransforms } from '@lashline/lash-geometry';
import { useContext } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { HapticsContext } from '../../components/HapticsContext';
import { applyAdjustment, type Adjustment, type AdjustmentTarget } from './adjustment';

interface FitGestureOptions {
  liveTransform: SharedValue<EyeTransforms>;
  target: AdjustmentTarget;
  /** Screen points per photo pixel. */
  zoom: number;
  /** Called once, when the last of the simultaneous gestures ends. */
  onEnd(transform: EyeTransforms): void;
}

const DRAG_ACTIVATION_DISTANCE = 4;

/** Drag, pinch and turn. They write only to liveTransform, on the UI thread, until they end. */
export function useFitGesture({ liveTransform, target, zoom, onEnd }: FitGestureOptions) {
  const playHaptic = useContext(HapticsContext);
  const activeCount = useSharedValue(0);

  const adjustFit = (adjustment: Adjustment) => {
    'worklet';
    liveTransform.set(applyAdjustment(liveTransform.get(), adjustment, target));
  };
  const onActivate = () => {
    'worklet';
    if (activeCount.get() === 0) scheduleOnRN(playHaptic, 'selection');
    activeCount.set(activeCount.get() + 1);
  };
  const onDeactivate = () => {
    'worklet';
    activeCount.set(activeCount.get() - 1);
    if (activeCount.get() === 0) scheduleOnRN(onEnd, liveTransform.get());
  };

  const dragGesture = usePanGesture({
    testID: 'fit-drag',
    minDistance: DRAG_ACTIVATION_DISTANCE,
    averageTouches: true,
    onActivate,
    onUpdate: (event) => adjustFit({ x: event.changeX / zoom, y: event.changeY / zoom }),
    onDeactivate,
  });
  const pinchGesture = usePinchGesture({
    testID: 'fit-pinch',
    onActivate,
    onUpdate: (event) => adjustFit({ scale: event.scaleChange }),
    onDeactivate,
  });
  const turnGesture = useRotationGesture({
    testID: 'fit-turn',
    onActivate,
    onUpdate: (event) => adjustFit({ rotation: (event.rotationChange * 180) / Math.PI }),
    onDeactivate,
  });
  return useSimultaneousGestures(dragGesture, pinchGesture, turnGesture);
}
