import { useCallback, useState } from 'react';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useWorkflows } from '../../hooks/useWorkflows';
import type { MidiSong } from '../../music/midi/midiSong';
import type { ReadableFile } from '../../services/FileStore';
import type { Failure } from '../../types/errors';
import type { ContentId } from '../../types/ids';
import type { WorkOptions } from '../../types/work';
import { decodeMidiSong, readMidiBytes } from '../../workflows/midi/midiFiles';

/** A MIDI file that was just picked, or a stored pattern. */
export type MidiSource = { file: ReadableFile } | { content: ContentId };

/** Both fields are null while it loads. */
interface MidiSongState {
  song: MidiSong | null;
  failure: Failure | null;
}

/** Decodes `source`, which is read once, on mount. Unmounting cancels it. */
export function useMidiSong(source: MidiSource): MidiSongState {
  const context = useWorkflows();
  const [initialSource] = useState(source);
  const loadSong = useCallback(
    async ({ signal }: WorkOptions) => {
      const bytes =
        'file' in initialSource
          ? await readMidiBytes(initialSource.file)
          : await context.content.get(initialSource.content);
      return decodeMidiSong(context, bytes, { signal });
    },
    [context, initialSource],
  );

  const { current: song, failure } = useAsyncValue(loadSong);
  return { song, failure };
}
