import { create } from 'zustand';

const useConnection = create(() => ({ isReachable: true }));

export const setServerReachable = (isReachable) => useConnection.setState({ isReachable });

export const useIsOffline = () => useConnection(({ isReachable }) => !isReachable);
