import type { ReactElement } from 'react';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { formatSlot } from '../../../music/backup';
import { padName } from '../../../music/pads';
import type { ProjectPad } from '../../../music/restore/plan';
import { capitalize, formatNames } from '../../../text/sentences';
import type { ProjectNumber, Slot } from '../../../types/ids';
import { sortDistinct } from '../../../types/numbers';

interface Props {
  pads: readonly ProjectPad[];
  copySlots?: readonly Slot[];
  isUsageKnown: boolean;
}

/** The pads that play one sound or several, and the other slots that hold the same audio. */
export function SampleUsage({
  pads,
  copySlots = [],
  isUsageKnown,
}: Props): ReactElement {
  const projects = sortDistinct(pads.map(({ project }) => project));

  function formatPads(number: ProjectNumber): string {
    const names = pads
      .filter(({ project }) => project === number)
      .map(({ pad }) => padName(pad));
    return capitalize(formatNames('pad', names));
  }

  return (
    <>
      <Section title="Used by">
        {projects.length > 0 ? (
          <RowGroup>
            {projects.map(number => (
              <Row
                key={number}
                title={`Project ${number}`}
                detail={formatPads(number)}
              />
            ))}
          </RowGroup>
        ) : (
          <Text tone="soft">
            {isUsageKnown
              ? 'No pad in any project.'
              : 'No pad in the projects read so far.'}
          </Text>
        )}
      </Section>
      {copySlots.length > 0 && (
        <Section title="Duplicates">
          <Text tone="soft">{`The same audio is in ${formatNames('slot', copySlots.map(formatSlot))}.`}</Text>
        </Section>
      )}
    </>
  );
}
