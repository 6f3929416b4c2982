import { addNetworkStateListener } from 'expo-network';
import { networkService } from './networkService';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ type: 'WIFI', isConnected: true }),
}));

test.each([
  ['a repeated state', { type: 'WIFI', isConnected: true }, [true]],
  ['a change of network', { type: 'CELLULAR', isConnected: true }, [true, true]],
  ['a lost link', { type: 'NONE', isConnected: false }, [true, false]],
])('reports only the changes in Wi-Fi followed by %s', async (_description, state, expectedReports) => {
  const reports = [];
  await new Promise((resolve) => networkService.subscribe((isConnected) => resolve(reports.push(isConnected))));

  jest.mocked(addNetworkStateListener).mock.lastCall[0](state);

  expect(reports).toEqual(expectedReports);
});
