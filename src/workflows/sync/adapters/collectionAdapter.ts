import equal from 'fast-deep-equal';
import type { JsonObject } from '../../../formats/jsonObject';
import type { RecordCollection } from '../../../storage/RecordCollection';
import type { IsoTime } from '../../../types/units';
import { formatCopyName, type SyncAdapter } from './SyncAdapter';

interface Metadata {
  id: string;
  updatedAt: IsoTime;
}

type CollectionValue<Item> = Omit<Item, keyof Metadata>;

/** The `SyncRecord` carries these fields, so equal items have equal values. */
function omitMetadata<Item extends object>(item: Item): CollectionValue<Item> {
  const fields = Object.entries(item).filter(
    ([key]) => key !== 'id' && key !== 'updatedAt',
  );
  return Object.fromEntries(fields) as CollectionValue<Item>;
}

export function createCollectionAdapter<Item extends Metadata>(
  collection: RecordCollection<Item>,
  isValid: (json: JsonObject, id: string) => boolean,
): SyncAdapter<CollectionValue<Item>> {
  return {
    listIds: () => collection.listRecords().map(item => item.id),
    onChange: collection.onChange,
    wasDamaged: id => collection.wasDamaged(id),
    async readItem(id) {
      const item = collection.findRecord(id);
      return (
        item && {
          value: omitMetadata(item),
          updatedAt: item.updatedAt,
          isDefault: false,
        }
      );
    },
    parseValue({ id, isConflictCopy }, json) {
      if (!isValid(json, id)) {
        return null;
      }
      const value = omitMetadata(json as Item);
      return isConflictCopy && typeof json.name === 'string'
        ? { ...value, name: formatCopyName(json.name) }
        : value;
    },
    replaceItem: ({ id, updatedAt }, expectedValue, value) =>
      collection.replaceRecordIf(
        id,
        current => equal(current && omitMetadata(current), expectedValue),
        value && ({ ...value, id, updatedAt } as Item),
      ),
  };
}
