import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { BounceRecord } from '../../../storage/BounceRecord';
import { formatDuration } from '../../../text/quantities';
import { SPACE, type Tone } from '../../../theme';
import type { TakeStatus } from '../../../workflows/bounce/takes/TakeRecorder';
import { BOUNCE_SAMPLE_RATE } from '../../../workflows/bounce/WavFileWriter';

interface Props {
  record: BounceRecord;
  /** Null before the take is armed. */
  status: TakeStatus | null;
  needsManualSceneChanges: boolean;
}

interface Prompt {
  title: string;
  instruction: string;
  tone: Tone;
}

/** What the user selects on the unit before starting it. */
function getStartPassageName({
  record: { passage },
  needsManualSceneChanges,
}: Props): string {
  if (passage.kind === 'scene') {
    return `Scene ${passage.scene}`;
  }
  return needsManualSceneChanges ? 'the opening scene' : 'the song';
}

function getPrompt(props: Props, isPastEnd: boolean): Prompt {
  const { status } = props;
  const { home } = props.record;
  const passageName = getStartPassageName(props);
  switch (status?.phase) {
    case undefined:
      return {
        title: 'Ready',
        instruction: `Stop the unit and choose ${passageName} of Project ${home?.number} on it. Then press Arm.`,
        tone: 'soft',
      };
    case 'preparing':
      return {
        title: 'Getting ready',
        instruction: 'Leave the unit stopped for a moment.',
        tone: 'soft',
      };
    case 'armed':
    case 'overdue':
      return {
        title: 'Armed',
        instruction: `Play ${passageName} on the unit. Recording starts with it.`,
        tone: 'warning',
      };
    case 'recording': {
      const stopAction = status.isManual
        ? 'Stop the unit and press End take'
        : 'Stop the unit';
      return {
        title: 'Recording',
        instruction: `${stopAction} ${isPastEnd ? 'now' : 'after the last bar'}.`,
        tone: 'bad',
      };
    }
    case 'finishing':
      return {
        title: 'Finishing',
        instruction: 'Letting the sound ring out.',
        tone: 'good',
      };
  }
}

export function TakePrompt(props: Props): ReactElement {
  const { record, status } = props;
  const duration = record.frameCount / BOUNCE_SAMPLE_RATE;
  const elapsed = status?.elapsed ?? 0;
  const { title, instruction, tone } = getPrompt(props, elapsed >= duration);
  useAnnouncement(`${title}. ${instruction}`);
  return (
    <>
      <Card variant="well" style={styles.card}>
        <View style={styles.header}>
          <Icon icon={CircleDot} tone={tone} size={22} />
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          <Text
            variant="mono"
            tone="soft"
          >{`${formatDuration(elapsed)} / ${formatDuration(duration)}`}</Text>
        </View>
        <ProgressBar label="This pass" value={elapsed / duration} tone={tone} />
        <Text aria-live="polite">{instruction}</Text>
      </Card>
      {status?.phase === 'overdue' && (
        <Notice
          tone="warning"
          title="No Start from the unit"
          message="It sends Start only when set to send clock: press SHIFT + ERASE, type 102 and press ENTER, then play again. Or record a manual take, and line it up later."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  title: { flex: 1 },
});
