import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { DeviceServices } from '@/device/types';
import { version } from '../../../app.json';
import { getApiUrl } from './apiUrl';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { sharing } from './sharing';
import { createTokenStorage } from './tokenStorage';

export function createDeviceServices(): DeviceServices {
  // On iOS the database is in Application Support, which AppDelegate.swift excludes from backups.
  const storage = createAsyncStorage('tillsight');
  return {
    apiUrl: getApiUrl(),
    appVersion: version,
    storage,
    tokenStorage: createTokenStorage(storage),
    files,
    sharing,
    connectivity: createConnectivity(),
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    getNow: () => new Date(),
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    DatePicker,
  };
}
