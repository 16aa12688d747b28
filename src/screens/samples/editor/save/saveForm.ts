import type { ByProject } from '../../../../music/backup';
import {
  findEmptiestPadRun,
  listPadsInNoteOrder,
  type PadRunStart,
  type SliceAssignment,
} from '../../../../music/chop/slicePads';
import type { FrameRange } from '../../../../music/frameRange';
import type { Project } from '../../../../music/project';
import type { EditableSound } from '../../../../music/sampleEdit/SampleEdit';
import {
  getAudioFormat,
  getOutputFormat,
  type AudioFormat,
} from '../../../../music/processing/operations';
import {
  FULL_QUALITY,
  listConversions,
  type UploadFormat,
} from '../../../../music/samples/uploadFormat';
import type { UnitInfo } from '../../../../services/DeviceLink';
import type { Destination } from '../../../../state/sampleEditor/SaveRequest';
import type { Group, ProjectNumber, Slot } from '../../../../types/ids';
import type { MidiPitch } from '../../../../types/units';
import type { ReplaceRequest } from '../../../../workflows/sampleEditor/replaceSound';

/** What the save sheet was opened for. */
export interface SaveSubject {
  title: string;
  sounds: readonly EditableSound[];
  /** True if saving `sounds` leaves no unsaved work in the editor. */
  includesEdits: boolean;
  /** Converts `sounds` as they are saved. */
  format?: UploadFormat;
  /** Defaults to the name of the first sound. */
  newKitName?: string;
  /** Offers Replace in place. */
  replace?: ReplaceRequest;
  /** Puts the sound across pads. */
  slices?: readonly FrameRange[];
  /** One per slice, if the user has set the root. Otherwise the save detects them. */
  sliceRoots?: readonly MidiPitch[];
}

export interface SaveForm extends PadRunStart {
  name: string;
  kind: Destination['kind'];
  firstSlot: Slot;
  kitId: string | null;
  projectNumber: ProjectNumber;
  inMuteGroup: boolean;
}

export function listSubjectFormats({
  sounds,
  format = FULL_QUALITY,
}: SaveSubject): AudioFormat[] {
  return sounds.map(({ audio }) => {
    const input = getAudioFormat(audio);
    return getOutputFormat(input, listConversions(input, format));
  });
}

export function hasZones({ sounds }: SaveSubject): boolean {
  return sounds.some(sound => sound.settings.regions !== undefined);
}

export function needsUnit(kind: Destination['kind']): boolean {
  return kind === 'replace' || kind === 'slots' || kind === 'pads';
}

export function listDestinations(
  { replace, slices, sliceRoots, newKitName }: SaveSubject,
  form: SaveForm,
): Destination[] {
  const { firstSlot, kitId, firstPadIndex, inMuteGroup } = form;
  if (!slices) {
    const others: Destination[] = [
      { kind: 'slots', firstSlot },
      { kind: 'kit', kitId, newKitName },
      { kind: 'files' },
    ];
    return replace ? [{ kind: 'replace', ...replace }, ...others] : others;
  }
  const assignPads = (group: Group, startIndex: number): SliceAssignment => ({
    slices,
    roots: sliceRoots,
    inMuteGroup,
    pads: listPadsInNoteOrder(group).slice(
      startIndex,
      startIndex + slices.length,
    ),
  });
  return [
    {
      kind: 'pads',
      firstSlot,
      projectNumber: form.projectNumber,
      assignment: assignPads(form.group, firstPadIndex),
    },
    { kind: 'slicedKit', assignment: assignPads('A', 0) },
  ];
}

/** The default destination overwrites no sound, and as few pads of the open project as possible. */
export function createSaveForm(
  { sounds, slices, replace }: SaveSubject,
  unit: UnitInfo | null,
  projects: ByProject<Project>,
): SaveForm {
  const projectNumber = unit?.openProject ?? 1;
  const project = projects[projectNumber];
  const padRun =
    project && slices && findEmptiestPadRun(project, slices.length);
  const onlineKind = slices ? 'pads' : 'slots';
  const offlineKind = slices ? 'slicedKit' : 'files';
  return {
    name: sounds[0].name,
    kind: unit ? onlineKind : offlineKind,
    firstSlot: replace?.target.slot ?? 1,
    kitId: null,
    projectNumber,
    group: padRun?.group ?? 'A',
    firstPadIndex: padRun?.firstPadIndex ?? 0,
    inMuteGroup: true,
  };
}
