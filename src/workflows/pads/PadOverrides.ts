import isEqual from 'fast-deep-equal';
import type { Clock } from '../../services/Clock';
import type {
  DeviceLink,
  LinkStatus,
  UnitFiles,
} from '../../services/DeviceLink';
import type {
  PadAddress,
  PadOverrideStore,
} from '../../storage/PadOverrideStore';
import type { ProjectHome } from '../../storage/ProjectStore';
import { createNoDeviceError } from '../../text/unitErrors';
import type { PadId, Serial } from '../../types/ids';
import { Listeners } from '../../types/Listeners';
import { IdleDetector } from './IdleDetector';
import { OverrideLayers, type OverrideLayer } from './OverrideLayers';
import { writeOverrides, type PadTarget } from './writeOverrides';

interface SyncOptions {
  /** The user has just confirmed that nothing plays. Without it, Supertone pads change only after a Stop message. */
  isUnitStopped?: boolean;
}

interface QueuedSync {
  isUnitStopped: boolean;
  result: Promise<boolean>;
}

/**
 * Temporary pad values on the connected unit, as named layers such as `solo` or `mute`. Callers
 * declare the state that they want, and calls that arrive during a write are coalesced into one.
 * A disconnect drops every layer, and the next connection restores the original values.
 */
export class PadOverrides {
  /** Increments whenever pad values may have changed. */
  revision = 0;
  private readonly layers = new OverrideLayers();
  private readonly changes = new Listeners();
  private readonly idleDetector: IdleDetector;
  private writableSerial: Serial | null = null;
  private queuedSync: QueuedSync | null = null;
  private pendingSyncCount = 0;

  readonly onChange = this.changes.add;

  constructor(
    private readonly link: DeviceLink,
    private readonly store: PadOverrideStore,
    clock: Clock,
  ) {
    this.idleDetector = new IdleDetector(link, clock);
    this.idleDetector.onChange(() => this.handleActivity());
    link.onStatus(status => this.handleStatus(status));
  }

  /** Adds or replaces a layer. Resolves as `syncPads` does. */
  setLayer(
    name: string,
    layer: OverrideLayer,
    options?: SyncOptions,
  ): Promise<boolean> {
    if (layer.home.serial !== this.writableSerial) {
      return Promise.reject(createNoDeviceError());
    }
    this.layers.layersByName.set(name, layer);
    const result = this.syncPads(options);
    this.changes.emit();
    return result;
  }

  /** The pads that layer `name` is requested for. The unit may not have them yet. */
  listLayerPads(name: string): readonly PadId[] {
    return this.layers.layersByName.get(name)?.pads ?? [];
  }

  /** Never rejects: a pad that cannot be restored now stays stored, and is counted by `countUnrestoredPads`. */
  clearLayer(name: string): Promise<void> {
    this.layers.layersByName.delete(name);
    const result = this.trySyncPads();
    this.changes.emit();
    return result;
  }

  /** Removes `pads` from the layers that are bound to a sound. Never rejects, like `clearLayer`. */
  clearReplacedPads(home: ProjectHome, pads: readonly PadId[]): Promise<void> {
    this.layers.removeReplacedPads(home, pads);
    const result = this.trySyncPads();
    this.changes.emit();
    return result;
  }

  clearAllLayers(): Promise<void> {
    this.layers.layersByName.clear();
    return this.trySyncPads();
  }

  /** Brings the unit in line with the layers. Resolves false if a Supertone pad had to be deferred. */
  syncPads({ isUnitStopped = false }: SyncOptions = {}): Promise<boolean> {
    this.queuedSync ??= { isUnitStopped, result: this.runQueuedSync() };
    this.queuedSync.isUnitStopped ||= isUnitStopped;
    return this.queuedSync.result;
  }

  /** `syncPads` for callers that cannot handle a failure. The stored values are retried later. */
  async trySyncPads(): Promise<void> {
    if (this.pendingSyncCount > 0 || this.listDirtyTargets().length > 0) {
      await this.syncPads().catch(() => false);
    }
  }

