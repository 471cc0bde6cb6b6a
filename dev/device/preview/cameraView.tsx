import { useImperativeHandle, useSyncExternalStore } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { CameraViewProps } from '../../../src/services/device/DeviceServices';
import type { DeviceStateStore } from '../deviceState';
import { CAMERA_SCENE_URL } from './cameraScene';
import { loadPhoto } from './images';

export function createPreviewCameraView({ getState, subscribe }: DeviceStateStore) {
  return function PreviewCameraView({ ref, isActive, style }: CameraViewProps) {
    const uri = useSyncExternalStore(subscribe, getState).cameraPhotoUrl ?? CAMERA_SCENE_URL;
    useImperativeHandle(ref, () => ({ takePhoto: () => loadPhoto(uri) }));
    return (
      <View testID="camera-view" style={style}>
        {isActive && <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />}
      </View>
    );
  };
}
