import type { DeviceServices } from '@/device/types';
import { getFileName } from '@/export/fileNames';
import { version } from '../../package.json';
import { createFileStorage, createTokenStorage } from '../testing/storageStandIns';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserStorage } from './browserStorage';

const { PREVIEW_API_URL, PREVIEW_NOW } = import.meta.env;

const getNow = () => (PREVIEW_NOW ? new Date(PREVIEW_NOW) : new Date());
const files = createFileStorage(createBrowserStorage('files'));

/** A download stands in for the share sheet. */
async function downloadFile(path: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([await files.readFile(path)], { type: 'text/csv' }));
  link.download = getFileName(path);
  link.click();
}

function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const notify = () => listener(navigator.onLine);
  const subscription = new AbortController();
  window.addEventListener('online', notify, { signal: subscription.signal });
  window.addEventListener('offline', notify, { signal: subscription.signal });
  notify();
  return () => subscription.abort();
}

export const browserDevice: DeviceServices = {
  apiUrl: PREVIEW_API_URL,
  appVersion: version,
  storage: createBrowserStorage('storage'),
  tokenStorage: createTokenStorage(createBrowserStorage('keychain')),
  files,
  sharing: {
    shareFile: downloadFile,
    shareText: (text) => navigator.clipboard.writeText(text),
    // A download leaves no copy in the app's storage.
    deleteTemporaryCopies: async () => undefined,
  },
  connectivity: { subscribe: subscribeToConnectivity },
  getLanguageTags: () => [...navigator.languages],
  getNow,
  setAppearance(appearance) {
    document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },
  DatePicker: BrowserDatePicker,
};
