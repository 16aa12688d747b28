import ListChecks from 'lucide-react-native/icons/list-checks';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Divider, RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useAppSelector } from '../../hooks/useStore';
import type { Draft } from '../../music/edits/draft';
import { count } from '../../text/quantities';
import { CurrentToast } from '../navigation/CurrentToast';
import { ConflictCard } from './ConflictCard';
import { EditRow } from './EditRow';

interface Props {
  draft: Draft;
  onClose: () => void;
}

/** A longer list is virtualised, in a sheet of fixed height. */
const MAX_PLAIN_ROW_COUNT = 8;

/** Resolves conflicts one at a time, since each choice can settle later ones, then lists the edits. */
export function ReviewSheet({ draft, onClose }: Props): ReactElement {
  const toast = useAppSelector(state => state.toast);
  const [initialToastId] = useState(toast.id);
  // The sheet covers the screen's own toast, which offers to undo a drop.
  const footer = toast.shown && toast.id !== initialToastId && <CurrentToast />;
  const { conflicts } = draft;
  if (conflicts.length > 0) {
    return (
      <Sheet
        visible
        onClose={onClose}
        title="Also changed on the unit"
        subtitle={`${count(conflicts.length, 'choice')} to make before committing`}
        footer={footer}
      >
        <ConflictCard draft={draft} edit={conflicts[0]} />
      </Sheet>
    );
  }
  const edits = [...draft.edits].reverse();
  const isVirtualised = edits.length > MAX_PLAIN_ROW_COUNT;
  return (
    <Sheet
      visible
      onClose={onClose}
      title="Review"
      subtitle="Newest first. None of this is on the unit yet."
      scrolls={!isVirtualised}
      footer={footer}
    >
      {edits.length === 0 && (
        <EmptyState
          icon={ListChecks}
          title="Nothing is staged"
          message="Edits that you make gather here until you commit them."
        />
      )}
      {edits.length > 0 && !isVirtualised && (
        <RowGroup>
          {edits.map(edit => (
            <EditRow key={edit.id} edit={edit} />
          ))}
        </RowGroup>
      )}
      {isVirtualised && (
        <Card padding="none" style={styles.list}>
          <FlashList
            data={edits}
            keyExtractor={edit => edit.id}
            renderItem={({ item }) => <EditRow edit={item} />}
            ItemSeparatorComponent={Divider}
          />
        </Card>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
});
