import { AppError } from './errors';

export type Unsubscribe = () => void;

/** How a caller watches and cancels something slow. */
export interface WorkOptions {
  signal?: AbortSignal;
  /** Called with the part done, from 0 to 1. */
  onProgress?: (done: number) => void;
}

/** Heavy work that yields its progress, from 0 to 1, after each short block. */
export type Steps<Result> = Generator<number, Result, void>;

export function createCancelledError(detail?: string): AppError {
  return new AppError('cancelled', 'Cancelled.', detail);
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw createCancelledError();
  }
}
