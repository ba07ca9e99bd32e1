import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schemas } from '@/api/types';
import type { RootState } from './types';

export interface SessionState {
  /** Null while signed out. */
  profile: Schemas['Profile'] | null;
  /** Null is the company total. */
  selectedPosId: string | null;
  /** The error code with which the server ended the last session. */
  signOutReason: string | null;
}

const initialState: SessionState = { profile: null, selectedPosId: null, signOutReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    profileLoaded(state, { payload: profile }: PayloadAction<Schemas['Profile']>) {
      state.profile = profile;
      state.signOutReason = null;
      if (!profile.shops.some((shop) => shop.id === state.selectedPosId)) state.selectedPosId = null;
    },
    shopSelected(state, { payload: posId }: PayloadAction<string | null>) {
      state.selectedPosId = posId;
    },
    licenceRefused(state) {
      if (state.profile) state.profile.company.licence_active = false;
    },
    signedOut: (_state, action: PayloadAction<string | null>) => ({ ...initialState, signOutReason: action.payload }),
  },
});

export const { profileLoaded, shopSelected, licenceRefused, signedOut } = sessionSlice.actions;

/** Identifies the user together with the shops that they may read. A cached result is valid for one such key. */
export function selectAccessKey({ session: { profile } }: RootState): string {
  return profile ? [profile.id, ...[...profile.allowed_pos].sort()].join() : '';
}
