import { createTestRuntime } from '@/test/support/test-runtime';

import { BACKGROUND_TASK_DELAY_MS, startBackgroundTask } from './background-task';
import { incrementRevision } from './runtime';

/** Starts a task and finishes its first run, which `run` does not record. */
async function startTask() {
  const runtime = await createTestRuntime();
  const run = jest.fn(async (): Promise<void> => undefined);
  startBackgroundTask(runtime, { selectInputs: () => [], run });
  await jest.advanceTimersByTimeAsync(BACKGROUND_TASK_DELAY_MS);
  run.mockClear();
  return { runtime, run };
}

test('changes within the delay share one run', async () => {
  const { runtime, run } = await startTask();

  incrementRevision(runtime);
  incrementRevision(runtime);
  await jest.advanceTimersByTimeAsync(BACKGROUND_TASK_DELAY_MS);

  expect(run).toHaveBeenCalledTimes(1);
});

test('a scheduled run starts without its delay when the app goes to the background', async () => {
  const { runtime, run } = await startTask();
  incrementRevision(runtime);

  runtime.services.lifecycle.setStatus('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(run).toHaveBeenCalledTimes(1);
});

test('a change in the background runs the task without the delay', async () => {
  const { runtime, run } = await startTask();
  runtime.services.lifecycle.setStatus('background');

  incrementRevision(runtime);
  await jest.advanceTimersByTimeAsync(0);

  expect(run).toHaveBeenCalledTimes(1);
});

test('a run does not start while the previous one is pending', async () => {
  const { runtime, run } = await startTask();
  run.mockReturnValueOnce(new Promise(() => undefined));
  incrementRevision(runtime);
  await jest.advanceTimersByTimeAsync(BACKGROUND_TASK_DELAY_MS);

  incrementRevision(runtime);
  await jest.advanceTimersByTimeAsync(BACKGROUND_TASK_DELAY_MS);

  expect(run).toHaveBeenCalledTimes(1);
});
