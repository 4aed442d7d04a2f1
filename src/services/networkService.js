import NetInfo from '@react-native-community/netinfo';

export const networkService = {
  // Calls back with the present state first.
  watch(onChange) {
    // By default NetInfo pings a Google host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
  },
};
