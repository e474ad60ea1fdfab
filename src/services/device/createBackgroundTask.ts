import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { colors } from '@/constants/theme';
import type { BackgroundStatus, BackgroundTask } from '@/services/Services';

import { NOTIFICATION_DRAWABLE } from './androidResources';

/** Android drops frequent notification updates. The interval also bridges the gap between two transfers. */
export const UPDATE_INTERVAL_MS = 1000;
export const START_TIMEOUT_MS = 10_000;
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** Resolves with false if the system refuses the service. */
function startService(): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), START_TIMEOUT_MS);
    function settleStart(isStarted: boolean): void {
      clearTimeout(timer);
      resolve(isStarted);
    }
    // Android kills an app that stops its service before `startForeground`. The task runs only after that call.
    function runTask(): Promise<void> {
      settleStart(true);
      // A task that resolves stops whichever service is running then, so only `stop` ends this one.
      return new Promise(() => {});
    }
    BackgroundService.start(runTask, {
      taskName: 'Transfers',
      // The first title and description also name the notification channel in the system settings.
      taskTitle: 'Transfers',
      taskDesc: 'Uploads and downloads in progress',
      taskIcon: { name: NOTIFICATION_DRAWABLE, type: 'drawable' },
      color: colors.accent,
      foregroundServiceType: ['dataSync'],
    }).catch(() => settleStart(false));
  });
}

function showStatus({ title, description, percent }: BackgroundStatus): Promise<void> {
  return BackgroundService.updateNotification({
    taskTitle: title,
    taskDesc: description,
    progressBar: { max: 100, value: percent ?? 0, indeterminate: percent === null },
  });
}

/** The service also runs without the permission, but its notification is hidden. */
function requestNotificationPermission(): void {
  if (Platform.OS !== 'android' || Platform.Version < NOTIFICATION_PERMISSION_API_LEVEL) return;
  PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS').catch(() => {});
}

/** Returns a foreground service on Android, and the time that the system grants on iOS. */
export function createBackgroundTask(): BackgroundTask {
  let status: BackgroundStatus | null = null;
  let isRunning = false;
  /** A start that timed out may still have taken effect, so it is stopped too. */
  let hasRequestedStart = false;
  let hasRequestedPermission = false;
  let hasPendingChange = false;
  let isApplyingChanges = false;

  async function ensureStarted(): Promise<void> {
    // Neither platform lets an app start the task from the background.
    if (isRunning || AppState.currentState === 'background') return;
    hasRequestedStart = true;
    isRunning = await startService();
    if (isRunning && status && !hasRequestedPermission) {
      hasRequestedPermission = true;
      requestNotificationPermission();
    }
  }

  async function applyStatus(): Promise<void> {
    if (status) await ensureStarted();
    if (status && isRunning) {
      await showStatus(status);
      await new Promise((resolve) => setTimeout(resolve, UPDATE_INTERVAL_MS));
    } else if (!status && hasRequestedStart) {
      hasRequestedStart = false;
      isRunning = false;
      await BackgroundService.stop();
    }
  }

  /** Makes one library call at a time, always for the newest status. */
  async function applyChanges(): Promise<void> {
    hasPendingChange = true;
    if (isApplyingChanges) return;
    isApplyingChanges = true;
    while (hasPendingChange) {
      hasPendingChange = false;
      // Transfers continue in the foreground without the task.
      await applyStatus().catch(() => {});
    }
    isApplyingChanges = false;
  }

  BackgroundService.on('expiration', () => {
    isRunning = false;
  });
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void applyChanges();
  });

  return {
    update(nextStatus) {
      status = nextStatus;
      void applyChanges();
    },
    stop() {
      status = null;
      void applyChanges();
    },
  };
}
