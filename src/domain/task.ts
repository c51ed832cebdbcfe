/**
 * A long computation that yields its progress, from 0 to 1, after each short
 * step. The caller decides whether other work runs between the steps.
 */
export type Task<Result> = Generator<number, Result, void>;

const DEFAULT_ITEMS_PER_STEP = 500;

export function* visitInSteps<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  itemsPerStep = DEFAULT_ITEMS_PER_STEP,
): Task<void> {
  for (let offset = 0; offset < items.length; offset += itemsPerStep) {
    if (offset > 0) {
      yield offset / items.length;
    }
    items.slice(offset, offset + itemsPerStep).forEach(visitItem);
  }
}

/** Maps the progress of `task` to the interval from `start` to `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
