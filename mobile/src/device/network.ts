import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './serverAddress';

// Only the state of the connection is used. The library's own reachability probe would call Google.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });

export function watchConnection(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
