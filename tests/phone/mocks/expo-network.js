export const NetworkStateType = { NONE: 'NONE', UNKNOWN: 'UNKNOWN', WIFI: 'WIFI' };

export const getNetworkStateAsync = jest.fn(async () => ({
  type: NetworkStateType.WIFI,
  isConnected: true,
  isInternetReachable: true,
}));
