import { version } from '../../../package.json';
import {
  listPadTracks,
  listSceneMarkers,
  listSignatureChanges,
  type Score,
} from '../../music/score';
import { FOUR_FOUR } from '../../music/time';
import { buildTimeline, type Timeline } from '../../music/timeline';
import type { Group } from '../../types/ids';
import {
  buildAudioClip,
  buildNoteClip,
  toBeats,
  type AudioTrack,
} from './clips';
import { buildDocument, buildElement, escapeXml } from './xml';

const MASTER_CHANNEL_ID = 'masterChannel';
const SIGNATURE_ID = 'timeSignature';
const TRACK_COLOURS: Record<Group, string> = {
  A: '#ff8a4c',
  B: '#ffd25e',
  C: '#5bd1c8',
  D: '#a99bff',
};

interface Track {
  id: string;
  name: string;
  group: Group | null;
  contentType: 'audio' | 'notes';
  clip: string;
}

function listTracks(
  score: Score,
  timeline: Timeline,
  audioTracks: readonly AudioTrack[],
): Track[] {
  const stemTracks = audioTracks.map((track, index): Track => ({
    id: `audio${index}`,
    name: track.name,
    group: track.group,
    contentType: 'audio',
    clip: buildAudioClip(track, score.project.tempo),
  }));
  const noteTracks = listPadTracks(score, timeline).map(
    (track, index): Track => ({
      id: `notes${index}`,
      name: `${track.name} notes`,
      group: track.pad.group,
      contentType: 'notes',
      clip: buildNoteClip(track, timeline.length),
    }),
  );
  return [...stemTracks, ...noteTracks];
}

/** Unity gain and centre pan, so that the stems sum to the mix. */
function buildChannel(attributes: Record<string, string>): string {
  return buildElement('Channel', { audioChannels: 2, ...attributes }, [
    buildElement('Pan', { unit: 'normalized', min: 0, max: 1, value: 0.5 }),
    buildElement('Volume', { unit: 'linear', min: 0, max: 2, value: 1 }),
  ]);
}

function buildStructure(tracks: readonly Track[]): string {
  const trackElements = tracks.map(({ id, name, group, contentType }) => {
    const color = group ? TRACK_COLOURS[group] : undefined;
    return buildElement(
      'Track',
      { id, name, color, contentType, loaded: true },
      [buildChannel({ role: 'regular', destination: MASTER_CHANNEL_ID })],
    );
  });
  const master = buildElement(
    'Track',
    { id: 'master', name: 'Master', contentType: 'audio notes', loaded: true },
    [buildChannel({ id: MASTER_CHANNEL_ID, role: 'master' })],
  );
  return buildElement('Structure', {}, [...trackElements, master]);
}

function buildArrangement(
  { project }: Score,
  timeline: Timeline,
  tracks: readonly Track[],
): string {
  const lanes = tracks.map(({ id, clip }) =>
    buildElement('Lanes', { track: id }, [buildElement('Clips', {}, [clip])]),
  );
  const markers = listSceneMarkers(project, timeline).map(({ tick, name }) =>
    buildElement('Marker', { name, time: toBeats(tick) }),
  );
  const signaturePoints = listSignatureChanges(timeline).map(
    ({ tick, signature }) =>
      buildElement('TimeSignaturePoint', { time: toBeats(tick), ...signature }),
  );
  return buildElement('Arrangement', {}, [
    buildElement('Lanes', { timeUnit: 'beats' }, lanes),
    // The schema forbids an empty marker list.
    ...(markers.length > 0
      ? [buildElement('Markers', { timeUnit: 'beats' }, markers)]
      : []),
    buildElement('TimeSignatureAutomation', { timeUnit: 'beats' }, [
      buildElement('Target', { parameter: SIGNATURE_ID }),
      ...signaturePoints,
    ]),
  ]);
}

/** The XML entries of a DAWproject 1.0 archive, by entry name. The caller adds the audio entries. */
export function buildDawProject(
  score: Score,
  audioTracks: readonly AudioTrack[],
): Record<string, string> {
  const timeline = buildTimeline(score.project, score.passage);
  const tracks = listTracks(score, timeline, audioTracks);
  const firstSignature = timeline.sections[0]?.signature ?? FOUR_FOUR;
  const project = buildElement('Project', { version: '1.0' }, [
    buildElement('Application', { name: 'Padloft', version }),
    buildElement('Transport', {}, [
      buildElement('Tempo', { unit: 'bpm', value: score.project.tempo }),
      buildElement('TimeSignature', { id: SIGNATURE_ID, ...firstSignature }),
    ]),
    buildStructure(tracks),
    buildArrangement(score, timeline, tracks),
  ]);
  const metadata = buildElement('MetaData', {}, [
    buildElement('Title', {}, [escapeXml(score.title)]),
  ]);
  return {
    'metadata.xml': buildDocument(metadata),
    'project.xml': buildDocument(project),
  };
}
