import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createBackgroundRefresh } from '../backgroundRefresh';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

const crashReporter = { reportError: jest.fn() };
const backgroundRefresh = createBackgroundRefresh(crashReporter);

function setTask(handler) {
  backgroundRefresh.setTask(handler);
  const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall;
  return { taskName, runTask };
}

test('the defined task is registered at the shortest interval', async () => {
  const { taskName } = setTask(jest.fn());
  await backgroundRefresh.registerTask();
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('a finished handler reports success to the system', async () => {
  expect(await setTask(jest.fn()).runTask()).toBe(BackgroundTaskResult.Success);
});

test('a failed handler is reported to the system and the crash reporter', async () => {
  const error = new Error('Failed');
  expect(await setTask(() => Promise.reject(error)).runTask()).toBe(BackgroundTaskResult.Failed);
  expect(crashReporter.reportError).toHaveBeenCalledWith('unhandled-error', error);
});
