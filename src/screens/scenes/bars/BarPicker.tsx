import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '../../../components/Card';
import { NoteThumbnail } from '../../../components/NoteThumbnail';
import { THUMBNAIL_MARGIN } from '../../../components/thumbnailPaths';
import type { BarsTarget } from '../../../music/edits/BarsRequest';
import { getTargetBars } from '../../../music/bars/planBars';
import { numbersUpTo } from '../../../music/limits';
import { patternId } from '../../../music/patterns';
import type { Project } from '../../../music/project';
import { getScene } from '../../../music/scenes';
import type { Passage } from '../../../music/timeline';
import { makeStyles, withAlpha } from '../../../theme';

interface Props {
  project: Project;
  target: BarsTarget;
  barIndex: number;
  onSelect: (barIndex: number) => void;
}

const HEIGHT = 104;

function getPassage(project: Project, { scene, group }: BarsTarget): Passage {
  const { patterns, signature } = getScene(project, scene);
  return group
    ? { kind: 'pattern', pattern: patternId(group, patterns[group]), signature }
    : { kind: 'scene', scene };
}

/** The target's notes, divided into bars that a tap selects. Keyboards and screen readers use the stepper below it. */
export function BarPicker({
  project,
  target,
  barIndex,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="well" padding="none">
      <NoteThumbnail
        project={project}
        passage={getPassage(project, target)}
        height={HEIGHT}
      />
      <View aria-hidden style={styles.bars}>
        {numbersUpTo(getTargetBars(project, target)).map((barNumber, index) => (
          <Pressable
            key={barNumber}
            tabIndex={-1}
            onPress={() => onSelect(index)}
            style={[
              styles.bar,
              index > 0 && styles.barLine,
              index === barIndex && styles.selected,
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  bars: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: THUMBNAIL_MARGIN,
    right: THUMBNAIL_MARGIN,
    flexDirection: 'row',
  },
  bar: { flex: 1 },
  barLine: { borderLeftWidth: 1, borderColor: colours.line },
  selected: {
    backgroundColor: withAlpha(colours.accent, 0.18),
    boxShadow: `inset 0 -3px 0 ${colours.accent}`,
  },
}));
