import { api } from '@/api/api';
import type { Schemas } from '@/api/types';
import { resultsCleared } from './results';
import { profileLoaded, selectAccessKey, signedOut } from './session';
import type { AppThunk } from './types';

export const applyProfile =
  (profile: Schemas['Profile']): AppThunk =>
  (dispatch, getState) => {
    const previousAccessKey = selectAccessKey(getState());
    dispatch(profileLoaded(profile));
    if (selectAccessKey(getState()) !== previousAccessKey) dispatch(resultsCleared());
  };

/** `reason` is the error code to show on the sign-in screen when the server ended the session. */
export const signOut =
  (reason: string | null = null): AppThunk<Promise<void>> =>
  async (dispatch, getState, { client, device }) => {
    if (!getState().session.profile) return;
    dispatch(signedOut(reason));
    dispatch(resultsCleared());
    await Promise.allSettled([client.endSession(), device.sharing.deleteTemporaryCopies()]);
    dispatch(api.util.resetApiState());
  };
