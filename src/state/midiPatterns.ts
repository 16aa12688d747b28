import { contentPath } from '../storage/ContentStore';
import type {
  MidiPatternId,
  MidiPatternRecord,
} from '../storage/MidiPatternStore';
import { safeFileName } from '../text/fileNames';
import { timeNow } from '../workflows/stamps';
import type { Thunk } from './store';
import { showToast, toastingFailure } from './toast';

export function renameMidiPattern(id: MidiPatternId, name: string): Thunk {
  return toastingFailure((_dispatch, _getState, { midiPatterns }) =>
    midiPatterns.updateRecord(id, pattern => ({
      ...pattern,
      name: name.trim() || pattern.name,
      updatedAt: timeNow(),
    })),
  );
}

function undoDeletion(pattern: MidiPatternRecord): Thunk {
  return toastingFailure((_dispatch, _getState, { content, midiPatterns }) => {
    // Pressing Undo closes the toast, which starts the sweep of this file.
    content.spare([pattern.content]);
    return midiPatterns.saveRecord({ ...pattern, updatedAt: timeNow() });
  });
}

export function deleteMidiPattern(pattern: MidiPatternRecord): Thunk {
  return toastingFailure(async (dispatch, _getState, context) => {
    await context.midiPatterns.removeRecord(pattern.id);
    dispatch(showToast(`Deleted “${pattern.name}”`, undoDeletion(pattern)));
    context.fileReclaimer.releaseFiles([pattern.content]);
  });
}

export function shareMidiPattern({ name, content }: MidiPatternRecord): Thunk {
  return toastingFailure((_dispatch, _getState, { services }) =>
    services.documents.share(
      contentPath(content),
      safeFileName(`${name}.mid`),
      'audio/midi',
    ),
  );
}
