import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { ApiClient } from '@/api/client';
import type { DeviceServices } from '@/device/types';
import type { ExportsState } from './exports';
import type { ResultsState } from './results';
import type { SessionState } from './session';
import type { SettingsState } from './settings';

/** The extra argument of every thunk. */
export interface Services {
  device: DeviceServices;
  client: ApiClient;
}

export interface RootState {
  exports: ExportsState;
  results: ResultsState;
  session: SessionState;
  settings: SettingsState;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
