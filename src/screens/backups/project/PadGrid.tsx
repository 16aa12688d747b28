import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { CardGrid } from '../../../components/CardGrid';
import { Checkbox } from '../../../components/Checkbox';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import { Waveform } from '../../../components/Waveform';
import { usePlaybackState, usePlayer } from '../../../hooks/usePlayer';
import type { ItemSelection } from '../../../hooks/useSelection';
import { useSoundPeaks } from '../../../hooks/useSoundPeaks';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { formatSlot } from '../../../music/backup';
import {
  isSupertone,
  PAD_NUMBERS,
  padAt,
  padKey,
  padName,
} from '../../../music/pads';
import type { Pad } from '../../../music/project';
import { formatSoundLength } from '../../../music/sound';
import { SPACE } from '../../../theme';
import type { Group, PadId } from '../../../types/ids';
import type { StatusLabel } from '../describeBackup';
import {
  ABSENCE_LABELS,
  findSoundEntry,
  type SoundEntry,
} from '../detail/soundEntries';
import { getPlaybackId, type ProjectSource } from './ProjectSource';

const WAVEFORM_HEIGHT = 32;

interface TileProps {
  source: ProjectSource;
  padId: PadId;
  soundEntries: readonly SoundEntry[];
}

function getPadCaption(pad: Pad, entry: SoundEntry): StatusLabel {
  if (pad.slot === 0) {
    return { text: 'Empty', tone: 'soft' };
  }
  if (isSupertone(pad)) {
    return { text: 'Supertone', tone: 'text' };
  }
  return entry.stored
    ? { text: entry.name || formatSlot(entry.slot), tone: 'text' }
    : ABSENCE_LABELS[entry.reason];
}

function PadTile({ source, padId, soundEntries }: TileProps): ReactElement {
  const { projectSounds, services } = useWorkflows();
  const player = usePlayer();
  const { project, backup } = source;
  const pad = padAt(project, padId);
  const entry = findSoundEntry(soundEntries, pad.slot);
  const peaks = useSoundPeaks(entry.stored);
  const title = `Pad ${padName(padId)}`;
  const playbackId = getPlaybackId(source, title);
  const isPlaying = usePlaybackState(playbackId).status !== 'idle';
  const caption = getPadCaption(pad, entry);

  function playPad(): void {
    services.host.haptic();
    player.play(playbackId, async () => {
      const owner = { home: null, sounds: backup.record.sounds };
      const sounds = await projectSounds.loadCached(owner, [pad.slot]);
      return { kind: 'pad', project, pad: padId, sounds };
    });
  }

  const content = (
    <>
      <View style={styles.tileHeader}>
        <Text variant="strong" tone={padId.group}>
          {padKey(padId.pad)}
        </Text>
        {entry.stored && (
          <Text variant="mono" tone="soft">
            {formatSoundLength(entry.stored.info)}
          </Text>
        )}
      </View>
      <View style={styles.waveform}>
        {entry.stored && (
          <Waveform peaks={peaks} height={WAVEFORM_HEIGHT} tone={padId.group} />
        )}
      </View>
      <Text variant="small" tone={caption.tone} numberOfLines={1}>
        {caption.text}
      </Text>
    </>
  );
  return entry.stored || isSupertone(pad) ? (
    <Card
      padding="s"
      label={spokenName(title, caption.text)}
      selected={isPlaying}
      onPress={playPad}
    >
      {content}
    </Card>
  ) : (
    <Card padding="s" variant="dashed" style={styles.silentTile}>
      {content}
    </Card>
  );
}

interface Props extends Omit<TileProps, 'padId'> {
  group: Group;
  selection: ItemSelection<Group>;
}

/** One group's pads. Each can be auditioned; they are selected for a restore together. */
export function PadGrid({
  group,
  selection,
  ...tileProps
}: Props): ReactElement {
  return (
    <View>
      <Checkbox
        label={`Select the pads of group ${group}`}
        checked={selection.items.includes(group)}
        onChange={() => selection.toggleItem(group)}
      />
      <CardGrid style={styles.grid}>
        {PAD_NUMBERS.map(pad => (
          <PadTile key={pad} padId={{ group, pad }} {...tileProps} />
        ))}
      </CardGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginVertical: 0 },
  silentTile: { alignItems: 'stretch' },
  tileHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  waveform: { height: WAVEFORM_HEIGHT, marginVertical: SPACE.xs },
});