  waitForRelease(): Promise<void> {
    return this.idleDetector.waitForRelease();
  }

  /** Whether a Supertone pad may be changed now. `isUnitStopped` is the user's confirmation. */
  isUnitSilent(isUnitStopped: boolean): boolean {
    return this.idleDetector.isSilent(isUnitStopped);
  }

  /** Restores one pad until the next sync, so that a permanent write starts from its true values. The caller holds the link. */
  async suspendPad(
    files: UnitFiles,
    address: PadAddress,
    isUnitStopped: boolean,
  ): Promise<void> {
    // Invalidates a background read of the project that began before the caller's write.
    this.revision += 1;
    this.layers.markUnknown([address]);
    if (this.store.findRecord(address)) {
      await this.writeTargets(files, [{ ...address, overrides: [] }], () =>
        this.isUnitSilent(isUnitStopped),
      );
    }
  }

  hasOverrides(home: ProjectHome): boolean {
    return this.listStoredPads(home).length > 0;
  }

  isOverridden(address: PadAddress): boolean {
    return this.store.findRecord(address) !== null;
  }

  /** Pads of the connected unit that hold a temporary value which no layer wants and no automatic write will remove. */
  readonly countUnrestoredPads = (): number => {
    if (
      this.pendingSyncCount > 0 ||
      this.idleDetector.activity === 'releasing'
    ) {
      return 0;
    }
    return this.listDirtyTargets().filter(
      target => target.overrides.length === 0,
    ).length;
  };

  /**
   * Restores one project's pads until the next sync, so that a read gives their true values.
   * The caller holds the link, and the project must not be playing on the unit.
   */
  async suspendProject(files: UnitFiles, home: ProjectHome): Promise<void> {
    this.layers.markAllUnknown();
    const targets = this.listStoredPads(home).map(({ pad }) => ({
      home,
      pad,
      overrides: [],
    }));
    await this.writeTargets(files, targets, () => true);
  }

  private async runQueuedSync(): Promise<boolean> {
    let hasStarted = false;
    this.pendingSyncCount += 1;
    try {
      // Yield first, so that `queuedSync` is assigned and calls in the same tick join it.
      await Promise.resolve();
      return await this.link.exclusive(files => {
        const isUnitStopped = this.queuedSync?.isUnitStopped ?? false;
        hasStarted = true;
        this.queuedSync = null;
        return this.writeTargets(files, this.listDirtyTargets(), () =>
          this.idleDetector.isSilent(isUnitStopped),
        );
      });
    } finally {
      if (!hasStarted) {
        this.queuedSync = null;
      }
      this.pendingSyncCount -= 1;
      this.changes.emit();
    }
  }

  private async writeTargets(
    files: UnitFiles,
    targets: readonly PadTarget[],
    canChangeSupertone: () => boolean,
  ): Promise<boolean> {
    if (targets.length === 0) {
      return true;
    }
    this.revision += 1;
    this.layers.markUnknown(targets);
    const reachedTargets = await writeOverrides(
      { files, store: this.store, canChangeSupertone },
      targets,
    );
    this.layers.markApplied(reachedTargets);
    return reachedTargets.length === targets.length;
  }

  private listStoredPads(home: ProjectHome): PadAddress[] {
    return this.store
      .listRecords()
      .filter(record => isEqual(record.home, home));
  }

  private listDirtyTargets(): PadTarget[] {
    return this.layers
      .listDirtyTargets(this.store.listRecords())
      .filter(target => target.home.serial === this.writableSerial);
  }

  private handleActivity(): void {
    if (this.idleDetector.activity === 'idle') {
      this.trySyncPads();
    }
    this.changes.emit();
  }

  private handleStatus(status: LinkStatus): void {
    const serial =
      status.state === 'connected' && !status.restart
        ? status.unit.serial
        : null;
    if (serial !== this.writableSerial) {
      this.writableSerial = serial;
      this.layers.markAllUnknown();
      this.clearAllLayers();
      this.changes.emit();
    }
  }
}
