import type {BillingFactory} from './billing';
import type {DocumentPicker} from './documentPicker';
import type {Notifications} from './notifications';
import type {SocketFactory} from './socket';
import type {Unsubscribe} from './subscription';

export interface StringStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage extends StringStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkState {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ScreenReader {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isEnabled: boolean) => void): Unsubscribe;
  announce(message: string): void;
}

export type HapticFeedback = 'success' | 'error' | 'selection';

export interface Haptics {
  trigger(feedback: HapticFeedback): void;
}

export interface Clipboard {
  setText(text: string): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

/** Both methods also resolve when the user dismisses the share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface Locale {
  /** Returns BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** Returns an IANA timezone name. */
  getTimezone(): string;
}

/** Everything the app needs from its platform. Each entry point supplies one. */
export interface Services {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  clipboard: Clipboard;
  createBilling: BillingFactory;
  createSocket: SocketFactory;
  documentPicker: DocumentPicker;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  locale: Locale;
  network: NetworkState;
  notifications: Notifications;
  screenReader: ScreenReader;
  secureStorage: StringStorage;
  sharing: Sharing;
}
