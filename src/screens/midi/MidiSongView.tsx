import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ListCell } from '../../components/ListCell';
import { LIST_PROPS } from '../../components/listProps';
import { PlayButton } from '../../components/PlayButton';
import { PositionLine } from '../../components/PositionLine';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { usePlaybackPosition } from '../../hooks/usePlayer';
import { MAX_BARS } from '../../music/limits';
import {
  buildAuditionProject,
  getAuditionRange,
  getAuditionTempo,
  synthesizeAuditionSounds,
} from '../../music/midi/buildAudition';
import {
  getPlayedBars,
  type MidiSong,
  type MidiTrack,
} from '../../music/midi/midiSong';
import { formatSignature, ticksToSeconds } from '../../music/time';
import type { MidiPatternRecord } from '../../storage/MidiPatternStore';
import { count, formatTempo } from '../../text/quantities';
import { SPACE } from '../../theme';
import type { Playable } from '../../workflows/playback/Playable';
import { NoteStrip } from './NoteStrip';
import { TrackRow } from './TrackRow';

interface Props {
  pattern: MidiPatternRecord;
  song: MidiSong;
}

/** Draws and auditions a stored pattern, as a whole and by track. */
export function MidiSongView({ pattern, song }: Props): ReactElement {
  const playbackId = `midi/${pattern.id}`;
  const position = usePlaybackPosition(playbackId);
  const range = getAuditionRange(song);
  const tempo = getAuditionTempo(song);
  const isTruncated = getPlayedBars(song).barCount > MAX_BARS;

  function buildPlayable(tracks: readonly MidiTrack[]): Playable {
    return {
      kind: 'passage',
      project: buildAuditionProject(song, tracks),
      passage: { kind: 'scene', scene: 1 },
      sounds: synthesizeAuditionSounds(),
    };
  }

  const header = (
    <View style={styles.header}>
      <Card style={styles.card}>
        <NoteStrip tracks={song.tracks} range={range} height={120}>
          <PositionLine
            position={position}
            length={ticksToSeconds(range.to - range.from, tempo)}
          />
        </NoteStrip>
        <View style={styles.transport}>
          <View style={styles.fill}>
            <Text variant="mono">{`${formatTempo(tempo)} BPM · ${formatSignature(song.signatures[0].signature)} · ${count(pattern.barCount, 'bar')}`}</Text>
            <Text variant="small" tone="soft">
              {isTruncated
                ? `The first ${MAX_BARS} bars, on plain sounds`
                : 'Heard here on plain sounds'}
            </Text>
          </View>
          <PlayButton
            isLooping
            id={playbackId}
            name={pattern.name}
            label="Play"
            load={() => buildPlayable(song.tracks)}
          />
        </View>
      </Card>
      <Section title={count(song.tracks.length, 'track')} />
    </View>
  );

  return (
    <FlashList
      {...LIST_PROPS}
      data={song.tracks}
      ListHeaderComponent={header}
      renderItem={({ item: track, index }) => (
        <ListCell index={index} rowCount={song.tracks.length}>
          <TrackRow
            track={track}
            range={range}
            actions={
              <PlayButton
                isLooping
                id={`${playbackId}/${index}`}
                name={`track ${track.name}`}
                load={() => buildPlayable([track])}
              />
            }
          />
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.m, paddingBottom: SPACE.s },
  card: { gap: SPACE.m },
  transport: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  fill: { flex: 1 },
});
