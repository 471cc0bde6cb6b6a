import type { ComponentType, Ref, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

export type PermissionState = 'undetermined' | 'granted' | 'limited' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

/** An upright, unmirrored image file on the device, at most 1600 px on its longer edge. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export interface CameraHandle {
  takePhoto(): Promise<LocalImage>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  position: 'front' | 'back';
  isActive: boolean;
  isFlashOn: boolean;
  style: StyleProp<ViewStyle>;
}

export interface CameraService extends PermissionService {
  CameraView: ComponentType<CameraViewProps>;
}

/** Image files by key. They survive a restart, so queued uploads and offline try-on can use them. */
export interface MediaFileService {
  /** Returns the URI of the stored copy. */
  saveFile(key: string, sourceUri: string): Promise<string>;
  /** Returns the URI of the stored file. Rejects, and stores nothing, unless the status is 200. */
  downloadFile(key: string, url: string, headers: Record<string, string>): Promise<string>;
  findFileUri(key: string): Promise<string | null>;
  /** Appends the stored file to a multipart body as the field `file`. */
  appendFile(formData: FormData, key: string): Promise<void>;
  /** Deletes every file whose key starts with keyPrefix. */
  deleteFiles(keyPrefix: string): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. */
  value: string;
  accessibilityLabel: string;
  onChange(value: string): void;
}

export interface SharingService {
  shareLink(url: string, message: string): Promise<void>;
  shareImage(uri: string): Promise<void>;
  /** Downloads a file and opens the share sheet for it. */
  shareDownload(url: string, headers: Record<string, string>, fileName: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  timestamp: number;
}

export interface NotificationService extends PermissionService {
  /** Replaces all scheduled notifications. */
  setScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** Apple supplies the name on the first authorization only. */
  displayName?: string;
}

/** Everything that needs a native module. The entry point hands an implementation to App. */
export interface DeviceServices {
  apiUrl: string;
  camera: CameraService;
  /** Resolves to null when the user cancels. */
  pickPhoto(): Promise<LocalImage | null>;
  mediaFiles: MediaFileService;
  /** Renders a mounted view to a JPEG of the given size in pixels. */
  captureView(view: RefObject<View | null>, width: number, height: number): Promise<LocalImage>;
  sessionToken: {
    load(): Promise<string | null>;
    save(token: string): Promise<void>;
    clear(): Promise<void>;
  };
  sharing: SharingService;
  playHaptic(kind: 'selection' | 'impact' | 'success' | 'warning'): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  notifications: NotificationService;
  /** null where Sign in with Apple is unavailable. Resolves to null when the user cancels. */
  signInWithApple: ((nonce: string) => Promise<AppleCredential | null>) | null;
  openSystemSettings(): Promise<void>;
  hideSplashScreen(): Promise<void>;
}
