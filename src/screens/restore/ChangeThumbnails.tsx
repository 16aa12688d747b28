import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { NoteThumbnail } from '../../components/NoteThumbnail';
import { Text } from '../../components/Text';
import { hasMusic, type ByProject } from '../../music/backup';
import { findBusiestScene } from '../../music/findBusiestScene';
import type { Project } from '../../music/project';
import type {
  Placement,
  ProjectWrite,
  RestorePlan,
} from '../../music/restore/plan';
import type { Passage } from '../../music/timeline';
import { SPACE } from '../../theme';

const MAX_ROW_COUNT = 2;
const THUMBNAIL_HEIGHT = 44;

interface PassageChange {
  label: string;
  passage: Passage;
  /** Defaults to `passage`. */
  previousPassage?: Passage;
  outcome: Placement<unknown>['outcome'];
}

function listPassageChanges(
  write: ProjectWrite,
  before: Project | undefined,
): PassageChange[] {
  if (write.base !== 'unit') {
    const outcome = before && hasMusic(before) ? 'replaces' : 'added';
    return [
      {
        label: `Project ${write.to}`,
        passage: {
          kind: 'scene',
          scene: findBusiestScene(write.result),
        },
        previousPassage: before && {
          kind: 'scene',
          scene: findBusiestScene(before),
        },
        outcome,
      },
    ];
  }
  const changes = [
    ...write.patterns.map(({ to, outcome }): PassageChange => ({
      label: to,
      passage: { kind: 'pattern', pattern: to },
      outcome,
    })),
    ...write.scenes.map(({ to, outcome }): PassageChange => ({
      label: `Scene ${to}`,
      passage: { kind: 'scene', scene: to },
      outcome,
    })),
  ];
  return changes.filter(({ outcome }) => outcome !== 'alreadyThere');
}

interface Props {
  plan: RestorePlan;
  /** The unit's projects before the restore. */
  projects: ByProject<Project>;
}

/** Draws the notes before and after a small restore. A larger one is described in text only. */
export function ChangeThumbnails({
  plan,
  projects,
}: Props): ReactElement | null {
  if (plan.writes.length !== 1) {
    return null;
  }
  const [write] = plan.writes;
  const before = projects[write.to];
  const changes = listPassageChanges(write, before);
  if (changes.length === 0 || changes.length > MAX_ROW_COUNT) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {changes.map(({ label, passage, previousPassage, outcome }, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.side}>
            <Text variant="small" tone="soft">{`${label} now`}</Text>
            {before && outcome === 'replaces' ? (
              <NoteThumbnail
                project={before}
                passage={previousPassage ?? passage}
                height={THUMBNAIL_HEIGHT}
              />
            ) : (
              <Card variant="dashed" padding="none" style={styles.cell}>
                <Text variant="small" tone="soft">
                  Empty
                </Text>
              </Card>
            )}
          </View>
          <View style={styles.cell}>
            <Icon icon={ArrowRight} tone="soft" size={16} />
          </View>
          <View style={styles.side}>
            <Text variant="small" tone="soft">
              Afterwards
            </Text>
            <NoteThumbnail
              project={write.result}
              passage={passage}
              height={THUMBNAIL_HEIGHT}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.s, paddingTop: 12 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.s },
  side: { flex: 1, gap: SPACE.xs },
  cell: { height: THUMBNAIL_HEIGHT, justifyContent: 'center' },
});
