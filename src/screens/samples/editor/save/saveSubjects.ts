import type { FrameRange } from '../../../../music/frameRange';
import { createClip, getClipAudio } from '../../../../music/sampleEdit/clip';
import {
  buildStemSettings,
  omitPositions,
} from '../../../../music/sampleEdit/outputSettings';
import type { EditableSound } from '../../../../music/sampleEdit/SampleEdit';
import { appendStemName } from '../../../../music/sampleEdit/soundNames';
import { splitMultiSample } from '../../../../music/sampleEdit/splitMultiSample';
import type { ReplaceTarget } from '../../../../workflows/sampleEditor/ReplaceTarget';
import type { StemControls } from '../stems/useStems';
import type { SampleEditor } from '../useSampleEditor';
import type { SaveSubject } from './saveForm';

export function createResultSubject(
  result: EditableSound,
  { edit, plan, isMultiSample }: SampleEditor,
  target: ReplaceTarget | null,
): SaveSubject {
  const frameMap = isMultiSample ? null : plan.parts[0].frameMap;
  return {
    title: 'Save sound',
    sounds: [result],
    // Markers are saved only as pad trims or zones.
    includesEdits: isMultiSample || edit.chop.manualSlices === null,
    replace: target ? { target, frameMap } : undefined,
  };
}

export function createChopSubject(
  result: EditableSound,
  { edit: { rootNote } }: SampleEditor,
  slices: readonly FrameRange[],
): SaveSubject {
  // A loop or a default trim of the whole sound would apply to every slice.
  const sound = { ...result, settings: omitPositions(result.settings) };
  return {
    title: 'Chop to pads',
    sounds: [sound],
    includesEdits: true,
    slices,
    sliceRoots: rootNote === null ? undefined : slices.map(() => rootNote),
  };
}

export function createSplitSubject(result: EditableSound): SaveSubject {
  return {
    title: 'Split into sounds',
    sounds: splitMultiSample(result),
    newKitName: `${result.name} notes`.trim(),
    includesEdits: true,
  };
}

/** The selected stems with the current crop, channel count, sample rate, root note and key, but no other edit. */
export function createStemsSubject(
  { original, edit, plan }: SampleEditor,
  { extraction, selectedStems }: StemControls,
): SaveSubject {
  const settings = {
    ...buildStemSettings(original, edit.clip.range),
    ...(edit.rootNote !== null && { 'sound.rootnote': edit.rootNote }),
  };
  return {
    title: 'Save stems',
    sounds: selectedStems.map(({ name, audio }) => ({
      name: appendStemName(original.name, name),
      audio: getClipAudio({
        ...createClip(audio, extraction?.range.from),
        range: edit.clip.range,
      }),
      settings,
      key: edit.key ?? undefined,
    })),
    newKitName: `${original.name} stems`.trim(),
    includesEdits: false,
    format: { isMono: edit.isMono, maxSampleRate: plan.format.sampleRate },
  };
}
