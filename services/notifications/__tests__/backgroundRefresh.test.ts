import { planDay, setUpDevice, waitUntilIdle } from './fakeDevice';

/** Alex's device has yet to pull Sam's plan for December 2. */
async function setUpRemotePlan() {
  const device = await setUpDevice();
  const coParent = await device.addCoParent();
  await device.session.synchronize();
  await waitUntilIdle();
  await planDay(coParent, '2027-12-02');
  return { ...device, showNotification: device.platform.notifications.showNotification };
}

describe('a background refresh', () => {
  it('is registered once the user has signed in', async () => {
    const { platform } = await setUpDevice();
    expect(platform.backgroundRefresh.registerTask).toHaveBeenCalledTimes(1);
  });

  it('turns a nudge into a reminder for the day that a co-parent planned', async () => {
    const { createProcess, findScheduled } = await setUpRemotePlan();
    await createProcess('background').refreshInBackground();
    expect(findScheduled('2027-12-02')?.title).toBe('One small job before bed');
  });

  it('announces a co-parent’s change once, without its details', async () => {
    const { createProcess, showNotification } = await setUpRemotePlan();
    const services = createProcess('background');
    await services.refreshInBackground();
    await services.refreshInBackground();
    expect(showNotification.mock.calls).toEqual([
      [{ title: 'Merrynook', body: 'Sam updated the plan', date: '2027-12-02' }],
    ]);
  });

  it('names the changed day when details are on', async () => {
    const { preferences, createProcess, showNotification } = await setUpRemotePlan();
    await preferences.updatePreferences({ showsNotificationDetails: true });
    await createProcess('background').refreshInBackground();
    expect(showNotification.mock.lastCall?.[0].body).toMatch(/^Sam changed .*2/);
  });

  it('announces who joined', async () => {
    const { addCoParent, createProcess, platform } = await setUpDevice();
    await addCoParent();
    await createProcess('background').refreshInBackground();
    expect(platform.notifications.showNotification.mock.lastCall?.[0].body).toBe(
      'Sam joined your family',
    );
  });

  it('announces nothing while notifications are off', async () => {
    const { preferences, createProcess, showNotification } = await setUpRemotePlan();
    await preferences.updatePreferences({ areNotificationsEnabled: false });
    await createProcess('background').refreshInBackground();
    expect(showNotification).not.toHaveBeenCalled();
  });

  it('reads the storage again after a launch that could not', async () => {
    const { platform, createProcess, findScheduled } = await setUpRemotePlan();
    platform.tokenStore.readToken.mockRejectedValueOnce(new Error('The keychain is locked'));
    const services = createProcess('background');
    await services.startServices();
    await services.refreshInBackground();
    expect(findScheduled('2027-12-02')?.title).toBe('One small job before bed');
  });

  it('keeps the reminders when it is offline', async () => {
    const { backend, createProcess, scheduled } = await setUpDevice();
    backend.switches.isOffline = true;
    await createProcess('background').refreshInBackground();
    expect(scheduled.size).toBe(3);
  });
});

it('shows no notification for a change that arrives in the foreground', async () => {
  const { session, showNotification } = await setUpRemotePlan();
  await session.synchronize();
  await waitUntilIdle();
  expect(showNotification).not.toHaveBeenCalled();
});
