import NetInfo from '@react-native-community/netinfo';
import { createNetworkService } from '../networkService';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns off the reachability requests', () => {
  createNetworkService();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, false],
])('reports isConnected %s as %s, whatever the reachability', async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

  expect(await createNetworkService().isConnected()).toBe(expected);
});

test('delivers a change of connection', () => {
  const listener = jest.fn();
  createNetworkService().subscribeToConnection(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(true);
});
