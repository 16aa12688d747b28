import { useMemo, useState } from 'react';
import { useProjectSounds } from '../../hooks/useProject';
import { useAppSelector } from '../../hooks/useStore';
import { scenesOf } from '../../music/blankProject';
import type { MidiSong, MidiTrack } from '../../music/midi/midiSong';
import {
  planMidiImport,
  type MidiImport,
  type MidiImportPlan,
} from '../../music/midi/planMidiImport';
import { suggestBars } from '../../music/midi/suggestBars';
import {
  suggestMapping,
  suggestTracks,
  type PadSoundNames,
  type TrackMapping,
} from '../../music/midi/trackMapping';
import { getPadSoundName } from '../../music/pads';
import { listRecordedPatterns } from '../../music/patterns';
import type { Project } from '../../music/project';
import { toFailure, type Failure } from '../../types/errors';
import { GROUPS } from '../../types/ids';
import { toggleItem } from '../../types/toggleItem';

type ImportOptions = Omit<MidiImport, 'name' | 'song' | 'tracks'>;

export interface MidiImportForm {
  request: MidiImport;
  /** Null if `failure` is set. */
  plan: MidiImportPlan | null;
  failure: Failure | null;
  soundNames: PadSoundNames;
  changeOptions(changes: Partial<ImportOptions>): void;
  toggleTrack(track: MidiTrack): void;
  changeMapping(track: MidiTrack, mapping: TrackMapping): void;
}

/** The choices for importing `song` into `project`, starting at the editor's scene and group. */
export function useMidiImport(
  name: string,
  song: MidiSong,
  project: Project,
): MidiImportForm {
  const editor = useAppSelector(state => state.editor);
  const sounds = useProjectSounds();
  const [selectedTracks, setSelectedTracks] = useState(() =>
    suggestTracks(song, editor.group),
  );
  const [customMappings, setCustomMappings] = useState(
    new Map<MidiTrack, TrackMapping>(),
  );
  const [options, setOptions] = useState((): ImportOptions => ({
    sceneNumber: Math.min(editor.scene, scenesOf(project).length),
    group: editor.group,
    bars: suggestBars(song, selectedTracks),
    keepsNotes: true,
    adoptsTiming: GROUPS.every(
      group => listRecordedPatterns(project, group).length === 0,
    ),
  }));

  const pads = project.pads[options.group];
  const soundNames = useMemo(
    () => pads.map(pad => (pad.slot > 0 ? getPadSoundName(pad, sounds) : null)),
    [pads, sounds],
  );
  const tracks = useMemo(
    () =>
      selectedTracks.map(track => ({
        track,
        mapping: customMappings.get(track) ?? suggestMapping(track, soundNames),
      })),
    [selectedTracks, customMappings, soundNames],
  );
  const result = useMemo(() => {
    const request = { ...options, name, song, tracks };
    try {
      return { request, plan: planMidiImport(project, request), failure: null };
    } catch (error) {
      return { request, plan: null, failure: toFailure(error) };
    }
  }, [name, options, project, song, tracks]);

  return {
    ...result,
    soundNames,
    changeOptions: changes => setOptions({ ...options, ...changes }),
    toggleTrack: track => setSelectedTracks(toggleItem(selectedTracks, track)),
    changeMapping: (track, mapping) =>
      setCustomMappings(new Map(customMappings).set(track, mapping)),
  };
}
