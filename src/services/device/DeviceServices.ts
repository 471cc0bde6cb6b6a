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

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  /** Aborting rejects the download. */
  signal?: AbortSignal;
  onProgress?(byteCount: number): void;
}

export interface SharingService {
  shareLink(url: string, message: string): Promise<void>;
  shareImage(uri: string): Promise<void>;
  /** Downloads a file and opens the share sheet for it. */
  shareDownload(request: DownloadRequest): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface ScheduledNotification {
  id: string;
  appointmentId: string;
  title: string;
  body: string;
  timestamp: number;
}

export interface NotificationService extends PermissionService {
  /** Replaces all scheduled notifications. */
  setScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /** Also reports the tap that started the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (appointmentId: string) => void): () => void;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** Apple supplies the name on the first authorization only. */
  displayName?: string;
}

/** Times are in epoch milliseconds. */
export interface CalendarEventDetails {
  title: string;
  notes: string;
  startTime: number;
  endTime: number;
}

/** One occurrence of an event. An all-day event spans whole days in the device's time zone. */
export interface DeviceCalendarEvent extends CalendarEventDetails {
  id: string;
  isBusy: boolean;
}

export interface DeviceCalendarService extends PermissionService {
  /** Lists the events of all calendars that overlap the range. */
  listEvents(startTime: number, endTime: number): Promise<DeviceCalendarEvent[]>;
  /** Updates the event with eventId, or adds one to the default calendar. Resolves to its id. */
  saveEvent(details: CalendarEventDetails, eventId?: string): Promise<string>;
  deleteEvent(eventId: string): Promise<void>;
}

/** Everything that needs a native module. The entry point hands an implementation to App. */
export interface DeviceServices {
  apiUrl: string;
  camera: CameraService;
  /** Resolves to null when the user cancels. */
  pickPhoto(): Promise<LocalImage | null>;
  mediaFiles: MediaFileService;
  /** Deletes the copies of photos and exports that the camera, picker and share sheet left. */
  deleteTemporaryFiles(): Promise<void>;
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
  calendar: DeviceCalendarService;
  /**
   * Opens url in the system browser. Resolves to the lashline:// URL that ends the flow, or to
   * null when the user closes the browser.
   */
  openAuthSession(url: string): Promise<string | null>;
  /** Runs task in the background when the system allows it. Returns the function that stops it. */
  startBackgroundFetch(task: () => Promise<void>): () => void;
  /** The device's IANA time zone. */
  getTimeZone(): string;
  openSystemSettings(): Promise<void>;
  hideSplashScreen(): Promise<void>;
}
