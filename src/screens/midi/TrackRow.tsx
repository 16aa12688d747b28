import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import type { MidiTrack, TickRange } from '../../music/midi/midiSong';
import { count } from '../../text/quantities';
import { NoteStrip } from './NoteStrip';

interface Props extends Pick<
  ComponentProps<typeof Row>,
  'checked' | 'onPress' | 'actions'
> {
  track: MidiTrack;
  range: TickRange;
}

export function TrackRow({ track, range, ...rowProps }: Props): ReactElement {
  const tracks = useMemo(() => [track], [track]);
  return (
    <Row
      title={track.name}
      detail={count(track.notes.length, 'note')}
      detailVariant="mono"
      trailing={
        <NoteStrip
          tracks={tracks}
          range={range}
          height={32}
          style={styles.strip}
        />
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  strip: { width: '42%' },
});
