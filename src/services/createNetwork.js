import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default NetInfo polls a Google server. Without that, `isInternetReachable` means nothing.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state (null) counts as online, so that a request is tried.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
