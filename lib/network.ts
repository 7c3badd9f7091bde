import { getNetworkStateAsync } from 'expo-network';

/** Asks the system, and sends nothing. */
export async function isOnline(): Promise<boolean> {
  const { isConnected, isInternetReachable } = await getNetworkStateAsync();
  return isConnected === true && isInternetReachable !== false;
}
