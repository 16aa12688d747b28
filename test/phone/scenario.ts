import { fromByteArray } from 'base64-js';
import { createDeviceLink } from '../../drivers/sampler/createDeviceLink';
import { checkProject } from '../../src/formats/project/checkProject';
import { encodeProject } from '../../src/formats/project/encodeProject';
import {
  blankProjectFile,
  openProject,
} from '../../src/formats/project/projectFile';
import { applyChanges } from '../../src/music/edits/applyEdit';
import { changeEvents } from '../../src/music/edits/changes';
import { patternAt } from '../../src/music/patterns';
import { fakeUnit } from '../support/fakeUnit';
import { noiseSound } from '../support/backups/sounds';
import {
  faderPoint,
  note,
  padsWith,
  projectWith,
  scene,
  TARGETS,
} from '../support/projects/builders';

/** Bytes as base64, by what they are. */
export type Outputs = Record<string, string>;

const PROJECT = 2;
const SLOT = 1;
const SOUND = noiseSound(1, { size: 8000 });
const SONG = projectWith({
  pads: padsWith({ A: { 10: { slot: SLOT, trimLength: 4000, pan: 5 } } }),
  patterns: {
    A01: {
      bars: 1,
      events: [note(), faderPoint({ tick: 96 }), note({ tick: 192 })],
    },
  },
  scenes: [scene()],
});

function withFirstNoteMoved(original: Uint8Array) {
  const file = openProject(original);
  const [first] = patternAt(file.project, 'A01').events;
  const moved = note({ tick: 48, pitch: 67 });
  const change = changeEvents(file.project, 'A01', [first], [moved]);
  const edited = applyChanges(file.project, [change])!;
  const target = TARGETS.ep133;
  return checkProject(encodeProject(edited, file, target), {
    target,
    original,
  });
}

/** The app's main job, from the cable and back, in whichever engine runs it. */
export default async function scenario(): Promise<Outputs> {
  const { clock, cable, sampler } = fakeUnit({ splitReplies: true });
  const journal = { isMarked: async () => false, setMarked: async () => {} };
  const link = createDeviceLink({ midi: cable, clock, journal });
  sampler.setProject(
    PROJECT,
    encodeProject(SONG, blankProjectFile(), TARGETS.ep133),
  );

  await clock.run(link.connect());
  await clock.run(link.writeSample(SLOT, SOUND));
  const original = await clock.run(link.readProject(PROJECT));
  const archive = withFirstNoteMoved(original);
  await clock.run(link.write({ project: PROJECT, archive }));
  const readBack = await clock.run(link.readProject(PROJECT));
  const sound = await clock.run(link.readSample(SLOT));

  return {
    'project as read': fromByteArray(original),
    'project as edited': fromByteArray(archive.bytes),
    'project as read back': fromByteArray(readBack),
    'sound as read back': fromByteArray(sound.pcm),
  };
}
