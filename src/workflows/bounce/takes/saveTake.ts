import type { InputDevice } from '../../../services/AudioInput';
import type {
  BounceRecord,
  Stem,
  TakeWarning,
  WavFileInfo,
} from '../../../storage/BounceRecord';
import type { BounceStore } from '../../../storage/BounceStore';
import { AppError } from '../../../types/errors';
import type { Milliseconds } from '../../../types/units';
import { BOUNCE_SAMPLE_RATE } from '../WavFileWriter';
import { SILENCE_THRESHOLD } from './captureTake';

const CLIPPING_THRESHOLD = 0.9999;
/** A Stop this close to the end of the passage counts as on time. */
const EARLY_STOP_TOLERANCE_MS = 300;

export interface RecordedTake {
  file: WavFileInfo;
  device: InputDevice;
  isManual: boolean;
  isComplete: boolean;
  /** From the start to Stop. Null if there was no Stop. */
  playedDuration: Milliseconds | null;
}

function listWarnings(record: BounceRecord, take: RecordedTake): TakeWarning[] {
  const expectedDuration = (record.frameCount * 1000) / BOUNCE_SAMPLE_RATE;
  const hasFreeLength =
    record.isRealTime &&
    record.target === 'stereo' &&
    record.ending === 'tails';
  const isEarlyStop =
    (take.playedDuration ?? Infinity) <
    expectedDuration - EARLY_STOP_TOLERANCE_MS;
  const conditions: [TakeWarning, boolean][] = [
    ['interrupted', !take.isComplete],
    ['silent', take.file.sourcePeak < SILENCE_THRESHOLD],
    ['short', isEarlyStop && !hasFreeLength],
    ['clipped', take.file.sourcePeak >= CLIPPING_THRESHOLD],
    ['microphone', take.device.isBuiltInMicrophone],
    ['manual', take.isManual],
  ];
  return conditions
    .filter(([, applies]) => applies)
    .map(([warning]) => warning);
}

/** Whether the stem has a take that is neither silent nor incomplete. */
export function hasUsableTake({ file, warnings }: Stem): boolean {
  const defects: TakeWarning[] = ['silent', 'interrupted', 'short'];
  return file !== null && !warnings.some(warning => defects.includes(warning));
}

export function listPendingTakes(stems: readonly Stem[]): Stem[] {
  return stems.filter(stem => stem.origin === 'take' && !hasUsableTake(stem));
}

export function countUnrecordedTakes(stems: readonly Stem[]): number {
  return stems.filter(stem => stem.origin === 'take' && !stem.file).length;
}

/** Makes `take` the stem's file, unless that would replace a usable take with a defective one. */
export async function saveTake(
  bounces: BounceStore,
  record: BounceRecord,
  stem: Stem,
  take: RecordedTake,
): Promise<Stem> {
  const recordedStem = {
    ...stem,
    file: take.file,
    warnings: listWarnings(record, take),
  };
  try {
    if (hasUsableTake(stem) && !hasUsableTake(recordedStem)) {
      const defect = recordedStem.warnings.includes('silent')
        ? 'silent'
        : 'cut short';
      throw new AppError(
        'audio',
        `That take was ${defect}, so Padloft kept the earlier one.`,
      );
    }
    await bounces.updateRecord(record.id, current => ({
      ...current,
      stems: current.stems.map(other =>
        other.label === stem.label ? recordedStem : other,
      ),
    }));
    return recordedStem;
  } catch (error) {
    await bounces.removeFiles([take.file.path]);
    throw error;
  }
}
