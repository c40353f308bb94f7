import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from '../api/serverUrl';

// Left alone, NetInfo probes a Google address on iOS.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/api/health`, reachabilityTest: async ({ ok }) => ok });

/** Reports the state now and at each change, until the returned function is called. */
export const watchConnection = (onChange: (online: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
