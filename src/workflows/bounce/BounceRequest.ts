import { getFrameSize } from '../../formats/pcm/stereoPcm';
import type { Score } from '../../music/score';
import { ticksToSeconds } from '../../music/time';
import { buildTimeline } from '../../music/timeline';
import type {
  BounceOptions,
  BounceRecord,
  Stem,
} from '../../storage/BounceRecord';
import type { Slot } from '../../types/ids';
import type { ByteCount, Frames } from '../../types/units';
import type { CoreContext } from '../CoreContext';
import type { SoundOwner } from '../sounds/ProjectSounds';
import { newId, timeNow } from '../stamps';
import { isUnitConnected } from '../unit/connectedUnit';
import { BOUNCE_SAMPLE_RATE } from './WavFileWriter';

/** The allowance for tails until a render has measured them. */
const ESTIMATED_TAIL_FRAME_COUNT: Frames = 2 * BOUNCE_SAMPLE_RATE;

export interface BounceRequest {
  score: Score;
  soundOwner: SoundOwner;
  /** How many staged edits `score.project` includes. */
  stagedEditCount: number;
  options: BounceOptions;
}

export function getPassageFrameCount({ project, passage }: Score): Frames {
  const seconds = ticksToSeconds(
    buildTimeline(project, passage).length,
    project.tempo,
  );
  return Math.round(seconds * BOUNCE_SAMPLE_RATE);
}

/** Counts rendered stems and future takes. */
export function estimateBounceSize(
  score: Score,
  options: BounceOptions,
  stems: readonly Stem[],
): ByteCount {
  const fileCount = stems.filter(
    ({ origin }) => origin === 'render' || origin === 'take',
  ).length;
  const tailFrameCount =
    options.ending === 'tails' ? ESTIMATED_TAIL_FRAME_COUNT : 0;
  return (
    fileCount *
    (getPassageFrameCount(score) + tailFrameCount) *
    getFrameSize(options.bitDepth)
  );
}

/** The slots whose audio a bounce could load now. It downloads nothing. */
export async function listAvailableSlots(
  { link, soundCache }: CoreContext,
  { home, sounds }: SoundOwner,
): Promise<Set<Slot>> {
  if (!home) {
    return new Set(sounds.map(sound => sound.slot));
  }
  const availableSounds = isUnitConnected(link, home.serial)
    ? await link.listSamples()
    : soundCache
        .all()
        .filter(({ serial, content }) => serial === home.serial && content);
  return new Set(availableSounds.map(sound => sound.slot));
}

export async function saveBounce(
  { bounces, content }: CoreContext,
  { score, soundOwner, stagedEditCount, options }: BounceRequest,
  { stems, gain }: Pick<BounceRecord, 'stems' | 'gain'>,
): Promise<BounceRecord> {
  const record: BounceRecord = {
    ...options,
    id: newId(),
    name: score.title,
    createdAt: timeNow(),
    home: soundOwner.home,
    passage: score.passage,
    tempo: score.project.tempo,
    bars: buildTimeline(score.project, score.passage).bars,
    frameCount: getPassageFrameCount(score),
    stagedEditCount,
    gain,
    score: await content.putJson(score),
    stems,
  };
  await bounces.saveRecord(record);
  return record;
}

/** The score that `record` was made from, under the bounce's current name. */
export async function loadBounceScore(
  { content }: Pick<CoreContext, 'content'>,
  record: BounceRecord,
): Promise<Score> {
  const score = await content.getJson<Score>(record.score);
  return { ...score, title: record.name };
}
