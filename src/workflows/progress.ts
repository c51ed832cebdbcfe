import type { Task } from '../domain/task';

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Reports `fraction`, then yields so that touches and renders can run. */
export function reportProgress(
  onProgress: ProgressListener,
  fraction: number,
): Promise<void> {
  onProgress(fraction);
  // A resolved promise would continue as a microtask, before any event.
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Runs `task`, and yields to the event loop after each step. */
export async function runTask<Result>(
  task: Task<Result>,
  onProgress: ProgressListener,
): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    await reportProgress(onProgress, step.value);
    step = task.next();
  }
  return step.value;
}

/** Returns the listener of a phase that spans `start` to `end` of the whole. */
export function createPhaseListener(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress(start + fraction * (end - start));
}
