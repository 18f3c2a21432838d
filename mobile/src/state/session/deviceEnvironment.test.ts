import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { deviceEnvironment } from './deviceEnvironment';

const changeAppState = appState => AppState.addEventListener.mock.lastCall[1](appState);

it('reports offline only for isConnected false, and each change once', () => {
  const listener = jest.fn();
  deviceEnvironment.observeConnectivity(listener);

  for (const isConnected of [null, true, false])
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener.mock.calls.flat()).toEqual([true, false]);
});

it('refreshes the connectivity on the return to the foreground', () => {
  deviceEnvironment.observeConnectivity(jest.fn());

  changeAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reports the app state %s as foreground: %s', (appState, expected) => {
  const listener = jest.fn();
  deviceEnvironment.observeForeground(listener);

  changeAppState(appState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});
