import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import type { PlayTarget } from '../../../hooks/usePlayTarget';
import { getPadReadiness } from '../../../music/chords/padReadiness';
import { getPadSoundName, padAt, padKey, padName } from '../../../music/pads';
import type { PadId } from '../../../types/ids';
import { PadThumbnail } from '../../pads/board/PadThumbnail';
import { formatPadLength } from '../../pads/describePad';

interface Props {
  id: PadId;
  target: PlayTarget;
  onPress: () => void;
}

/** The waveform, or the spoken length, tells apart the slices of one sound, which share its name. */
export function PadChoice({ id, target, onPress }: Props): ReactElement {
  const { record, project, sounds } = target;
  const pad = padAt(project, id);
  const info = sounds[pad.slot];
  const soundName = getPadSoundName(pad, sounds);
  const hasSound = pad.slot > 0;
  const isReady = hasSound && getPadReadiness(project, id, false).isReady;
  return (
    <Card
      padding="s"
      label={spokenName(
        `Pad ${padName(id)}`,
        soundName,
        formatPadLength(pad, info),
        isReady ? 'ready' : undefined,
      )}
      selected={padName(id) === padName(target.pad)}
      disabled={!hasSound}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.row}>
        <Text variant="button" tone={id.group}>
          {padKey(id.pad)}
        </Text>
        <View style={styles.waveform}>
          <PadThumbnail
            owner={record}
            pad={pad}
            info={info}
            minHeight={18}
            tone={id.group}
          />
        </View>
        {isReady && <Icon icon={CircleCheck} tone="good" size={14} />}
      </View>
      {hasSound && (
        <Text variant="small" numberOfLines={1}>
          {soundName}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: '30%', flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  waveform: { flex: 1 },
});
