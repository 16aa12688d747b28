import type { TransferJournal } from '../services/TransferJournal';
import type { ProjectNumber, Serial } from '../types/ids';
import type { Records, Table } from './Records';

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
}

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
    return (
      this.units.get(serial) ?? {
        serial,
        streamOpen: false,
        switched: null,
        spareProject: null,
        holdsSongs: false,
        backupOffered: false,
      }
    );
  }

  async update(serial: Serial, changed: Partial<UnitRecord>): Promise<void> {
    const unit = { ...this.get(serial), ...changed };
    this.units.set(serial, unit);
    await this.records.write([this.table.put(unit)]);
  }

  async isMarked(serial: Serial): Promise<boolean> {
    return this.get(serial).streamOpen;
  }

  setMarked(serial: Serial, streamOpen: boolean): Promise<void> {
    return this.update(serial, { streamOpen });
  }
}
