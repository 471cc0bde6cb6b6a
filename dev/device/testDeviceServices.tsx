import { useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';
import type {
  CameraViewProps,
  DateTimePickerProps,
  DeviceServices,
  LocalImage,
  MediaFileService,
} from '../../src/services/device/DeviceServices';
import { createDeviceStateStore, type DeviceStateStore } from './deviceState';
import { createPermissionService, createStateBackedServices } from './stateBackedServices';

const TEST_PHOTO: LocalImage = { uri: 'file:///photo.jpg', width: 1200, height: 1600 };

export interface TestDeviceServices extends DeviceServices {
  device: DeviceStateStore;
}

function TestCameraView({ ref, style }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => TEST_PHOTO }));
  return <View testID="camera-view" style={style} />;
}

/** Tests set a value with fireEvent.changeText on the accessibility label. */
function TestDateTimePicker({ value, accessibilityLabel, onChange }: DateTimePickerProps) {
  return (
    <TextInput value={value} accessibilityLabel={accessibilityLabel} onChangeText={onChange} />
  );
}

/** Keeps the URI of each file. An upload sends that URI as the field `file`. */
function createTestMediaFiles(): MediaFileService {
  const urisByKey = new Map<string, string>();

  async function saveFile(key: string, uri: string) {
    urisByKey.set(key, uri);
    return uri;
  }

  return {
    saveFile,
    downloadFile: saveFile,
    findFileUri: async (key) => urisByKey.get(key) ?? null,
    async appendFile(formData, key) {
      const uri = urisByKey.get(key);
      if (!uri) throw new Error(`No media file has the key "${key}"`);
      formData.append('file', uri);
    },
    async deleteFiles(keyPrefix) {
      [...urisByKey.keys()]
        .filter((key) => key.startsWith(keyPrefix))
        .forEach((key) => urisByKey.delete(key));
    },
  };
}

/** Device services for Jest. `services.device` reads and sets what the device holds. */
export function createTestDeviceServices(overrides?: Partial<DeviceServices>): TestDeviceServices {
  const device = createDeviceStateStore();
  return {
    ...createStateBackedServices(device),
    device,
    apiUrl: 'https://api.lashline.test',
    camera: { ...createPermissionService(device, 'cameraPermission'), CameraView: TestCameraView },
    pickPhoto: async () => TEST_PHOTO,
    mediaFiles: createTestMediaFiles(),
    captureView: async (_view, width, height) => ({ uri: 'file:///capture.jpg', width, height }),
    DateTimePicker: TestDateTimePicker,
    signInWithApple: null,
    openAuthSession: async () => null,
    getTimeZone: () => 'Europe/London',
    ...overrides,
  };
}
