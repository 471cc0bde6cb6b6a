import { useImperativeHandle, useMemo } from 'react';
import { Platform, View } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import { PERMISSIONS } from 'react-native-permissions';
import { Camera, type Photo, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraService, CameraViewProps, LocalImage } from '../DeviceServices';
import { fitWithinPhotoLimit, JPEG_QUALITY } from '../photoLimits';
import { createPermissionService } from './permissions';

/** On iOS mirroring only sets an orientation flag. Resizing applies it to the pixels. */
async function mirrorPixels(image: Image): Promise<Image> {
  const mirroredImage = await image.mirrorHorizontallyAsync();
  return mirroredImage.resizeAsync(image.width, image.height);
}

/** The front camera mirrors its preview and its photos alike, so a selfie is flipped back here. */
async function savePhoto(photo: Photo): Promise<LocalImage> {
  const image = await photo.toImageAsync();
  const { width, height } = fitWithinPhotoLimit(image.width, image.height);
  // Resizing also turns the pixels upright, which the flip relies on.
  const resizedImage = await image.resizeAsync(width, height);
  const savedImage = photo.isMirrored ? await mirrorPixels(resizedImage) : resizedImage;
  const path = await savedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY * 100);
  return { uri: `file://${path}`, width, height };
}

function CameraView({ ref, position, isActive, isFlashOn, style }: CameraViewProps) {
  const device = useCameraDevice(position);
  const photoOutput = usePhotoOutput();
  const outputs = useMemo(() => [photoOutput], [photoOutput]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await photoOutput.capturePhoto({ flashMode: isFlashOn ? 'on' : 'off' }, {});
      try {
        return await savePhoto(photo);
      } finally {
        photo.dispose();
      }
    },
  }));

  // The iOS simulator has no camera.
  if (!device) return <View style={style} />;
  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={outputs}
      // A phone held flat above a reclining client has no meaningful device orientation.
      orientationSource="interface"
      style={style}
    />
  );
}

export const camera: CameraService = {
  ...createPermissionService([
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  ]),
  CameraView,
};
