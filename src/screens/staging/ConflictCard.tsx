import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CompactButton } from '../../components/CompactButton';
import { NoteThumbnail } from '../../components/NoteThumbnail';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../hooks/useStore';
import { buildConflictVersions } from '../../music/edits/conflictVersions';
import type { Draft } from '../../music/edits/draft';
import type { StagedEdit } from '../../music/edits/edit';
import { drop, keepMine } from '../../state/projects/staging';
import { SPACE } from '../../theme';
import { DifferenceList } from './DifferenceList';
import { TakeNotice } from './TakeNotice';

interface Props {
  draft: Draft;
  edit: StagedEdit;
}

const THUMBNAIL_HEIGHT = 88;

/** Both versions of a conflicting edit, each with the button that keeps it. */
export function ConflictCard({ draft, edit }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { theirs, ours, passage } = useMemo(
    () => buildConflictVersions(draft, edit),
    [draft, edit],
  );
  return (
    <>
      <View>
        <Text variant="strong">{edit.title}</Text>
        <Text variant="mono" tone="soft">
          {edit.detail}
        </Text>
      </View>
      <View style={styles.versions}>
        <Section title="On the unit" style={styles.version}>
          <NoteThumbnail
            project={theirs}
            passage={passage}
            height={THUMBNAIL_HEIGHT}
          />
          <CompactButton
            label="Keep the unit’s"
            onPress={() => dispatch(drop(edit.id))}
          />
        </Section>
        <Section title="With your edit" style={styles.version}>
          <NoteThumbnail
            project={ours}
            passage={passage}
            height={THUMBNAIL_HEIGHT}
          />
          <CompactButton
            label="Keep mine"
            onPress={() => dispatch(keepMine(edit.id))}
          />
        </Section>
      </View>
      <TakeNotice draft={draft} edit={edit} unitProject={theirs} />
      <DifferenceList
        first={theirs}
        firstLabel="on the unit"
        second={ours}
        secondLabel="with your edit"
      />
    </>
  );
}

const styles = StyleSheet.create({
  versions: { flexDirection: 'row', gap: SPACE.s },
  version: { flex: 1 },
});
