import { AppRegistry, Platform, type TaskProvider } from 'react-native';

export const SERVICE_START_DELAY_MS = 300;

/**
 * Returns a double of the native half of react-native-background-actions. On Android `start`
 * resolves at once, and the service runs its headless task only after it has entered the foreground.
 */
export function createBackgroundActionsModule() {
  const taskProviders = new Map<string, TaskProvider>();
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provider) => {
    taskProviders.set(name, provider);
  });
  const service = { state: 'stopped' as 'stopped' | 'starting' | 'running' | 'crashed' };

  return {
    service,
    addListener() {},
    removeListeners() {},
    updateNotification: jest.fn(async (_options: object) => {}),

    start: jest.fn(async ({ taskName }: { taskName: string }) => {
      service.state = Platform.OS === 'ios' ? 'running' : 'starting';
      setTimeout(() => {
        if (service.state !== 'starting') return;
        service.state = 'running';
        void taskProviders.get(taskName)?.()({});
      }, SERVICE_START_DELAY_MS);
    }),

    stop: jest.fn(async () => {
      // Android throws ForegroundServiceDidNotStartInTimeException in the app's process.
      service.state = service.state === 'starting' ? 'crashed' : 'stopped';
    }),
  };
}
