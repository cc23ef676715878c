import { COMPLETION_TIMEOUT_MS, TIME_SLICE_MS } from '../../config/solver';
import { yieldToEventLoop } from '../yieldToEventLoop';
import type { SearchTask } from './searchNode';

export function runTask<Result>(task: SearchTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

export interface SliceOptions {
  readonly timeoutMs?: number;
  readonly signal?: { readonly aborted: boolean };
  /** Called each time the task yields to the event loop. */
  readonly onYield?: () => void;
}

export interface Interruption {
  readonly status: 'cancelled' | 'timedOut';
}

/** Runs `task` in slices of `TIME_SLICE_MS`, leaving the event loop free between them. */
export async function runTaskInSlices<Result>(
  task: SearchTask<Result>,
  { timeoutMs = COMPLETION_TIMEOUT_MS, signal, onYield }: SliceOptions,
): Promise<Result | Interruption> {
  const deadline = Date.now() + timeoutMs;
  while (!signal?.aborted) {
    if (Date.now() >= deadline) return { status: 'timedOut' };
    const sliceEnd = Date.now() + TIME_SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (Date.now() < sliceEnd);
    onYield?.();
    await yieldToEventLoop();
  }
  return { status: 'cancelled' };
}
