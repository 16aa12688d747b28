import { contentPath } from '../../storage/ContentStore';
import {
  getMidiPatternTable,
  type MidiPatternRecord,
} from '../../storage/MidiPatternStore';
import { safeFileName } from '../../text/fileNames';
import { timeNow } from '../../workflows/stamps';
import type { Thunk } from '../store';
import { showToast, toastingFailure } from '../toast';
import { midiPatternsLoaded } from './slice';

export function loadMidiPatterns(): Thunk {
  return async (dispatch, _getState, { records }) => {
    dispatch(midiPatternsLoaded(await getMidiPatternTable(records).all()));
  };
}

function writeMidiPattern(pattern: MidiPatternRecord): Thunk {
  return toastingFailure(async (dispatch, _getState, { records }) => {
    const table = getMidiPatternTable(records);
    await records.write([table.put({ ...pattern, updatedAt: timeNow() })]);
    await dispatch(loadMidiPatterns());
  });
}

export function renameMidiPattern(
  pattern: MidiPatternRecord,
  name: string,
): Thunk {
  return writeMidiPattern({ ...pattern, name: name.trim() || pattern.name });
}

export function deleteMidiPattern(pattern: MidiPatternRecord): Thunk {
  return toastingFailure(
    async (dispatch, _getState, { fileReclaimer, records }) => {
      await records.write([getMidiPatternTable(records).remove(pattern.id)]);
      await dispatch(loadMidiPatterns());
      dispatch(
        showToast(`Deleted “${pattern.name}”`, writeMidiPattern(pattern)),
      );
      fileReclaimer.releaseFiles([pattern.content]);
    },
  );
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
