import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

const isUsable = ({ isConnected, isInternetReachable }: NetworkState): boolean =>
  isConnected === true && isInternetReachable !== false;

/** Asks the system, and sends nothing. */
export const isOnline = async (): Promise<boolean> => isUsable(await getNetworkStateAsync());

/** Calls back whenever the device gains a network. Gives the function that stops listening. */
export function onReconnect(listener: () => void): () => void {
  const subscription = addNetworkStateListener((state) => isUsable(state) && listener());
  return () => subscription.remove();
}
