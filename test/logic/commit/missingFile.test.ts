import { contentPath } from '../../../src/storage/ContentStore';
import { archiveOf } from '../../support/projects/builders';
import {
  appWithBeat,
  BEAT,
  KICK,
  move,
  projectOnUnit,
  SNARE,
} from './scenario';

test.each([
  ['unchanged', BEAT.tempo],
  ['changed', 140],
])(
  'staged edits outlive the loss of the stored project, with the unit %s',
  async (_, tempo) => {
    const app = await appWithBeat();
    await app.stage(move(SNARE, 120));
    await app.services.files.remove(contentPath(app.record.content));
    app.sampler.setProject(1, archiveOf({ ...BEAT, tempo }));

    await app.reload();
    await app.commit();

    expect(projectOnUnit(app)).toMatchObject({
      tempo,
      patterns: { A01: { events: [KICK, { ...SNARE, tick: 120 }] } },
    });
  },
);
