import { memo, type ReactElement } from 'react';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { compareProjects } from '../../music/compare/compareProjects';
import type { Difference } from '../../music/compare/comparison';
import { padName } from '../../music/pads';
import type { Project } from '../../music/project';
import { count } from '../../text/quantities';

interface Props {
  first: Project;
  second: Project;
  /** Each label ends a sentence, as "on the unit" does. */
  firstLabel: string;
  secondLabel: string;
}

const MAX_LINE_COUNT = 30;

/** A version holds no sounds, and the default description would call them missing. */
function describeDifference(difference: Difference): string {
  return difference.part === 'pad' && difference.fields.includes('sound')
    ? `Pad ${padName(difference.pad)} plays another sound.`
    : difference.description;
}

/** The differences between two versions of one project, a sentence each. */
export const DifferenceList = memo(function DifferenceSection({
  first,
  second,
  firstLabel,
  secondLabel,
}: Props): ReactElement {
  const differences = compareProjects(
    { project: first, sounds: {}, where: firstLabel },
    { project: second, sounds: {}, where: secondLabel },
  );
  const hiddenCount = differences.length - MAX_LINE_COUNT;
  return (
    <Section title="What differs">
      {differences.length === 0 && (
        <Text variant="small">Nothing. Both play the same.</Text>
      )}
      {differences
        .slice(0, MAX_LINE_COUNT)
        .map(describeDifference)
        .map(text => (
          <Text key={text} variant="small">
            {text}
          </Text>
        ))}
      {hiddenCount > 0 && (
        <Text
          variant="small"
          tone="soft"
        >{`and ${count(hiddenCount, 'more difference')}`}</Text>
      )}
    </Section>
  );
});
