import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupPicker } from '../../../components/GroupPicker';
import { ListCell } from '../../../components/ListCell';
import { LIST_PROPS } from '../../../components/listProps';
import type { Option } from '../../../components/Option';
import { Segmented } from '../../../components/Segmented';
import { slotsUsed } from '../../../music/pads';
import { listRecordedPatterns } from '../../../music/patterns';
import type { Project } from '../../../music/project';
import { SPACE } from '../../../theme';
import { GROUPS, type Group } from '../../../types/ids';
import { BACKUP_KIND_NAMES } from '../describeBackup';
import { BackupInfoCard } from '../detail/BackupInfoCard';
import { BackupMenu } from '../detail/BackupMenu';
import { DamageNotice } from '../detail/DamageNotice';
import { DetailPage, useHasInspector } from '../detail/DetailPage';
import { RestoreBar } from '../detail/RestoreBar';
import { findSoundEntry, listSoundEntries } from '../detail/soundEntries';
import { MissingSoundsNotice } from './MissingSoundsNotice';
import { MixCard } from './MixCard';
import { PadGrid } from './PadGrid';
import { ProjectActions } from './ProjectActions';
import type { ProjectSource } from './ProjectSource';
import { usePartList, type PartTab } from './usePartList';
import { usePartSelection } from './usePartSelection';

const TABS: Option<PartTab>[] = [
  { value: 'patterns', label: 'Patterns' },
  { value: 'pads', label: 'Pads' },
  { value: 'scenes', label: 'Scenes' },
  { value: 'sounds', label: 'Sounds' },
];

interface Props {
  source: ProjectSource;
  initialTab: PartTab;
}

/** The first group with a recorded pattern, or else the first with a sound. */
function findInitialGroup(project: Project): Group {
  return (
    GROUPS.find(group => listRecordedPatterns(project, group).length > 0) ??
    GROUPS.find(group => project.pads[group].some(pad => pad.slot > 0)) ??
    'A'
  );
}

/** One project of a backup, whose parts can be auditioned and selected for a restore. */
export function ProjectPage({ source, initialTab }: Props): ReactElement {
  const { summary, backup, project, number } = source;
  const hasInspector = useHasInspector();
  const [group, setGroup] = useState(() => findInitialGroup(project));
  const [chosenTab, setChosenTab] = useState(initialTab);
  // The inspector always shows the pads, so they need no tab beside it.
  const tabs = TABS.filter(({ value }) => value !== 'pads' || !hasInspector);
  const tab = hasInspector && chosenTab === 'pads' ? 'patterns' : chosenTab;
  const selection = usePartSelection(number);
  const soundEntries = useMemo(() => {
    const entries = listSoundEntries(backup.record);
    return slotsUsed(project).map(slot => findSoundEntry(entries, slot));
  }, [backup, project]);
  const { heading, rows } = usePartList({
    source,
    tab,
    group,
    soundEntries,
    selection,
  });

  const isWholeBackup =
    summary.kind === 'project' && summary.projectNumbers.length === 1;
  const infoCard = <BackupInfoCard summary={summary} />;
  const isTabGrouped = tab === 'patterns' || tab === 'pads';
  const groupPicker = <GroupPicker value={group} onChange={setGroup} />;
  const padGrid = (
    <PadGrid
      source={source}
      group={group}
      soundEntries={soundEntries}
      selection={selection.groups}
    />
  );
  const header = (
    <View style={styles.header}>
      <MixCard source={source} />
      <ProjectActions source={source} />
      <DamageNotice summary={summary} />
      <MissingSoundsNotice soundEntries={soundEntries} />
      <Segmented
        label="Parts of the project"
        options={tabs}
        value={tab}
        onChange={setChosenTab}
      />
      {isTabGrouped && groupPicker}
      {tab === 'pads' ? padGrid : heading}
    </View>
  );

  return (
    <DetailPage
      title={`Project ${number}`}
      subtitle={isWholeBackup ? BACKUP_KIND_NAMES.project : undefined}
      parent={isWholeBackup ? undefined : { kind: 'backup', id: summary.id }}
      actions={isWholeBackup && <BackupMenu summary={summary} />}
      inspector={
        hasInspector && (
          <>
            {infoCard}
            {padGrid}
            {!isTabGrouped && groupPicker}
          </>
        )
      }
      footer={
        <RestoreBar
          summary={summary}
          subject={selection.subject}
          selection={selection.restoreSelection}
          onClear={selection.clearSelection}
        />
      }
    >
      <FlashList
        {...LIST_PROPS}
        data={rows}
        keyExtractor={row => `${tab} ${row.id}`}
        getItemType={() => tab}
        renderItem={({ item, index }) => (
          <ListCell index={index} rowCount={rows.length}>
            {item.element}
          </ListCell>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={isWholeBackup && !hasInspector ? infoCard : null}
        ListFooterComponentStyle={styles.footer}
      />
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.s, paddingBottom: SPACE.s },
  footer: { paddingTop: SPACE.m },
});
