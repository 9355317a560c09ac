import { Mutex } from 'async-mutex';
import debounce from 'lodash.debounce';
import { AppState } from 'react-native';

import type { Preferences } from '../preferences';
import type { SessionState } from '../session/sessionStore';
import type { RemoteActivity } from '../sync/remoteActivity';
import { listActivityMessages } from './activityMessages';
import type { NotificationDependencies } from './dependencies';
import { createPermissionTracker } from './permission';
import { syncPushToken } from './pushToken';
import { reconcileReminders } from './reminderScheduler';

/** Lets the screen paint a change first, and merges a burst of changes into one reconcile. */
const RECONCILE_DELAY_MS = 200;

export function createNotificationService(dependencies: NotificationDependencies) {
  const { platform, session, preferences } = dependencies;
  const { checkPermission, ...permissionTracker } = createPermissionTracker(dependencies);
  // Registration waits for the network, so it has a queue of its own that delays no reminder.
  const notificationQueue = new Mutex();
  const registrationQueue = new Mutex();

  function enqueueTask(queue: Mutex, task: () => Promise<void>): Promise<void> {
    return queue
      .runExclusive(task)
      .catch((error: unknown) => platform.crashReporter.reportError('unhandled-error', error));
  }

  function runReconciliation(): Promise<void> {
    scheduleReconciliation.cancel();
    return enqueueTask(notificationQueue, async () =>
      reconcileReminders(dependencies, await checkPermission()),
    );
  }

  const scheduleReconciliation = debounce(() => void runReconciliation(), RECONCILE_DELAY_MS);

  function registerDevice(): void {
    if (!session.store.getState().user) return;
    void enqueueTask(registrationQueue, () => platform.backgroundRefresh.registerTask());
    void enqueueTask(registrationQueue, () => syncPushToken(dependencies));
  }

  /** In the foreground a toast announces the activity instead. */
  function notifyInBackground(activity: RemoteActivity): void {
    const { areNotificationsEnabled, showsNotificationDetails } = preferences.store.getState();
    if (AppState.currentState !== 'background' || !areNotificationsEnabled) return;
    const messages = listActivityMessages(activity, { showsDetails: showsNotificationDetails });
    for (const message of messages) {
      void enqueueTask(notificationQueue, () => platform.notifications.showNotification(message));
    }
  }

  function handleSessionChange(state: SessionState, previous: SessionState): void {
    const hasStatusChanged = state.status !== previous.status;
    const hasPlanChanged =
      state.data?.dayPlans !== previous.data?.dayPlans ||
      state.data?.family !== previous.data?.family;
    if (hasStatusChanged) registerDevice();
    if (hasStatusChanged || hasPlanChanged) scheduleReconciliation();
    if (state.remoteActivity && state.remoteActivity !== previous.remoteActivity) {
      notifyInBackground(state.remoteActivity);
    }
  }

  function handlePreferenceChange(current: Preferences, previous: Preferences): void {
    const isToggled = current.areNotificationsEnabled !== previous.areNotificationsEnabled;
    const hasTextChanged = current.showsNotificationDetails !== previous.showsNotificationDetails;
    if (isToggled) registerDevice();
    if (isToggled || hasTextChanged) scheduleReconciliation();
  }

  return {
    ...permissionTracker,

    /** Called once, after the stored session has been restored. */
    startNotifications(): void {
      session.store.subscribe(handleSessionChange);
      preferences.store.subscribe(handlePreferenceChange);
      permissionTracker.permissionStore.subscribe((_status, previousStatus) => {
        // The first status is read by the launch's own reconcile.
        if (previousStatus !== 'unknown') scheduleReconciliation();
      });
      AppState.addEventListener('change', (appState) => {
        // Timers are suspended outside the foreground.
        if (appState !== 'active') return scheduleReconciliation.flush();
        registerDevice();
        void runReconciliation();
      });
      registerDevice();
      scheduleReconciliation();
    },

    /** Resolves when the scheduled reminders match the store. The background task awaits it. */
    flushNotifications: runReconciliation,
  };
}
