import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { api } from '@/api/api';
import { ApiClient } from '@/api/client';
import type { DeviceServices } from '@/device/types';
import { exportsSlice } from './exports';
import { resultsSlice } from './results';
import { createResultStorage } from './resultStorage';
import { sessionSlice } from './session';
import { signOut } from './sessionActions';
import { settingsSlice } from './settings';
import type { Services } from './types';

const STORAGE_VERSION = 1;

export function createStore(device: DeviceServices): { store: Store; persistor: Persistor } {
  // With redux-persist's default timeout, a slow read would be replaced by the initial state and then overwritten.
  const persistConfig = { storage: device.storage, version: STORAGE_VERSION, timeout: 0 };
  const resultsConfig = {
    ...persistConfig,
    key: 'results',
    storage: createResultStorage(device.storage),
    serialize: false,
    deserialize: false,
  };
  const reducer = combineReducers({
    [api.reducerPath]: api.reducer,
    exports: persistReducer({ ...persistConfig, key: 'exports' }, exportsSlice.reducer),
    results: persistReducer(resultsConfig, resultsSlice.reducer),
    session: persistReducer({ ...persistConfig, key: 'session', blacklist: ['signOutReason'] }, sessionSlice.reducer),
    settings: persistReducer({ ...persistConfig, key: 'settings' }, settingsSlice.reducer),
  });

  const client = new ApiClient(device.apiUrl, device.tokenStorage, (error) => {
    store.dispatch(signOut(error.code));
  });
  const services: Services = { device, client };

  const store = configureStore({
    reducer,
    // redux-persist's actions carry functions, and Immer already freezes the state.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });
  return { store, persistor: persistStore(store) };
}
