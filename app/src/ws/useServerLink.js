import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { SERVER_URL } from '../api/server-address';
import { setHasNetwork } from '../store/connection';
import { saveQuotes } from '../store/quotes';
import { useSession } from '../store/session';
import { connect, disconnect } from './socket';
import { resubscribe } from './subscriptions';

const TIDY_EVERY_MS = 30_000;

// NetInfo would otherwise ask Google whether the phone is online.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });

function tidy() {
  // Only a write shows that a connection has died in silence.
  resubscribe();
  saveQuotes();
}

/** Holds the socket open while signed in, through changes of network and spells in the background. */
export function useServerLink() {
  const token = useSession((session) => session.token);

  useEffect(() => {
    let network;
    let wasSuspended = false;
    connect(token);

    const stopWatchingNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
      const before = network;
      network = isConnected === false ? 'none' : type;
      if (network === 'none') {
        disconnect();
        setHasNetwork(false);
      } else if (before && before !== network) connect(token);
    });
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') tidy();
      // A suspended app's socket can be dead and still look open, and iOS tells it of no new network.
      if (state === 'active' && wasSuspended) {
        connect(token);
        NetInfo.refresh();
      }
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
