import type { ThemePreference } from '@lotbook/core';

import type { Clock } from './clock';
import type { FeedClient } from './feedClient';

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. `multiSet` and `multiRemove` reject an empty list. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface AppLifecycle {
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  /** Also fires when iOS opens the app switcher, from which the app can be terminated. */
  subscribeToBackground: (listener: () => void) => Unsubscribe;
}

export interface Connectivity {
  checkIsConnected: () => Promise<boolean>;
  subscribeToChanges: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Rejects if the file cannot be read. On iOS that includes a file that is not text. */
  readText: () => Promise<string>;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

export interface SharedFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}

export interface FileSharer {
  /** Resolves alike for share and cancel, and rejects while another share is in progress. */
  shareFile: (file: SharedFile) => Promise<void>;
}

export interface Haptics {
  playSelection: () => void;
  playSuccess: () => void;
}

export interface LinkOpener {
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
}

export interface NotificationPermission {
  status: 'granted' | 'denied';
  /** True if a request would show the system prompt, as on a fresh install. */
  canAskAgain: boolean;
}

/** Local notifications. */
export interface Notifier {
  /** False where the system may deliver a scheduled notification up to an hour late. */
  isDeliveryExact: boolean;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission['status']>;
  /** Replaces the pending notification with this `id`. A null `fireAtMs` delivers at once. */
  schedule: (id: string, fireAtMs: number | null, title: string, body: string) => Promise<string>;
  cancel: (scheduledId: string) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps: (listener: (id: string) => void) => Unsubscribe;
}

export interface SystemUi {
  /** Themes the native controls and the root view. */
  applyTheme: (preference: ThemePreference, backgroundColor: string) => void;
  hideSplashScreen: () => void;
}

/** Everything outside the JavaScript runtime. The entry point passes these to `App`. */
export interface Services {
  appLifecycle: AppLifecycle;
  clock: Clock;
  connectivity: Connectivity;
  dialogs: Dialogs;
  feedClient: FeedClient;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  generateUuid: () => string;
  haptics: Haptics;
  linkOpener: LinkOpener;
  /** Writes a handled error to the device log. Nothing is sent anywhere. */
  logError: (error: unknown) => void;
  notifier: Notifier;
  storage: KeyValueStorage;
  systemUi: SystemUi;
}
