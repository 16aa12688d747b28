/** Yielded to release the thread. `RunnerStream` derives progress from the frames read. */
export const NO_PROGRESS = 0;
