import { useEffect, useEffectEvent, useId, useState } from 'react';
import { usePlaybackState, usePlayer } from '../../../hooks/usePlayer';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { getFrameCount, type FloatAudio } from '../../../music/floatAudio';
import type { FrameRange } from '../../../music/frameRange';
import type { Frames } from '../../../types/units';
import type { SampleEditor } from './useSampleEditor';

export type Version = 'before' | 'after';

export interface EditorPlayback {
  /** The player ids of the whole sound and of `playRange`. */
  id: string;
  rangeId: string;
  version: Version;
  /** The audio of `version`. */
  audio: FloatAudio | null;
  isPlaying: boolean;
  isLooping: boolean;
  setVersion(version: Version): void;
  setIsLooping(isLooping: boolean): void;
  togglePlayback(): void;
  playFrom(frame: Frames): void;
  /** Plays `range` of the result once. */
  playRange(range: FrameRange): void;
  /** Null unless the whole sound is playing. */
  getPlayingFrame(): Frames | null;
}

/** `selection` limits playback of the result. */
export function useEditorPlayback(
  { original, edit, rendered }: SampleEditor,
  selection: FrameRange | null,
): EditorPlayback {
  const id = useId();
  const rangeId = useId();
  const { player } = useWorkflows();
  const controls = usePlayer();
  const isPlaying = usePlaybackState(id).status !== 'idle';
  const [isLooping, setIsLooping] = useState(false);
  // Storing the edit makes any further change switch back to the result.
  const [comparedEdit, setComparedEdit] = useState<typeof edit | null>(null);
  const version = comparedEdit === edit ? 'before' : 'after';
  const audio =
    version === 'before' ? original.audio : (rendered.latest?.audio ?? null);

  function playFrom(frame: Frames): void {
    if (!audio) {
      return;
    }
    const range = (version === 'after' && selection) || {
      from: 0,
      to: getFrameCount(audio),
    };
    const startFrame =
      frame >= range.from && frame < range.to ? frame : range.from;
    controls.play(id, () => ({ kind: 'audio', audio, range }), {
      isLooping,
      position: startFrame / audio.sampleRate,
    });
  }

  function getPlayingFrame(): Frames | null {
    const position = player.getPosition(id);
    return audio && position !== null
      ? Math.round(position * audio.sampleRate)
      : null;
  }

  const continuePlayback = useEffectEvent(() => {
    const frame = getPlayingFrame();
    if (frame !== null) {
      playFrom(frame);
    }
  });
  useEffect(
    () => continuePlayback(),
    [audio, isLooping, selection?.from, selection?.to],
  );

  return {
    id,
    rangeId,
    version,
    audio,
    isPlaying,
    isLooping,
    setVersion: value => setComparedEdit(value === 'before' ? edit : null),
    setIsLooping,
    togglePlayback: () => (isPlaying ? controls.stop() : playFrom(0)),
    playFrom,
    playRange(range) {
      const result = rendered.current;
      if (result) {
        setComparedEdit(null);
        controls.play(rangeId, () => ({
          kind: 'audio',
          audio: result.audio,
          range,
        }));
      }
    },
    getPlayingFrame,
  };
}
