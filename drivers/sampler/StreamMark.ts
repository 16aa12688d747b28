import type { TransferJournal } from '../../src/services/TransferJournal';
import { AppError } from '../../src/types/errors';
import type { Serial } from '../../src/types/ids';
import { SerialQueue } from '../../src/types/SerialQueue';
import type { Milliseconds } from '../../src/types/units';
import type { Unsubscribe } from '../../src/types/work';
import type { LinkContext } from './LinkContext';

/** Files that follow each other this closely share one mark. */
const BURST_GAP: Milliseconds = 500;

/** The same journal, with its calls taking effect in order and failing in plain words. */
export function orderedJournal(journal: TransferJournal): TransferJournal {
  const queue = new SerialQueue();
  const fail = (error: unknown): never => {
    throw new AppError(
      'storage',
      'Padloft cannot use its storage, so it has left the sampler alone. Free some space on this phone or computer and try again.',
      `Transfer journal: ${String(error)}`,
    );
  };
  return {
    isMarked: serial =>
      queue.enqueue(() => journal.isMarked(serial)).catch(fail),
    setMarked: (serial, marked) =>
      queue.enqueue(() => journal.setMarked(serial, marked)).catch(fail),
  };
}

/** One unit's mark in the journal, for the length of a connection. */
export class StreamMark {
  private isSet: boolean;
  private cancelClearing: Unsubscribe | null = null;

  constructor(
    private readonly context: LinkContext,
    private readonly serial: Serial,
    /** Once a stream has been cut, the mark stays until the user confirms a restart. */
    public isCut: boolean,
  ) {
    this.isSet = isCut;
  }

  /** Resolves once the mark is stored durably. */
  async set(): Promise<void> {
    this.cancelClearing?.();
    this.context.transfers.emit(true);
    if (this.isSet) {
      return;
    }
    this.isSet = true;
    try {
      await this.context.journal.setMarked(this.serial, true);
    } catch (error) {
      // It may have been stored all the same, and would ask for a needless restart.
      await this.clear();
      throw error;
    }
  }

  clearAfterBurst(): void {
    if (this.isCut) {
      this.context.transfers.emit(false);
    } else if (this.isSet) {
      this.cancelClearing = this.context.clock.after(BURST_GAP, () =>
        this.clear(),
      );
    }
  }

  /** Only while no stream is open. If it fails, the worst outcome is a needless restart. */
  async clear(): Promise<void> {
    const { journal, log, transfers } = this.context;
    this.cancelClearing?.();
    if (this.isSet && !this.isCut) {
      this.isSet = false;
      await journal
        .setMarked(this.serial, false)
        .catch(error => log.addFailure(error));
      // Another stream may have set the mark during the write.
      transfers.emit(this.isSet && !this.isCut);
    }
  }
}
