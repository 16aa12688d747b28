import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { Stem } from '../../../storage/BounceRecord';
import { SPACE } from '../../../theme';
import { getStemTitle } from '../../../workflows/bounce/stemNames';
import { hasUsableTake } from '../../../workflows/bounce/takes/saveTake';
import { WARNING_TEXT } from '../bounceText';
import { StemPlayer } from '../StemPlayer';

interface Props extends ComponentProps<typeof StemPlayer> {
  nextStem: Stem | undefined;
}

function describeNextStep(stem: Stem, nextStem: Stem | undefined): string {
  if (!hasUsableTake(stem)) {
    return 'This pass is still to record. Stop the unit, then press Retake.';
  }
  return nextStem
    ? `Take saved. Next is ${getStemTitle(nextStem)}: leave the unit stopped, and arm it.`
    : 'Take saved. For a retake, stop the unit first.';
}

/** The saved take of the current pass, with advice on each of its warnings. */
export function TakeReview({ nextStem, ...props }: Props): ReactElement {
  const { warnings } = props.stem;
  return (
    <>
      <Card variant="well" padding="s" style={styles.card}>
        <StemPlayer {...props} />
      </Card>
      {warnings.length > 0 && (
        <Notice
          tone="warning"
          message={warnings
            .map(warning => WARNING_TEXT[warning].advice)
            .join(' ')}
        />
      )}
      <Text aria-live="polite">{describeNextStep(props.stem, nextStem)}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingRight: SPACE.m },
});
