import type { Note } from '../../../src/music/project';
import { stagePlanned } from '../../../src/state/projects/planning';
import { note } from '../../support/projects/builders';
import { add, appWithBeat, setTempo } from './scenario';

/** Each edit makes the commit store its file again. */
const MAX_EDIT_COUNT = 20;

test('an edit staged while a commit stores a file is kept', async () => {
  const app = await appWithBeat();
  await app.stage(setTempo(100));
  const { content } = app.context;
  const putContent = content.put.bind(content);
  const addedNotes: Note[] = [];
  jest.spyOn(content, 'put').mockImplementation(bytes => {
    if (addedNotes.length < MAX_EDIT_COUNT) {
      const addedNote = note({ tick: addedNotes.length, pad: 4 });
      addedNotes.push(addedNote);
      app.running.store.dispatch(stagePlanned(add(addedNote)));
    }
    return putContent(bytes);
  });
  await app.commit();
  expect(app.draft.staged.patterns.A01!.events).toEqual(
    expect.arrayContaining(addedNotes),
  );
});
