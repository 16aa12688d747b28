/** The indices from `start` up to, but excluding, `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

export function createRange(start: number, length: number = 1): IndexRange {
  return { start, end: start + length };
}

export function getRangeLength({ start, end }: IndexRange): number {
  return end - start;
}

export function isInRange(index: number, { start, end }: IndexRange): boolean {
  return index >= start && index < end;
}

export function replaceRange<Item>(
  items: readonly Item[],
  { start, end }: IndexRange,
  replacement: readonly Item[],
): Item[] {
  return [...items.slice(0, start), ...replacement, ...items.slice(end)];
}

/** Moves the items in `range` so that the first of them ends up at `toIndex`. */
export function moveRange<Item>(
  items: readonly Item[],
  range: IndexRange,
  toIndex: number,
): Item[] {
  return replaceRange(
    replaceRange(items, range, []),
    createRange(toIndex, 0),
    items.slice(range.start, range.end),
  );
}

/** The `toIndex` of `moveRange` that puts `range` before the item now at `insertionIndex`. */
export function getMoveIndex(
  range: IndexRange,
  insertionIndex: number,
): number {
  if (insertionIndex <= range.start) {
    return insertionIndex;
  }
  return Math.max(range.start, insertionIndex - getRangeLength(range));
}
