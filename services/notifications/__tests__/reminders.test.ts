import {
  BLOCKED,
  changeAppState,
  GRANTED,
  planDay,
  setUpDevice,
  UNDETERMINED,
  waitUntilIdle,
} from './fakeDevice';

describe('scheduled reminders', () => {
  it('cover every night of a new family’s season', async () => {
    const { scheduled } = await setUpDevice();
    expect([...scheduled.values()].map(({ date }) => date)).toEqual([
      '2027-12-01',
      '2027-12-02',
      '2027-12-03',
    ]);
  });

  it('are rescheduled only for the day that changed', async () => {
    const { session, platform } = await setUpDevice();
    platform.notifications.scheduleNotification.mockClear();
    await planDay(session, '2027-12-02');
    await waitUntilIdle();
    expect(platform.notifications.scheduleNotification.mock.calls).toMatchObject([
      [{ date: '2027-12-02', title: 'One small job before bed' }],
    ]);
  });

  it('follow a change that is still unsent', async () => {
    const { session, backend, findScheduled } = await setUpDevice();
    backend.switches.isOffline = true;
    await session.dispatch({ type: 'updateFamily', input: { reminderTime: '22:15' } });
    await waitUntilIdle();
    expect(findScheduled('2027-12-01')?.fireAt).toBe(new Date('2027-11-30T22:15').getTime());
  });

  it('lose tonight’s reminder when its time is moved into the past', async () => {
    const { session, findScheduled } = await setUpDevice();
    await session.dispatch({ type: 'updateFamily', input: { reminderTime: '18:45' } });
    await waitUntilIdle();
    expect(findScheduled('2027-12-01')).toBeUndefined();
  });

  it('keep a reminder that is due but not yet delivered', async () => {
    const { notifications, findScheduled } = await setUpDevice();
    jest.setSystemTime(new Date('2027-11-30T21:10'));
    await notifications.flushNotifications();
    expect(findScheduled('2027-12-01')).toBeDefined();
  });

  it('are updated without a timer when the app leaves the foreground', async () => {
    const { session, findScheduled } = await setUpDevice();
    const id = await planDay(session, '2027-12-01');
    await session.dispatch({ type: 'setPlanStatus', input: { id, status: 'set' } });
    await changeAppState('background');
    expect(findScheduled('2027-12-01')).toBeUndefined();
  });

  it('are not read during an idle poll', async () => {
    const { session, platform } = await setUpDevice();
    platform.notifications.listScheduled.mockClear();
    await session.synchronize();
    await waitUntilIdle();
    expect(platform.notifications.listScheduled).not.toHaveBeenCalled();
  });

  it('are rebuilt at launch', async () => {
    const { scheduled, createProcess } = await setUpDevice();
    scheduled.clear();
    const relaunched = createProcess('active');
    await relaunched.startServices();
    relaunched.startNotifications();
    await waitUntilIdle();
    expect(scheduled.size).toBe(3);
  });

  it('survive a launch that cannot read the storage', async () => {
    const { scheduled, platform, createProcess } = await setUpDevice();
    platform.tokenStore.readToken.mockRejectedValue(new Error('The keychain is locked'));
    await createProcess('background').refreshInBackground();
    expect(scheduled.size).toBe(3);
  });

  it('survive a session that expires during a background refresh', async () => {
    const { backend, scheduled, platform, createProcess } = await setUpDevice();
    await backend.authorize((await platform.tokenStore.readToken())!).logOut();
    await createProcess('background').refreshInBackground();
    expect(scheduled.size).toBe(3);
  });

  it('are all cancelled when the user signs out of an expired session', async () => {
    const { backend, session, scheduled, platform } = await setUpDevice();
    await backend.authorize((await platform.tokenStore.readToken())!).logOut();
    await session.synchronize();
    await session.eraseExpiredSession();
    await waitUntilIdle();
    expect(scheduled.size).toBe(0);
  });

  it('are all cancelled when a background refresh finds the account deleted', async () => {
    const { backend, scheduled, platform, createProcess } = await setUpDevice();
    await backend.authorize((await platform.tokenStore.readToken())!).deleteAccount();
    await createProcess('background').refreshInBackground();
    expect(scheduled.size).toBe(0);
  });

  it('are scheduled once each by overlapping reconciles', async () => {
    const { scheduled, notifications, platform } = await setUpDevice();
    scheduled.clear();
    platform.notifications.scheduleNotification.mockClear();
    await Promise.all([notifications.flushNotifications(), notifications.flushNotifications()]);
    expect(platform.notifications.scheduleNotification).toHaveBeenCalledTimes(3);
  });

  it('are completed by the reconcile that follows a failed one', async () => {
    const { scheduled, notifications, platform } = await setUpDevice();
    scheduled.clear();
    platform.notifications.scheduleNotification.mockRejectedValueOnce(new Error('Native failure'));
    await notifications.flushNotifications();
    await changeAppState('active');
    expect(scheduled.size).toBe(3);
  });

  it('name the spot once details are turned on', async () => {
    const { session, preferences, findScheduled } = await setUpDevice();
    await planDay(session, '2027-12-02');
    await waitUntilIdle();
    await preferences.updatePreferences({ showsNotificationDetails: true });
    await waitUntilIdle();
    expect(findScheduled('2027-12-02')?.body).toContain('Zipline');
  });

  it('are all cancelled when notifications are turned off', async () => {
    const { preferences, scheduled } = await setUpDevice();
    await preferences.updatePreferences({ areNotificationsEnabled: false });
    await waitUntilIdle();
    expect(scheduled.size).toBe(0);
  });

  it('are all cancelled on sign-out', async () => {
    const { session, scheduled } = await setUpDevice();
    await session.signOut();
    await waitUntilIdle();
    expect(scheduled.size).toBe(0);
  });
});

describe('the notification permission', () => {
  it('is not requested at launch', async () => {
    const { platform } = await setUpDevice(UNDETERMINED);
    expect(platform.notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested once, even if the system would prompt again after a relaunch', async () => {
    const { notifications, platform, createProcess } = await setUpDevice(UNDETERMINED);
    platform.notifications.requestPermission.mockResolvedValue(UNDETERMINED);
    await notifications.requestPermissionOnce();
    const relaunched = createProcess('active');
    await relaunched.startServices();
    relaunched.startNotifications();
    await relaunched.notifications.requestPermissionOnce();
    expect(platform.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('schedules the reminders when its prompt is accepted', async () => {
    const { notifications, platform, scheduled } = await setUpDevice(UNDETERMINED);
    platform.notifications.getPermission.mockResolvedValue(GRANTED);
    await notifications.requestPermission();
    await waitUntilIdle();
    expect(scheduled.size).toBe(3);
  });

  it('is checked again on a return to the app', async () => {
    const { notifications, platform } = await setUpDevice(BLOCKED);
    platform.notifications.getPermission.mockResolvedValue(GRANTED);
    await changeAppState('active');
    expect(notifications.permissionStore.getState()).toBe('granted');
  });
});
