import { setImmediate } from 'node:timers/promises';

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { networkMonitor, OFFLINE_POLL_INTERVAL_MS } from '@/services/device/networkMonitor';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

const removeListener = jest.fn();

function subscribe() {
  const states: boolean[] = [];
  const unsubscribe = networkMonitor.subscribe((isOnline) => states.push(isOnline));
  const emitState = (state: NetworkState) => jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
  return { states, unsubscribe, emitState };
}

afterEach(() => jest.useRealTimers());

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove: removeListener });
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
});

it('reports the current state, then each change once', async () => {
  const { states, emitState } = subscribe();
  await setImmediate();

  for (const isConnected of [true, false, false, true]) emitState({ isConnected });

  expect(states).toEqual([true, false, true]);
});

it('counts a LAN without internet as online', () => {
  const { states, emitState } = subscribe();

  emitState({ isConnected: true, isInternetReachable: false });

  expect(states).toEqual([true]);
});

it('counts a failed query as online', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('Unable to access network information'));
  const { states } = subscribe();
  await setImmediate();

  expect(states).toEqual([true]);
});

it('ignores a query result that is older than an event', async () => {
  const { states, emitState } = subscribe();
  emitState({ isConnected: false });
  await setImmediate();

  expect(states).toEqual([false]);
});

it('queries again when the app becomes active', async () => {
  const { states, emitState } = subscribe();
  emitState({ isConnected: false });

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await setImmediate();

  expect(states).toEqual([false, true]);
});

it('queries while offline, until the network is back', async () => {
  const { states, emitState } = subscribe();
  emitState({ isConnected: false });
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: false });

  await jest.advanceTimersByTimeAsync(2 * OFFLINE_POLL_INTERVAL_MS);

  expect(states).toEqual([false, true]);
  expect(jest.getTimerCount()).toBe(0);
});

it('reports nothing after the unsubscription', async () => {
  const { states, unsubscribe } = subscribe();
  unsubscribe();
  await setImmediate();

  expect(states).toEqual([]);
  expect(removeListener).toHaveBeenCalledTimes(1);
});
