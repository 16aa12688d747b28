import type { SoundInfo, SoundSettings } from '../music/sound';
import type { TransferJournal } from '../services/TransferJournal';
import type { ProjectNumber, Serial, Slot } from '../types/ids';
import type { Records, Table } from './Records';
import { isUnitRecord } from './recordValidators';

/** Stored from before a sound's audio is sent until its settings have been read back. */
export interface UnfinishedUpload {
  slot: Slot;
  info: SoundInfo;
  /** What a deleted sound had left in `slot`, which the new audio may inherit. */
  staleSettings: SoundSettings;
  /** How many later connections have tried to finish it. */
  attemptCount: number;
}

/** What the app remembers of one unit. */
export interface UnitRecord {
  serial: Serial;
  streamOpen: boolean;
  /** The app switched the unit to another project and has not yet switched it back. */
  switched: { from: ProjectNumber; to: ProjectNumber } | null;
  /** The project that the unit was switched to last time, which is tried first. */
  spareProject: ProjectNumber | null;
  /** One of its projects was seen to hold a song. */
  holdsSongs: boolean;
  /** The user has answered the offer of a full backup before the first write. */
  backupOffered: boolean;
  /** At most one per slot. */
  unfinishedUploads: readonly UnfinishedUpload[];
}

/** For an unknown unit, and for the fields that an older record lacks. */
const DEFAULT_FIELDS: Omit<UnitRecord, 'serial' | 'streamOpen'> = {
  switched: null,
  spareProject: null,
  holdsSongs: false,
  backupOffered: false,
  unfinishedUploads: [],
};

/** Units are few, so all are held in memory. */
export class UnitStore implements TransferJournal {
  private constructor(
    private readonly records: Records,
    private readonly table: Table<UnitRecord>,
    private readonly units: Map<Serial, UnitRecord>,
  ) {}

  static async open(records: Records): Promise<UnitStore> {
    const table = records.table<UnitRecord>({
      name: 'units',
      isValid: isUnitRecord,
      idOf: unit => unit.serial,
    });
    const units = await table.all();
    return new UnitStore(
      records,
      table,
      new Map(units.map(unit => [unit.serial, unit])),
    );
  }

  get(serial: Serial): UnitRecord {
    // A damaged record may have marked a cut stream.
    const streamOpen = this.records.damagedRows.hasId('units', serial);
    return { serial, streamOpen, ...DEFAULT_FIELDS, ...this.units.get(serial) };
  }

  async update(serial: Serial, changed: Partial<UnitRecord>): Promise<void> {
    const unit = { ...this.get(serial), ...changed };
    this.units.set(serial, unit);
    await this.records.write([this.table.put(unit)]);
  }

  /** Stores a valid record for each unit with a damaged row, so that its `streamOpen` outlasts that row. */
  async replaceDamagedRecords(): Promise<void> {
    for (const serial of this.records.damagedRows.listIds('units')) {
      await this.update(serial, {});
    }
  }

  async isMarked(serial: Serial): Promise<boolean> {
    return this.get(serial).streamOpen;
  }

  setMarked(serial: Serial, streamOpen: boolean): Promise<void> {
    return this.update(serial, { streamOpen });
  }

  saveUpload(serial: Serial, upload: UnfinishedUpload): Promise<void> {
    const otherUploads = this.listOtherUploads(serial, upload.slot);
    return this.update(serial, {
      unfinishedUploads: [...otherUploads, upload],
    });
  }

  /** Never rejects: if the removal is lost, the next connection only checks `slot` again. */
  removeUpload(serial: Serial, slot: Slot): Promise<void> {
    const unfinishedUploads = this.listOtherUploads(serial, slot);
    return this.update(serial, { unfinishedUploads }).catch(() => {});
  }

  private listOtherUploads(serial: Serial, slot: Slot): UnfinishedUpload[] {
    const { unfinishedUploads } = this.get(serial);
    return unfinishedUploads.filter(upload => upload.slot !== slot);
  }
}
