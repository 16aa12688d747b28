import type { FloatAudio } from '../../music/floatAudio';
import { buildPeakLevels, type PeakLevels } from '../../music/peakLevels';
import type { AudioOperation } from '../../music/processing/operations';
import { getClipAudio } from '../../music/sampleEdit/clip';
import type { RenderPlan } from '../../music/sampleEdit/renderPlan';
import type { AudioEngine } from '../../services/AudioEngine';
import type { WorkOptions } from '../../types/work';
import type { Context } from '../Context';

export interface RenderedEdit {
  plan: RenderPlan;
  audio: FloatAudio;
  levels: PeakLevels;
}

/** A mono part is copied to both channels of a stereo result. */
function joinParts(
  { format, parts }: RenderPlan,
  outputs: readonly FloatAudio[],
): FloatAudio {
  const channels = Array.from(
    { length: format.channelCount },
    (_, channelIndex) => {
      const samples = new Float32Array(format.frameCount);
      outputs.forEach((output, index) =>
        samples.set(
          output.channels[channelIndex] ?? output.channels[0],
          parts[index].outputRange.from,
        ),
      );
      return samples;
    },
  );
  return { sampleRate: format.sampleRate, channels };
}

/** The result of `plan`. The source audio is never modified. */
export async function renderAudio(
  audioEngine: AudioEngine,
  plan: RenderPlan,
  { signal, onProgress }: WorkOptions = {},
): Promise<FloatAudio> {
  const finalOperations: AudioOperation[] = plan.isNormalized
    ? [{ kind: 'normalize' }]
    : [];
  const isSinglePart = plan.parts.length === 1;
  const stageCount = isSinglePart
    ? 1
    : plan.parts.length + finalOperations.length;
  const runStage = async (
    stageIndex: number,
    audio: FloatAudio,
    operations: AudioOperation[],
  ): Promise<FloatAudio> =>
    operations.length === 0
      ? audio
      : audioEngine.applyEffect(audio, operations, {
          signal,
          onProgress: fraction =>
            onProgress?.((stageIndex + fraction) / stageCount),
        });

  if (isSinglePart) {
    // One call lets the engine normalize its intermediate result in place.
    const [{ clip, operations }] = plan.parts;
    return runStage(0, getClipAudio(clip), [...operations, ...finalOperations]);
  }
  const outputs: FloatAudio[] = [];
  for (const [index, { clip, operations }] of plan.parts.entries()) {
    outputs.push(await runStage(index, getClipAudio(clip), operations));
  }
  return runStage(outputs.length, joinParts(plan, outputs), finalOperations);
}

export async function renderEdit(
  { services }: Context,
  plan: RenderPlan,
  options: WorkOptions = {},
): Promise<RenderedEdit> {
  const audio = await renderAudio(services.audioEngine, plan, options);
  const levels = await services.backupCodec.runSteps(buildPeakLevels(audio), {
    signal: options.signal,
  });
  return { plan, audio, levels };
}
