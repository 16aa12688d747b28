import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlayButton } from '../../components/PlayButton';
import { Row } from '../../components/Row';
import { spokenName } from '../../components/spokenName';
import { Waveform } from '../../components/Waveform';
import { useSoundPeaks } from '../../hooks/useSoundPeaks';
import { useUnitSoundPeaks } from '../../hooks/useUnitSoundPeaks';
import { useWorkflows } from '../../hooks/useWorkflows';
import { formatSoundLength } from '../../music/sound';
import type { WorkOptions } from '../../types/work';
import type { Playable } from '../../workflows/playback/Playable';
import type { CatalogSound } from '../../workflows/sounds/soundCatalogs';

interface Props {
  sound: CatalogSound;
  onPress: () => void;
}

export function CatalogSoundRow({ sound, onPress }: Props): ReactElement {
  const { sounds } = useWorkflows();
  const { title, info, unitSlot } = sound;
  const audioPeaks = useSoundPeaks(sound);
  const unitPeaks = useUnitSoundPeaks(unitSlot?.serial, unitSlot?.slot ?? 0);
  const length = info ? formatSoundLength(info) : 'Reading…';

  async function loadPlayable(options: WorkOptions): Promise<Playable> {
    return {
      kind: 'sound',
      sound: await sounds.get(await sound.load(options)),
    };
  }

  return (
    <Row
      label={spokenName(`Use ${title}`, length)}
      title={title}
      detail={length}
      detailVariant="mono"
      onPress={onPress}
      trailing={
        <Waveform
          peaks={unitSlot ? unitPeaks : audioPeaks}
          height={32}
          style={styles.waveform}
        />
      }
      actions={
        <PlayButton
          id={`picker/${sound.id}`}
          name={title}
          load={loadPlayable}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  waveform: { width: '32%' },
});
