import NetInfo from '@react-native-community/netinfo';

export const network = {
  /** `probeUrl` answers HEAD with 204. Left alone, the library would probe Google instead. */
  watch(probeUrl, onChange) {
    NetInfo.configure({ reachabilityUrl: probeUrl });
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      onChange(isConnected !== false && isInternetReachable !== false),
    );
  },
};
