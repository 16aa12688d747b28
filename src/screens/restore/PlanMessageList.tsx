import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import type { RestorePlan } from '../../music/restore/plan';
import { idOfHome } from '../../storage/ProjectStore';
import { count } from '../../text/quantities';
import { SPACE } from '../../theme';
import type { Serial } from '../../types/ids';

const MAX_LINE_COUNT = 12;

// Replacements come first, so that they are visible without scrolling.
const SECTIONS = [
  {
    key: 'replaced',
    title: 'Replaced, and saved for Undo',
    icon: ArrowLeftRight,
    tone: 'warning',
  },
  {
    key: 'warnings',
    title: 'Before you go on',
    icon: TriangleAlert,
    tone: 'warning',
  },
  { key: 'changes', title: 'What changes', icon: History, tone: 'accent' },
  { key: 'alreadyThere', title: 'Already there', icon: Check, tone: 'good' },
] as const;

function truncateLines(lines: readonly string[]): readonly string[] {
  const hiddenCount = lines.length - MAX_LINE_COUNT;
  return hiddenCount > 1
    ? [...lines.slice(0, MAX_LINE_COUNT), `And ${hiddenCount} more.`]
    : lines;
}

interface Props {
  plan: RestorePlan;
  serial: Serial;
}

export function PlanMessageList({ plan, serial }: Props): ReactElement {
  const views = useAppSelector(state => state.projects.views);
  const stagedEditWarnings = plan.writes.flatMap(({ to }) => {
    const editCount = views[idOfHome({ serial, number: to })]?.editCount;
    return editCount
      ? [
          `Project ${to} has ${count(editCount, 'staged edit')}, which will stay staged.`,
        ]
      : [];
  });
  const messages = {
    ...plan.messages,
    warnings: [...stagedEditWarnings, ...plan.messages.warnings],
  };
  return (
    <>
      {SECTIONS.filter(({ key }) => messages[key].length > 0).map(
        ({ key, title, icon, tone }) => (
          <Section key={key} title={title}>
            {truncateLines(messages[key]).map((line, index) => (
              <View key={index} style={styles.line}>
                <View style={styles.icon}>
                  <Icon icon={icon} tone={tone} size={16} />
                </View>
                <Text style={styles.text}>{line}</Text>
              </View>
            ))}
          </Section>
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.s },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
