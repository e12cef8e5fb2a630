import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../../services/device/Connectivity';

// The default reachability check polls a Google host from iOS, and the app does not need it.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceConnectivity: Connectivity = {
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
