import type { Note } from '../../../music/project';
import type { MidiPitch, Ticks } from '../../../types/units';

export type NoteSpan = Pick<Note, 'tick' | 'length' | 'pitch'>;

/** Notes that start fewer than about this many points apart are drawn as one span. */
const MERGE_DISTANCE = 2;

const spanCache = new WeakMap<readonly Note[], Map<Ticks, NoteSpan[]>>();

function mergeNotes(notes: readonly Note[], resolution: Ticks): NoteSpan[] {
  const spans: NoteSpan[] = [];
  const latestByPitch = new Map<MidiPitch, { span: NoteSpan; tick: Ticks }>();
  for (const { tick, length, pitch } of notes) {
    const latest = latestByPitch.get(pitch);
    if (latest && tick - latest.tick < resolution) {
      latest.span.length = Math.max(
        latest.span.length,
        tick + length - latest.span.tick,
      );
      latest.tick = tick;
    } else {
      const span = { tick, length, pitch };
      spans.push(span);
      latestByPitch.set(pitch, { span, tick });
    }
  }
  return spans;
}

/** Reduces `notes` to the detail visible at `scale`. Cached, so every repeat of a pattern reuses it. */
export function getNoteSpans(
  notes: readonly Note[],
  scale: number,
): readonly NoteSpan[] {
  const resolution =
    2 ** Math.max(0, Math.round(Math.log2(MERGE_DISTANCE / scale)));
  const spansByResolution =
    spanCache.get(notes) ?? new Map<Ticks, NoteSpan[]>();
  const spans =
    spansByResolution.get(resolution) ?? mergeNotes(notes, resolution);
  spanCache.set(notes, spansByResolution.set(resolution, spans));
  return spans;
}
