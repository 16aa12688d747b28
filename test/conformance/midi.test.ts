import { parseMidi } from 'midi-file';
import { readdirSync } from 'node:fs';
import { BLANK_PROJECT } from '../../src/music/blankProject';
import { applyEdit } from '../../src/music/edits/applyEdit';
import { getLastBar } from '../../src/music/midi/midiSong';
import { planMidiImport } from '../../src/music/midi/planMidiImport';
import { suggestMapping } from '../../src/music/midi/trackMapping';
import { decodeMidi } from '../support/midiFiles';
import { archiveOf, checkedArchiveOf } from '../support/projects/builders';
import { fixturePath, readFixture } from './fixtures';

const FILE_NAMES = readdirSync(fixturePath('midi')).filter(name =>
  name.endsWith('.mid'),
);

/** Each Note On with its unrounded tick, ordered by track, channel and time. */
function listExpectedNotes(bytes: Uint8Array) {
  const { header, tracks } = parseMidi(bytes);
  return tracks.flatMap(events => {
    let fileTick = 0;
    return events
      .map(event => {
        fileTick += event.deltaTime;
        return { ...event, tick: (fileTick * 96) / header.ticksPerBeat };
      })
      .filter(event => event.type === 'noteOn')
      .sort((a, b) => a.channel - b.channel);
  });
}

const readMidiFixture = (name: string) => readFixture(`midi/${name}`);
const hasNotes = (name: string) =>
  listExpectedNotes(readMidiFixture(name)).length > 0;

test.each(FILE_NAMES.filter(name => !hasNotes(name)))(
  '%s is reported as having no notes',
  name => {
    expect(() => decodeMidi(readMidiFixture(name))).toThrow(
      'This MIDI file has no notes.',
    );
  },
);

describe.each(FILE_NAMES.filter(hasNotes))('%s', name => {
  const bytes = readMidiFixture(name);

  test('has every note within half a tick', () => {
    const expectedNotes = listExpectedNotes(bytes);
    const notes = decodeMidi(bytes).tracks.flatMap(track => track.notes);
    const tickErrors = notes.map(({ tick }, index) =>
      Math.abs(tick - expectedNotes[index].tick),
    );
    expect(notes.map(({ pitch, velocity }) => [pitch, velocity])).toEqual(
      expectedNotes.map(({ noteNumber, velocity }) => [noteNumber, velocity]),
    );
    expect(Math.max(...tickErrors)).toBeLessThanOrEqual(0.5);
  });

  test('imports into a project that passes the checks', () => {
    const song = decodeMidi(bytes);
    const { edit } = planMidiImport(BLANK_PROJECT, {
      name,
      song,
      tracks: song.tracks.map(track => ({
        track,
        mapping: suggestMapping(track, new Array(12).fill(null)),
      })),
      bars: { firstBar: 1, barCount: Math.min(getLastBar(song), 99) },
      sceneNumber: 1,
      group: 'A',
      keepsNotes: true,
      adoptsTiming: true,
    });
    expect(() =>
      checkedArchiveOf(archiveOf(applyEdit(BLANK_PROJECT, edit))),
    ).not.toThrow();
  });
});
