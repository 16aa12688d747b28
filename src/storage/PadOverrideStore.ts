import type { PadValues } from '../services/DeviceLink';
import type { PadId } from '../types/ids';
import { idOfHome, type ProjectHome } from './ProjectStore';
import type { Records, Table } from './Records';
import { isPadOverrideRecord } from './recordValidators';

/** One pad of one project on one unit. */
export interface PadAddress {
  home: ProjectHome;
  pad: PadId;
}

/** Exists for as long as the pad may hold a temporary value. */
export interface PadOverrideRecord extends PadAddress {
  originalValues: PadValues;
  /** The states that the app may have left the pad in: two while a write is in flight, then one. */
  writtenValues: PadValues[];
}

export function getPadKey({ home, pad }: PadAddress): string {
  return `${idOfHome(home)}/${pad.group}${pad.pad}`;
}

/** A write-ahead log of original pad values. The copy in memory changes only after a durable write. */
export class PadOverrideStore {
  private constructor(
    private readonly records: Records,
    private readonly table: Table<PadOverrideRecord>,
    private readonly recordsByKey: Map<string, PadOverrideRecord>,
  ) {}

  static async open(records: Records): Promise<PadOverrideStore> {
    const table = records.table<PadOverrideRecord>({
      name: 'pad_overrides',
      isValid: isPadOverrideRecord,
      idOf: getPadKey,
    });
    const rows = await table.all();
    return new PadOverrideStore(
      records,
      table,
      new Map(rows.map(row => [getPadKey(row), row])),
    );
  }

  listRecords(): PadOverrideRecord[] {
    return [...this.recordsByKey.values()];
  }

  findRecord(address: PadAddress): PadOverrideRecord | null {
    return this.recordsByKey.get(getPadKey(address)) ?? null;
  }

  async writeRecords(
    saved: readonly PadOverrideRecord[],
    removed: readonly PadAddress[] = [],
  ): Promise<void> {
    if (saved.length + removed.length === 0) {
      return;
    }
    const removedKeys = removed.map(getPadKey);
    await this.records.write([
      ...saved.map(record => this.table.put(record)),
      ...removedKeys.map(key => this.table.remove(key)),
    ]);
    saved.forEach(record => this.recordsByKey.set(getPadKey(record), record));
    removedKeys.forEach(key => this.recordsByKey.delete(key));
  }
}
