import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { SERVER_URL } from '../api/server-address';
import { setServerReachable } from '../store/connection';
import { restoreQuotes, saveQuotes } from '../store/quotes';
import { useSession } from '../store/session';
import { connect, disconnect } from './socket';
import { releaseLingering } from './subscriptions';

const TIDY_EVERY_MS = 30_000;

// NetInfo would otherwise ask Google whether the phone is online.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });

function tidy() {
  releaseLingering();
  saveQuotes();
}

/** Holds the socket open while signed in, through changes of network and spells in the background. */
export function useServerLink() {
  const token = useSession((session) => session.token);

  useEffect(() => {
    let hadNetwork = true;
    let wasSuspended = false;
    restoreQuotes();
    connect(token);

    const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
      const hasNetwork = isConnected !== false;
      if (hasNetwork === hadNetwork) return;
      hadNetwork = hasNetwork;
      if (hasNetwork) return connect(token);
      disconnect();
      setServerReachable(false);
    });
    const appState = AppState.addEventListener('change', (state) => {
      // A suspended app's socket can be dead and still look open.
      if (state === 'active' && wasSuspended && hadNetwork) connect(token);
      if (state === 'background') saveQuotes();
      if (state !== 'inactive') wasSuspended = state === 'background';
    });
    const timer = setInterval(tidy, TIDY_EVERY_MS);

    return () => {
      stopWatchingNetwork();
      appState.remove();
      clearInterval(timer);
      disconnect();
    };
  }, [token]);
}
