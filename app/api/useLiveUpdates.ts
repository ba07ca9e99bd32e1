import { useEffect } from 'react';
import { AppState } from 'react-native';
import { io } from 'socket.io-client';
import { useAppDispatch } from '@/store/hooks';
import type { AppThunk } from '@/store/types';
import { api, API_TAGS } from './api';

const RECONNECT_DELAY_MS = 5_000;

/** Starts the listeners and returns the function that stops them. */
const startLiveUpdates =
  (): AppThunk<() => void> =>
  (dispatch, _getState, { client, device }) => {
    const refetchAll = () => dispatch(api.util.invalidateTags([...API_TAGS]));
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    const socket = io(device.apiUrl, {
      transports: ['websocket'],
      auth: (send) => client.getAccessToken().then((token) => send({ token })),
    });
    socket.on('feed_updated', refetchAll);
    // An update may have been sent while the connection was down.
    socket.io.on('reconnect', refetchAll);

    // Socket.IO does not reconnect after the server refused or closed the connection, as it does for an expired token.
    // Refetching renews the token, or ends a revoked session.
    function reconnectAfterRefusal() {
      if (socket.active) return;
      refetchAll();
      clearTimeout(reconnectTimer);
      reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }
    socket.on('connect_error', reconnectAfterRefusal);
    socket.on('disconnect', (reason) => reason === 'io server disconnect' && reconnectAfterRefusal());

    function closeSocket() {
      clearTimeout(reconnectTimer);
      socket.disconnect();
    }

    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') closeSocket();
      if (state === 'active') {
        refetchAll();
        socket.connect();
      }
    });

    // Losing the network refetches too: the request fails at once, and the screen shows that it is offline.
    let wasOnline: boolean | undefined;
    const unsubscribeConnectivity = device.connectivity.subscribe((isOnline) => {
      if (wasOnline === !isOnline) refetchAll();
      wasOnline = isOnline;
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeConnectivity();
      closeSocket();
    };
  };

/** Refetches the open screen after an import, on returning to the app, and when connectivity changes. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(startLiveUpdates()), [dispatch]);
}
