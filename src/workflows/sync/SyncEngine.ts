import type { SyncStore } from '../../services/SyncStore';
import { SyncIndex } from '../../storage/SyncIndex';
import { toFailure, type Failure } from '../../types/errors';
import { Listeners } from '../../types/Listeners';
import { SerialQueue } from '../../types/SerialQueue';
import type { IsoTime, Milliseconds } from '../../types/units';
import type { Unsubscribe } from '../../types/work';
import type { CoreContext } from '../CoreContext';
import { timeNow } from '../stamps';
import { createAdapters } from './adapters/createAdapters';
import { detachDamagedItems } from './detachDamagedItems';
import { Reconciler, type CycleReport } from './Reconciler';
import type { SyncCycle } from './SyncCycle';

/** Edits within this time share one version. */
const CHANGE_DELAY_MS: Milliseconds = 10_000;
/** A directory reports no changes, so it is polled. This also retries a paused sync. */
const POLL_INTERVAL_MS: Milliseconds = 60_000;

export type SyncStatus =
  | { state: 'off' | 'syncing' }
  | ({ state: 'synced'; syncedAt: IsoTime } & CycleReport)
  | { state: 'paused'; failure: Failure };

/** Schedules sync cycles in the background, one at a time. */
export class SyncEngine {
  private readonly statusChanges = new Listeners<[SyncStatus]>();
  private readonly cycleQueue = new SerialQueue();
  private readonly reconciler = new Reconciler();
  private readonly adapters: SyncCycle['adapters'];
  private status: SyncStatus = { state: 'off' };
  private index: SyncIndex | null = null;
  /** Null while sync is off. */
  private abortController: AbortController | null = null;
  private subscriptions: Unsubscribe[] = [];
  private timer: { dueAt: Milliseconds; cancel: Unsubscribe } | null = null;
  private queuedCycle: Promise<void> | null = null;

  readonly onStatus = this.statusChanges.add;
  readonly getStatus = (): SyncStatus => this.status;

  constructor(
    private readonly context: CoreContext,
    private readonly store: SyncStore,
  ) {
    this.adapters = createAdapters(context);
  }

  startSync(): void {
    this.stopSync();
    this.abortController = new AbortController();
    this.subscriptions = [...this.adapters].map(([kind, adapter]) =>
      adapter.onChange(id => {
        this.reconciler.markDirty({ kind, id });
        this.scheduleCycle(CHANGE_DELAY_MS);
      }),
    );
    // Also on leaving the foreground, since a phone suspends the timer.
    this.subscriptions.push(
      this.context.services.host.onForeground(() => this.requestCycle()),
    );
    this.reconciler.requestFullScan();
    this.syncNow();
  }

  /** A running cycle ends at its next step. */
  stopSync(): void {
    this.abortController?.abort();
    this.abortController = null;
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.cancelTimer();
    this.setStatus({ state: 'off' });
  }

  /** Runs a cycle and shows it in the status. Never rejects: a failure pauses sync. */
  syncNow(): Promise<void> {
    if (this.abortController) {
      this.setStatus({ state: 'syncing' });
    }
    return this.requestCycle();
  }

  /** Call after a directory is picked. If it lacks the known history, every item is published again. */
  adoptDirectory(): Promise<void> {
    return this.cycleQueue.enqueue(async () => {
      const index = await this.loadIndex();
      // The content files of these versions may be in the previous directory only.
      const hasUnpushedVersions = index
        .listPendingEntries()
        .some(entry => entry.outbox.length > 0);
      if (
        hasUnpushedVersions ||
        !(await this.store.hasHistory(index.getCursor()))
      ) {
        await index.resetStoreState();
      }
    });
  }

  /** Call before removing damaged rows, even while sync is off. Otherwise their loss is published as a deletion. */
  prepareDamageRemoval(): Promise<void> {
    return this.cycleQueue.enqueue(async () => {
      const { signal } = new AbortController();
      await detachDamagedItems(await this.createCycle(signal));
    });
  }

  /** Requests made during a cycle share the next one. */
  private requestCycle(): Promise<void> {
    this.queuedCycle ??= this.cycleQueue.enqueue(async () => {
      this.queuedCycle = null;
      const signal = this.abortController?.signal;
      if (!signal) {
        return;
      }
      this.cancelTimer();
      const status = await this.runCycle(signal);
      if (!signal.aborted) {
        this.setStatus(status);
        this.scheduleCycle(POLL_INTERVAL_MS);
      }
    });
    return this.queuedCycle;
  }

  private async runCycle(signal: AbortSignal): Promise<SyncStatus> {
    try {
      const cycle = await this.createCycle(signal);
      const report = await this.reconciler.runCycle(cycle);
      return { state: 'synced', syncedAt: timeNow(), ...report };
    } catch (error) {
      return { state: 'paused', failure: toFailure(error) };
    }
  }

  private async createCycle(signal: AbortSignal): Promise<SyncCycle> {
    const { context, store, adapters } = this;
    return { context, store, index: await this.loadIndex(), adapters, signal };
  }

  private async loadIndex(): Promise<SyncIndex> {
    this.index ??= await SyncIndex.open(this.context.records);
    return this.index;
  }

  /** Never postpones a cycle that is due earlier. */
  private scheduleCycle(delayMs: Milliseconds): void {
    const { clock } = this.context.services;
    const dueAt = clock.now() + delayMs;
    if (!this.timer || dueAt < this.timer.dueAt) {
      this.cancelTimer();
      this.timer = {
        dueAt,
        cancel: clock.after(delayMs, () => this.requestCycle()),
      };
    }
  }

  private cancelTimer(): void {
    this.timer?.cancel();
    this.timer = null;
  }

  private setStatus(status: SyncStatus): void {
    this.status = status;
    this.statusChanges.emit(status);
  }
}
