import type { SqlConnection } from '@Database/SqlConnection';
import type { LinkingOptions } from '@react-navigation/native';
import type { IsoDate } from '@Types/dates';
import type { GeoLocation } from '@Types/records';
import type { ComponentType } from 'react';

export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface DatePickerProps {
  title: string;
  value: IsoDate;
  minimumDate: IsoDate;
  maximumDate: IsoDate;
  onPick: (date: IsoDate) => void;
  onCancel: () => void;
}

export interface PickedFile {
  name: string;
  /** Known before the content is read, so that an oversized file is refused quickly. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Receives pasted or dropped text, or a file. */
export type TransferListener = (content: string | PickedFile) => void;

export type Orientation = 'portrait' | 'landscape';

export interface DeviceServices {
  openDatabase: (fileName: string) => Promise<SqlConnection>;
  preferenceStorage: KeyValueStorage;
  /** Open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** The screens' URLs, on a device with an address bar. */
  linking?: LinkingOptions<ReactNavigation.RootParamList>;
  /** Sets the address bar to the first screen, so that a restart does not reopen a crashed one. */
  resetUrl?: () => void;
  setWindowTitle?: (title: string) => void;
  /** Asks before the window closes or reloads, until the returned function is called. */
  preventUnload?: () => () => void;
  lockOrientation: (orientation: Orientation) => Promise<void>;
  playHapticTick: () => void;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  readClipboardText: () => Promise<string>;
  /** Opens a phone's share sheet, and resolves also when it is cancelled. A PC copies `text`. */
  shareText: (text: string) => Promise<'shared' | 'copied'>;
  /** Reports Ctrl+V and a drop on the window. Returns a function that unsubscribes. */
  subscribeToTransfer?: (listener: TransferListener) => () => void;
  /** Asks for permission. Resolves to null when it is refused; rejects when no fix is found. */
  getCurrentLocation: () => Promise<GeoLocation | null>;
  /** Records an unexpected error that the app has handled. */
  reportError: (error: unknown) => void;
}
