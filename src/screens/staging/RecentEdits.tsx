import { memo, type ReactElement } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useDraft } from '../../hooks/useProject';
import { EditRow } from './EditRow';

const MAX_ROW_COUNT = 5;

/** The latest staged edits, newest first, for the desktop inspector. */
export const RecentEdits = memo(function RecentEditsSection(): ReactElement {
  const edits = useDraft()?.edits ?? [];
  const recentEdits = edits.slice(-MAX_ROW_COUNT).reverse();
  const hiddenCount = edits.length - recentEdits.length;
  return (
    <Section title="Staged">
      {edits.length === 0 ? (
        <Text variant="small" tone="soft">
          Your edits gather here. The unit stays as it is until you commit them.
        </Text>
      ) : (
        <RowGroup>
          {recentEdits.map(edit => (
            <EditRow key={edit.id} edit={edit} />
          ))}
        </RowGroup>
      )}
      {hiddenCount > 0 && (
        <Text
          variant="small"
          tone="soft"
        >{`and ${hiddenCount} more under review`}</Text>
      )}
    </Section>
  );
});
