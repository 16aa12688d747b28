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
import { ALL_PADS } from '../../src/music/pads';
import type { Sound } from '../../src/music/sound';
import { engine } from '../support/audio/renders';
import { buildPak, openBytes, readAllSounds } from '../support/backups/files';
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

async function importBackup() {
  const archive = encodeProject(SONG, blankProjectFile(), TARGETS.ep133);
  const { backups } = await openBytes(
    buildPak({ [PROJECT]: archive }, { [SLOT]: SOUND }),
  );
  const { sounds } = await readAllSounds(backups[0]);
  return { archive: backups[0].projects[PROJECT]!.bytes, sound: sounds[SLOT] };
}

/** Returns the left channel as 16-bit PCM, because engines may round `Math` functions differently. */
async function renderScene(archive: Uint8Array, sound: Sound) {
  const stream = engine.render({
    project: openProject(archive).project,
    passage: { kind: 'scene', scene: 1 },
    sounds: new Map([[SLOT, sound]]),
    pads: ALL_PADS,
    sampleRate: 48000,
    output: 'speaker',
    ending: { kind: 'cut' },
  });
  const block = await stream.read(96000);
  const pcm = Int16Array.from(block!.left, sample =>
    Math.round(sample * 32767),
  );
  if (!pcm.some(Boolean)) {
    throw new Error('The rendered scene is silent.');
  }
  return new Uint8Array(pcm.buffer);
}

/** The app's main job, from the cable and back, in whichever engine runs it. */
export default async function scenario(): Promise<Outputs> {
  const { clock, cable, sampler } = fakeUnit({ splitReplies: true });
  const journal = { isMarked: async () => false, setMarked: async () => {} };
  const link = createDeviceLink({ midi: cable, clock, journal });
  const imported = await importBackup();
  sampler.setProject(PROJECT, imported.archive);

  await clock.run(link.connect());
  await clock.run(link.writeSample(SLOT, imported.sound));
  const original = await clock.run(link.readProject(PROJECT));
  const archive = withFirstNoteMoved(original);
  await clock.run(link.write({ project: PROJECT, archive }));
  const readBack = await clock.run(link.readProject(PROJECT));
  const sound = await clock.run(link.readSample(SLOT));

  return {
    'project as imported': fromByteArray(imported.archive),
    'project as read': fromByteArray(original),
    'project as edited': fromByteArray(archive.bytes),
    'project as read back': fromByteArray(readBack),
    'sound as read back': fromByteArray(sound.pcm),
    'scene as rendered': fromByteArray(await renderScene(readBack, sound)),
  };
}
