import { parseSoundInfo } from '../../drivers/sampler/wire/replies';
import { openProject } from '../../src/formats/project/projectFile';
import { BLANK_PROJECT } from '../../src/music/blankProject';
import type { Project } from '../../src/music/project';
import type { Sound } from '../../src/music/sound';
import type { SoundsBySlot } from '../../src/services/AudioEngine';
import { hasCode } from '../../src/types/errors';
import type { Slot } from '../../src/types/ids';
import type { FakeSampler } from '../sampler/FakeSampler';

/** A damaged project decodes as a blank one, which is silent. */
function decodeProject(bytes: Uint8Array): Project {
  try {
    return openProject(bytes).project;
  } catch (error) {
    if (hasCode(error, 'damagedProject')) {
      return BLANK_PROJECT;
    }
    throw error;
  }
}

/** A fake sampler's open project and sounds, in the form that the audio engine takes. */
export class DecodedContents {
  private cachedProject: Project | null = null;

  constructor(private readonly sampler: FakeSampler) {
    sampler.onChange(() => {
      this.cachedProject = null;
    });
  }

  getProject(): Project {
    this.cachedProject ??= decodeProject(this.sampler.openProjectBytes());
    return this.cachedProject;
  }

  getSounds(slots: readonly Slot[]): SoundsBySlot {
    const soundBank = this.sampler.unit.sounds;
    const sounds = new Map<Slot, Sound>();
    for (const slot of slots) {
      const sound = soundBank.get(slot);
      if (sound) {
        const info = parseSoundInfo(
          soundBank.describe(sound),
          sound.pcm.length,
        );
        sounds.set(slot, { ...info, pcm: sound.pcm });
      }
    }
    return sounds;
  }
}
