import type { Model } from '../../src/types/ids';
import type { UnitContents } from '../sampler/contents';
import { HOUSE_WITH_SUPERTONE, LIVE_DUB } from './projects/ep40Only';
import { folkDance } from './projects/folkDance';
import { HOUSE } from './projects/house';
import { LO_FI } from './projects/loFi';
import { encodeScore } from './score/encodeScore';
import type { Score } from './score/Score';
import { demoSound } from './sounds/buildSound';
import { LIBRARY } from './sounds/library';

const SCORES: Record<Model, Score[]> = {
  ep133: [LO_FI, HOUSE, folkDance('harp')],
  ep40: [LO_FI, HOUSE_WITH_SUPERTONE, folkDance('concert harp'), LIVE_DUB],
  ep1320: [LO_FI, HOUSE, folkDance('concert harp')],
};

/** Projects from slot 1 on, and the sounds that their pads hold. */
export function demoContents(model: Model): UnitContents {
  const contents: UnitContents = { projects: {}, sounds: {} };
  SCORES[model].forEach((score, index) => {
    contents.projects[index + 1] = encodeScore(score, model);
    const pads = Object.values(score.pads).flatMap(kit => Object.values(kit));
    for (const { sound } of pads) {
      if (sound !== 'supertone') {
        contents.sounds[LIBRARY[sound].slot] = demoSound(sound);
      }
    }
  });
  return contents;
}
