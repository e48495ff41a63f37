import { create } from 'zustand';

// Kept apart, because a reply can still arrive just after the network has gone.
const useConnection = create(() => ({ hasNetwork: true, isReachable: true }));

export const setHasNetwork = (hasNetwork) => useConnection.setState({ hasNetwork });
export const setServerReachable = (isReachable) => useConnection.setState({ isReachable });

export const useIsOffline = () =>
  useConnection(({ hasNetwork, isReachable }) => !(hasNetwork && isReachable));
