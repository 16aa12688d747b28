import type { FloatAudio } from '../../music/floatAudio';
import { buildPeakLevels, type PeakLevels } from '../../music/peakLevels';
import type { AudioOperation } from '../../music/processing/operations';
import { getClipAudio } from '../../music/sampleEdit/clip';
import type { RenderPlan } from '../../music/sampleEdit/renderPlan';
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
  if (outputs.length === 1) {
    return outputs[0];
  }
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

export async function renderEdit(
  { services }: Context,
  plan: RenderPlan,
  { signal, onProgress }: WorkOptions = {},
): Promise<RenderedEdit> {
  const stageCount = plan.parts.length + (plan.isNormalized ? 1 : 0);
  const runStage = async (
    stageIndex: number,
    audio: FloatAudio,
    operations: AudioOperation[],
  ): Promise<FloatAudio> =>
    operations.length === 0
      ? audio
      : services.audioEngine.applyEffect(audio, operations, {
          signal,
          onProgress: fraction =>
            onProgress?.((stageIndex + fraction) / stageCount),
        });

  const outputs: FloatAudio[] = [];
  for (const [index, { clip, operations }] of plan.parts.entries()) {
    outputs.push(await runStage(index, getClipAudio(clip), operations));
  }
  const audio = await runStage(
    outputs.length,
    joinParts(plan, outputs),
    plan.isNormalized ? [{ kind: 'normalize' }] : [],
  );
  const levels = await services.backupCodec.runSteps(buildPeakLevels(audio), {
    signal,
  });
  return { plan, audio, levels };
}
