import { AppState, DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import {
  createBackgroundTask,
  START_TIMEOUT_MS,
  UPDATE_INTERVAL_MS,
} from '@/services/device/createBackgroundTask';
import type { BackgroundTask } from '@/services/Services';

import {
  createBackgroundActionsModule,
  SERVICE_START_DELAY_MS,
} from '../support/phone/createBackgroundActionsModule';

jest.mock('react-native-background-actions', () => {
  // The library reads its native module at import. `beforeEach` replaces its methods.
  jest.requireActual('react-native').NativeModules.RNBackgroundActions = {
    addListener() {},
    removeListeners() {},
  };
  return jest.requireActual('react-native-background-actions');
});

const STATUS = { title: 'Uploading 2 files', description: '4 MB of 10 MB', percent: 40 };
const isAndroid = Platform.OS === 'android';

let native: ReturnType<typeof createBackgroundActionsModule>;
let task: BackgroundTask;

const runTimers = () => jest.runAllTimersAsync();

function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'request').mockClear().mockResolvedValue('denied');
  native = createBackgroundActionsModule();
  Object.assign(NativeModules.RNBackgroundActions, native);
  AppState.currentState = 'active';
  task = createBackgroundTask();
});

afterEach(() => {
  BackgroundService.removeAllListeners();
  jest.useRealTimers();
});

it('starts one dataSync service for many updates', async () => {
  task.update(STATUS);
  task.update(STATUS);
  await runTimers();

  expect(native.service.state).toBe('running');
  expect(native.start.mock.calls).toMatchObject([[{ foregroundServiceType: ['dataSync'] }]]);
});

it('does not stop a service that is still starting', async () => {
  task.update(STATUS);
  await jest.advanceTimersByTimeAsync(SERVICE_START_DELAY_MS / 2);
  task.stop();
  await runTimers();

  expect(native.service.state).toBe('stopped');
});

it('keeps the service across a short gap between transfers', async () => {
  task.update(STATUS);
  await jest.advanceTimersByTimeAsync(SERVICE_START_DELAY_MS);
  task.stop();
  task.update(STATUS);
  await runTimers();

  expect(native.service.state).toBe('running');
  expect(native.stop).not.toHaveBeenCalled();
});

it('shows only the newest status of each interval, on Android only', async () => {
  task.update(STATUS);
  await jest.advanceTimersByTimeAsync(SERVICE_START_DELAY_MS);
  for (const percent of [41, 42, null]) task.update({ ...STATUS, percent });
  await jest.advanceTimersByTimeAsync(UPDATE_INTERVAL_MS);

  const notifications = [
    [
      {
        taskTitle: STATUS.title,
        taskDesc: STATUS.description,
        progressBar: { value: 40, indeterminate: false },
      },
    ],
    [{ progressBar: { indeterminate: true } }],
  ];
  expect(native.updateNotification.mock.calls).toMatchObject(isAndroid ? notifications : []);
});

it('asks for the notification permission once, on Android only', async () => {
  for (let round = 0; round < 2; round++) {
    task.update(STATUS);
    await runTimers();
    task.stop();
    await runTimers();
  }

  expect(native.start).toHaveBeenCalledTimes(2);
  expect(PermissionsAndroid.request).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

it('defers a start in the background until the app is active', async () => {
  setAppState('background');
  task.update(STATUS);
  await runTimers();
  expect(native.start).not.toHaveBeenCalled();

  setAppState('active');
  await runTimers();
  expect(native.service.state).toBe('running');
});

it('starts again on return after the granted time expired', async () => {
  task.update(STATUS);
  await runTimers();
  setAppState('background');
  DeviceEventEmitter.emit('expiration');

  setAppState('active');
  await runTimers();

  expect(native.start).toHaveBeenCalledTimes(2);
});

it.each([
  ['is refused', () => Promise.reject(new Error('ForegroundServiceStartNotAllowedException'))],
  ['never completes', () => new Promise<void>(() => {})],
])('tries again after a start that %s', async (_, startService) => {
  native.start.mockImplementationOnce(startService);
  task.update(STATUS);
  await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

  task.update(STATUS);
  await runTimers();

  expect(native.service.state).toBe('running');
});

it('stops a service whose start timed out', async () => {
  native.start.mockImplementationOnce(() => new Promise(() => {}));
  task.update(STATUS);
  await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

  task.stop();
  await runTimers();

  expect(native.stop).toHaveBeenCalledTimes(1);
});
