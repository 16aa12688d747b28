import { matchesQuery } from '../../text/search';
import type { Slot } from '../../types/ids';
import type { ByteCount, Seconds } from '../../types/units';
import { formatSlot, type ByProject, type BySlot } from '../backup';
import { LAST_SLOT } from '../limits';
import type { Project } from '../project';
import type { ProjectPad } from '../restore/plan';
import { getRetainedReferences } from '../restore/slotReferences';
import { framesOf, type SoundInfo } from '../sound';

export interface SampleEntry {
  kind: 'sound';
  slot: Slot;
  size: ByteCount;
  /** Null until the unit has described the sound. */
  info: SoundInfo | null;
  pads: readonly ProjectPad[];
  /** The slots that hold this audio, in order, including this one. */
  copySlots: readonly Slot[];
}

export interface EmptyRange {
  kind: 'empty';
  slot: Slot;
  lastSlot: Slot;
}

export type SampleListRow = SampleEntry | EmptyRange;
export type SampleFilter = 'all' | 'unused' | 'duplicates';
export type SampleOrder = 'slot' | 'name' | 'length' | 'size';

export interface SampleQuery {
  text: string;
  filter: SampleFilter;
  order: SampleOrder;
}

export function buildSampleEntries(
  listing: readonly Pick<SampleEntry, 'slot' | 'size'>[],
  infos: BySlot<SoundInfo>,
  projects: ByProject<Project>,
): SampleEntry[] {
  const references = getRetainedReferences(projects, []);
  const slotsByAudio = new Map<string, Slot[]>();
  return listing.map(({ slot, size }) => {
    const cachedInfo = infos[slot];
    const info = cachedInfo?.size === size ? cachedInfo : null;
    const audioKey = info
      ? [info.crc, size, info.channels, info.sampleRate].join('/')
      : String(slot);
    const copySlots = slotsByAudio.get(audioKey) ?? [];
    copySlots.push(slot);
    slotsByAudio.set(audioKey, copySlots);
    const pads = references.get(slot) ?? [];
    return { kind: 'sound', slot, size, info, pads, copySlots };
  });
}

export function formatSampleTitle({
  slot,
  info,
}: Pick<SampleEntry, 'slot' | 'info'>): string {
  return `${formatSlot(slot)} ${info?.name ?? ''}`.trim();
}

function getDuration({ info }: SampleEntry): Seconds {
  return info ? framesOf(info) / info.sampleRate : 0;
}

const FILTERS: Record<SampleFilter, (entry: SampleEntry) => boolean> = {
  all: () => true,
  unused: entry => entry.pads.length === 0,
  duplicates: entry => entry.copySlots.length > 1,
};

const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

type Comparator = (a: SampleEntry, b: SampleEntry) => number;

const COMPARATORS: Record<SampleOrder, Comparator> = {
  slot: (a, b) => a.slot - b.slot,
  name: (a, b) => NAME_COLLATOR.compare(a.info?.name ?? '', b.info?.name ?? ''),
  length: (a, b) => getDuration(b) - getDuration(a),
  size: (a, b) => b.size - a.size,
};

function insertEmptyRanges(entries: readonly SampleEntry[]): SampleListRow[] {
  const rows: SampleListRow[] = [];
  let nextSlot = 1;
  for (const entry of entries) {
    if (entry.slot > nextSlot) {
      rows.push({ kind: 'empty', slot: nextSlot, lastSlot: entry.slot - 1 });
    }
    rows.push(entry);
    nextSlot = entry.slot + 1;
  }
  if (entries.length > 0 && nextSlot <= LAST_SLOT) {
    rows.push({ kind: 'empty', slot: nextSlot, lastSlot: LAST_SLOT });
  }
  return rows;
}

/** The unfiltered list in slot order also has a row for each run of empty slots. */
export function buildSampleRows(
  entries: readonly SampleEntry[],
  { text, filter, order }: SampleQuery,
): SampleListRow[] {
  const matches = entries
    .filter(FILTERS[filter])
    .filter(entry => matchesQuery(formatSampleTitle(entry), text))
    .sort(COMPARATORS[order]);
  if (order === 'slot' && filter === 'duplicates') {
    return matches.sort((a, b) => a.copySlots[0] - b.copySlots[0]);
  }
  const isComplete = order === 'slot' && filter === 'all' && text.trim() === '';
  return isComplete ? insertEmptyRanges(matches) : matches;
}
