import type { TakeRecorder } from './bounce/takes/TakeRecorder';
import type { CoreContext } from './CoreContext';
import type { Instrument } from './play/Instrument';
import type { NoteAudition } from './preview/NoteAudition';
import type { Preview } from './preview/Preview';
import type { SampleRecorder } from './samples/SampleRecorder';
import type { SyncEngine } from './sync/SyncEngine';

/** The argument of every workflow: `CoreContext` and the objects that are constructed from it. */
export interface Context extends CoreContext {
  takeRecorder: TakeRecorder;
  sampleRecorder: SampleRecorder;
  preview: Preview;
  noteAudition: NoteAudition;
  instrument: Instrument;
  /** Null where `services.sync` is. */
  sync: SyncEngine | null;
}
