import type { DeviceServices } from '@/device/types';
import { createFileStorage, createTokenStorage } from './storageStandIns';

export function createMemoryStorage() {
  const rows = new Map<string, string>();
  return {
    rows,
    getItem: async (key: string) => rows.get(key) ?? null,
    async setItem(key: string, value: string) {
      rows.set(key, value);
    },
    async removeItem(key: string) {
      rows.delete(key);
    },
    getAllKeys: async () => [...rows.keys()],
  };
}

/** A phone in memory. Its clock starts at the time of the fixtures, and `now` can be set. */
export function createTestDevice() {
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  const getNow = (): Date => device.now;
  const device = {
    now: new Date('2026-11-19T15:40:00+01:00'),
    apiUrl: 'https://api.test',
    appVersion: '1.0.0',
    storage: createMemoryStorage(),
    tokenStorage: createTokenStorage(createMemoryStorage()),
    files: createFileStorage(createMemoryStorage()),
    sharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      deleteTemporaryCopies: jest.fn().mockResolvedValue(undefined),
    },
    connectivity: {
      subscribe(listener: (isOnline: boolean) => void) {
        connectivityListeners.add(listener);
        listener(true);
        return () => connectivityListeners.delete(listener);
      },
    },
    setOnline: (isOnline: boolean) => connectivityListeners.forEach((listener) => listener(isOnline)),
    getLanguageTags: () => ['en-GB'],
    getNow,
    setAppearance: jest.fn(),
    DatePicker: () => null,
  };
  return device satisfies DeviceServices;
}
