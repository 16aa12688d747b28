import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCell } from '../../../components/ListCell';
import { LIST_PROPS } from '../../../components/listProps';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { useSelection } from '../../../hooks/useSelection';
import { formatSoundLabel } from '../../../music/backup';
import type { BackupSummary } from '../../../storage/BackupStore';
import { count } from '../../../text/quantities';
import { matchesQuery } from '../../../text/search';
import { SPACE } from '../../../theme';
import type { Slot } from '../../../types/ids';
import type { LoadedBackup } from '../../../workflows/backups/loadBackup';
import { BACKUP_KIND_NAMES } from '../describeBackup';
import { BackupInfoCard } from '../detail/BackupInfoCard';
import { BackupMenu } from '../detail/BackupMenu';
import { DamageNotice } from '../detail/DamageNotice';
import { DetailPage, useHasInspector } from '../detail/DetailPage';
import { RestoreBar } from '../detail/RestoreBar';
import { SelectionHeader } from '../detail/SelectionHeader';
import { listSoundEntries } from '../detail/soundEntries';
import { SoundRow } from '../detail/SoundRow';
import { useLibraryNavigation } from '../useLibraryNavigation';
import { ProjectGrid } from './ProjectGrid';

interface Props {
  summary: BackupSummary;
  backup: LoadedBackup;
  initialQuery: string;
}

/** The projects and sounds of a system backup. */
export function SystemPage({
  summary,
  backup,
  initialQuery,
}: Props): ReactElement {
  const { openDetail } = useLibraryNavigation();
  const hasInspector = useHasInspector();
  const [query, setQuery] = useState(initialQuery);
  const selection = useSelection<Slot>();
  const entries = useMemo(
    () =>
      listSoundEntries(backup.record).filter(({ slot, name }) =>
        matchesQuery(formatSoundLabel(slot, name), query),
      ),
    [backup, query],
  );
  const storedSlots = entries
    .filter(entry => entry.stored)
    .map(entry => entry.slot);

  const overview = (
    <>
      {!hasInspector && <BackupInfoCard summary={summary} />}
      <DamageNotice summary={summary} />
      <ProjectGrid
        projects={backup.contents.projects}
        onOpen={projectNumber =>
          openDetail({ kind: 'backup', id: summary.id, projectNumber })
        }
      />
    </>
  );
  const inspector = (
    <>
      <BackupInfoCard summary={summary} />
      <BackupMenu summary={summary} isExpanded />
    </>
  );
  const footer =
    selection.items.length > 0 ? (
      <RestoreBar
        summary={summary}
        subject={count(selection.items.length, 'sound')}
        selection={{ kind: 'sounds', sounds: selection.items }}
        onClear={() => selection.setItems([])}
      />
    ) : (
      <RestoreBar
        summary={summary}
        subject="everything"
        selection={{ kind: 'everything' }}
      />
    );

  return (
    <DetailPage
      title={summary.name}
      subtitle={BACKUP_KIND_NAMES[summary.kind]}
      actions={!hasInspector && <BackupMenu summary={summary} />}
      inspector={hasInspector && inspector}
      footer={footer}
    >
      <SearchField
        label="Find a sound in this backup"
        value={query}
        onChange={setQuery}
      />
      <FlashList
        {...LIST_PROPS}
        data={entries}
        keyExtractor={entry => String(entry.slot)}
        renderItem={({ item, index }) => (
          <ListCell index={index} rowCount={entries.length}>
            <SoundRow
              backupId={summary.id}
              entry={item}
              selection={selection}
            />
          </ListCell>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {query === '' && overview}
            <SelectionHeader
              title={count(entries.length, 'sound')}
              items={storedSlots}
              selection={selection}
            />
          </View>
        }
        ListEmptyComponent={
          <Text tone="soft">
            {query
              ? 'No sound has that name or number.'
              : 'This backup has no sounds.'}
          </Text>
        }
      />
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.m, paddingVertical: SPACE.s },
});
