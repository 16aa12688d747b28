import type { UnitFiles } from '../../../src/services/DeviceLink';
import type { Runner } from '../Connection';
import { waitForMemory } from './memory';
import { changePad, readPad } from './pads';
import { openProject, readInfo, readProject, writeProject } from './projects';
import {
  auditionSound,
  describeSound,
  listSounds,
  readSound,
  readStaleSettings,
  readWaveform,
} from './readSounds';
import {
  changeSound,
  deleteSound,
  finishSound,
  writeSound,
} from './writeSounds';

/** Each call is one job of the queue behind `run`. */
export function unitFiles(run: Runner): UnitFiles {
  const runWrite: Runner = (job, signal) =>
    run(async link => {
      await link.guard.beforeWrite();
      return job(link);
    }, signal);

  return {
    info: () => run(readInfo),
    waitForMemory: (requiredBytes, signal) =>
      run(link => waitForMemory(link, requiredBytes, signal), signal),
    readProject: (project, options = {}) =>
      run(link => readProject(link, project, options), options.signal),
    listSamples: () => run(listSounds),
    describeSample: sound => run(link => describeSound(link, sound)),
    readStaleSettings: slot => run(link => readStaleSettings(link, slot)),
    readSample: (slot, options = {}) =>
      run(link => readSound(link, slot, options), options.signal),
    readWaveform: (slot, sound, points) =>
      run(link => readWaveform(link, slot, sound, points)),
    auditionSample: slot => run(link => auditionSound(link, slot)),
    readPad: (project, pad) => run(link => readPad(link, project, pad)),

    write: (stagedSet, options = {}) =>
      runWrite(link => writeProject(link, stagedSet, options), options.signal),
    openProject: project => runWrite(link => openProject(link, project)),
    writeSample: (slot, sound, options = {}) =>
      runWrite(link => writeSound(link, slot, sound, options), options.signal),
    finishSample: (slot, sound) =>
      runWrite(link => finishSound(link, slot, sound)),
    changeSample: (slot, changes) =>
      runWrite(link => changeSound(link, slot, changes)),
    deleteSample: slot => runWrite(link => deleteSound(link, slot)),
    changePad: (project, pad, values) =>
      runWrite(link => changePad(link, project, pad, values)),
  };
}
