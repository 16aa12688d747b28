import { contentPath } from '../storage/ContentStore';
import type {
  MidiPatternId,
  MidiPatternRecord,
} from '../storage/MidiPatternStore';
import { safeFileName } from '../text/fileNames';
import { timeNow } from '../workflows/stamps';
import { offerUndo } from './offerUndo';
import type { Thunk } from './store';
import { toastingFailure } from './toast';

export function renameMidiPattern(id: MidiPatternId, name: string): Thunk {
  return toastingFailure((_dispatch, _getState, { midiPatterns }) =>
    midiPatterns.updateRecord(id, pattern => ({
      ...pattern,
      name: name.trim() || pattern.name,
      updatedAt: timeNow(),
    })),
  );
}

export function deleteMidiPattern(pattern: MidiPatternRecord): Thunk {
  return toastingFailure(async (dispatch, _getState, context) => {
    await context.midiPatterns.removeRecord(pattern.id);
    dispatch(
      offerUndo(`Deleted “${pattern.name}”`, [pattern.content], () =>
        context.midiPatterns.saveRecord({ ...pattern, updatedAt: timeNow() }),
      ),
    );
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
