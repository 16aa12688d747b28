/** Runs tasks one at a time, in call order. A task that fails does not stop the next. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** Resolves once every task enqueued so far has settled. */
  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}
