import type { Group } from '../../types/ids';
import type { Edit } from '../edits/edit';
import type { BarsOperation, BarsTarget } from '../edits/BarsRequest';

// These are the texts that versions up to 0.2.0 stored. They must not follow a change of wording.

function parseTarget(detail: string): BarsTarget | null {
  const match = /^Scene (\d+)(?: · group ([A-D]))?$/.exec(detail);
  if (!match) {
    return null;
  }
  const scene = Number(match[1]);
  return match[2] ? { scene, group: match[2] as Group } : { scene };
}

function parseOperation(title: string): BarsOperation | null {
  if (title === 'Doubled the bars') {
    return { kind: 'double' };
  }
  const match = /^(Inserted|Removed) bar (\d+)$/.exec(title);
  if (!match) {
    return null;
  }
  const kind = match[1] === 'Inserted' ? 'insert' : 'remove';
  return { kind, barIndex: Number(match[2]) - 1 };
}

/** Adds `barsRequest` to a Double, Insert or Remove that was stored without it. */
export function migrateBarsEdit<StoredEdit extends Edit>(
  edit: StoredEdit,
): StoredEdit {
  const target = parseTarget(edit.detail);
  const operation = parseOperation(edit.title);
  return target && operation && !edit.barsRequest
    ? { ...edit, barsRequest: { target, operation } }
    : edit;
}
