import { encodeSound } from '../../formats/pcm/encodeSound';
import { UNNAMED_SOUND } from '../../music/backup';
import { getFrameCount, type FloatAudio } from '../../music/floatAudio';
import { getAudioFormat } from '../../music/processing/operations';
import { remapSettings } from '../../music/samples/remapSettings';
import {
  FULL_QUALITY,
  listConversions,
  type UploadFormat,
} from '../../music/samples/uploadFormat';
import type { Sound, SoundSettings } from '../../music/sound';
import { sanitizeSoundName } from '../../music/soundLimits';
import type { Services } from '../../services/Services';
import type { WorkOptions } from '../../types/work';

interface UnitSoundRequest {
  audio: FloatAudio;
  name: string;
  /** Its positions count frames of `audio`. */
  settings: SoundSettings;
  /** Defaults to `FULL_QUALITY`. */
  format?: UploadFormat;
}

/** Converts `audio` to a 16-bit sound with a sample rate and a name that a unit accepts. */
export async function createUnitSound(
  { audioEngine, backupCodec }: Services,
  { audio, name, settings, format = FULL_QUALITY }: UnitSoundRequest,
  options: WorkOptions = {},
): Promise<Sound> {
  const conversions = listConversions(getAudioFormat(audio), format);
  const output =
    conversions.length > 0
      ? await audioEngine.applyEffect(audio, conversions, options)
      : audio;
  const info = {
    name: sanitizeSoundName(name.trim()).trim() || UNNAMED_SOUND,
    settings: remapSettings(settings, {
      startFrame: 0,
      rateRatio: output.sampleRate / audio.sampleRate,
      frameCount: getFrameCount(output),
    }),
  };
  return backupCodec.runSteps(encodeSound(output, info), {
    signal: options.signal,
  });
}
