import { useEffect, useState } from 'react';
import { useWorkflows } from '../../hooks/useWorkflows';
import type { MidiSong } from '../../music/midi/midiSong';
import type { ReadableFile } from '../../services/FileStore';
import { toFailure, type Failure } from '../../types/errors';
import type { ContentId } from '../../types/ids';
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
  const [state, setState] = useState<MidiSongState>({
    song: null,
    failure: null,
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const bytesRead =
      'file' in initialSource
        ? readMidiBytes(initialSource.file)
        : context.content.get(initialSource.content);
    bytesRead
      .then(bytes => decodeMidiSong(context, bytes, { signal }))
      .then(
        song => setState({ song, failure: null }),
        error =>
          !signal.aborted &&
          setState({ song: null, failure: toFailure(error) }),
      );
    return () => controller.abort();
  }, [context, initialSource]);

  return state;
}
