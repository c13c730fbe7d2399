import type { IncrementalTask } from '@lotbook/core';
import { useEffect, useState } from 'react';

/** The task yields to the event loop after this long, so that touches and rendering proceed. */
const TIME_SLICE_MS = 24;

type TaskFactory<Result> = () => IncrementalTask<Result>;

interface Completion<Result> {
  createTask: TaskFactory<Result>;
  result: Result;
}

interface TaskState<Result> {
  progress: number;
  /** Null until the first task completes. While `isRunning`, it is the previous task's result. */
  result: Result | null;
  isRunning: boolean;
}

/** Runs a task in time slices, and restarts it when the memoized `createTask` changes. */
export function useIncrementalTask<Result>(createTask: TaskFactory<Result>): TaskState<Result> {
  const [progress, setProgress] = useState(0);
  const [completion, setCompletion] = useState<Completion<Result> | null>(null);

  useEffect(() => {
    const task = createTask();
    let timeoutId = setTimeout(runSlice, 0);

    function runSlice(): void {
      const deadlineMs = performance.now() + TIME_SLICE_MS;
      let step = task.next();
      while (!step.done && performance.now() < deadlineMs) step = task.next();
      if (step.done) {
        setCompletion({ createTask, result: step.value });
      } else {
        setProgress(step.value);
        timeoutId = setTimeout(runSlice, 0);
      }
    }

    return () => clearTimeout(timeoutId);
  }, [createTask]);

  return {
    progress,
    result: completion?.result ?? null,
    isRunning: completion?.createTask !== createTask,
  };
}
