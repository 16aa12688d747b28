/** Runs pieces of work one at a time, in call order. One that fails does not stop the next. */
export class Turns {
  private last: Promise<unknown> = Promise.resolve();

  take<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(work);
    this.last = result.catch(() => undefined);
    return result;
  }

  /** Resolves once all the work given so far is over. */
  async finished(): Promise<void> {
    await this.last;
  }
}
