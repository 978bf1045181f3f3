import NetInfo from '@react-native-community/netinfo';

export function watchConnectivity(report: (online: boolean) => void): () => void {
  // Left on, NetInfo polls a Google address, and a school network that blocks it would count as offline.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => report(state.isConnected !== false));
}
