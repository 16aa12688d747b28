import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlayButton } from '../../components/PlayButton';
import { Row } from '../../components/Row';
import { spokenName } from '../../components/spokenName';
import { Waveform } from '../../components/Waveform';
import { useSoundPeaks } from '../../hooks/useSoundPeaks';
import { useWorkflows } from '../../hooks/useWorkflows';
import type { StoredSound } from '../../storage/SoundStore';
import type { WorkOptions } from '../../types/work';
import type { Playable } from '../../workflows/playback/Playable';
import type { CatalogSound } from '../../workflows/sounds/soundCatalogs';
import { formatSoundLength } from '../backups/detail/describeSound';

interface Props {
  sound: CatalogSound;
  onPress: () => void;
}

export function CatalogSoundRow({ sound, onPress }: Props): ReactElement {
  const { sounds } = useWorkflows();
  const [loadedSound, setLoadedSound] = useRecyclingState<StoredSound | null>(
    null,
    [sound.id],
  );
  const peaks = useSoundPeaks(
    loadedSound?.info.crc === sound.info?.crc ? loadedSound : sound,
  );
  const length = sound.info ? formatSoundLength(sound.info) : 'Reading…';

  async function loadPlayable(options: WorkOptions): Promise<Playable> {
    const storedSound = await sound.load(options);
    setLoadedSound(storedSound);
    return { kind: 'sound', sound: await sounds.get(storedSound) };
  }

  return (
    <Row
      label={spokenName(`Use ${sound.title}`, length)}
      title={sound.title}
      detail={length}
      detailVariant="mono"
      onPress={onPress}
      trailing={<Waveform peaks={peaks} height={32} style={styles.waveform} />}
      actions={
        <PlayButton
          id={`picker/${sound.id}`}
          name={sound.title}
          load={loadPlayable}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  waveform: { width: '32%' },
});
