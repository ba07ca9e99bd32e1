import type { ComponentType } from 'react';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

/** Files in the app's private storage. Paths are relative and use forward slashes. */
export interface FileStorage {
  /** Resolves with an empty list when `directory` does not exist. */
  listFileNames(directory: string): Promise<string[]>;
  /** Writes `text` as UTF-8 and creates the missing directories. */
  writeFile(path: string, text: string): Promise<void>;
  /** Rejects when `targetPath` exists. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing when `path` does not exist. */
  deleteFile(path: string): Promise<void>;
}

/** The system share sheet. Dismissing it is not an error. */
export interface Sharing {
  /** Attaches the CSV file at `path` of the FileStorage. */
  shareFile(path: string): Promise<void>;
  shareText(text: string): Promise<void>;
  deleteTemporaryCopies(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Dates are ISO calendar dates (2026-11-19), independent of the phone's time zone. */
export interface DatePickerProps {
  isVisible: boolean;
  value: string;
  minimumDate: string;
  maximumDate: string;
  locale: string;
  isDark: boolean;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

/** Everything that the app needs from the phone. The entry point passes it to <App>. */
export interface DeviceServices {
  apiUrl: string;
  appVersion: string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  files: FileStorage;
  sharing: Sharing;
  connectivity: Connectivity;
  /** The user's languages in order of preference, such as ['it-IT', 'en-GB']. */
  getLanguageTags(): string[];
  getNow(): Date;
  /** Applies the appearance setting to the system's own dialogs. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  DatePicker: ComponentType<DatePickerProps>;
}
