import { useFocusEffect } from '@react-navigation/native';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FooterBar } from '../../components/FooterBar';
import { IconButton } from '../../components/IconButton';
import { useFocusedDraft } from '../../hooks/useFocusedDraft';
import { useLayout } from '../../hooks/useLayout';
import { useProjectRecord, useProjectSounds } from '../../hooks/useProject';
import { useUnitPadEvents } from '../../hooks/useUnitPadEvents';
import { useWorkflows } from '../../hooks/useWorkflows';
import type { Draft } from '../../music/edits/draft';
import { padName } from '../../music/pads';
import { PADS_JOB } from '../../state/pads/changeUnitPads';
import type { SoundInfos } from '../../state/sounds';
import type { ProjectRecord } from '../../storage/ProjectStore';
import { SPACE } from '../../theme';
import { SOURCE_PROJECT_NUMBER } from '../../workflows/kits/kitSources';
import { Screen } from '../navigation/Screen';
import { ProjectChooser } from '../projects/ProjectChooser';
import { ProjectMenu } from '../projects/ProjectMenu';
import { ProjectPlaceholder } from '../projects/ProjectPlaceholder';
import { ReadFailureNotice } from '../projects/ReadFailureNotice';
import { RestoreSourceSheet } from '../restore/RestoreSourceSheet';
import { EffectBar } from './effects/EffectBar';
import { PadActionBar } from './PadActionBar';
import { PadsNotices } from './PadsNotices';
import { PadWorkspace } from './PadWorkspace';
import { NewKitSheet } from './sheets/NewKitSheet';
import { usePadEditor } from './usePadEditor';
import { useProjectBank, type PadUpload } from './useProjectBank';

interface Props {
  record: ProjectRecord;
  draft: Draft;
}

interface ViewProps extends Props {
  soundInfos: SoundInfos;
}

function ProjectPadsView({
  record,
  draft,
  soundInfos,
}: ViewProps): ReactElement {
  const [upload, setUpload] = useState<PadUpload | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const bank = useProjectBank(record, draft, soundInfos, setUpload);
  const editor = usePadEditor(bank, useLayout().size === 'desktop');
  const { home } = record;
  useUnitPadEvents(home, editor.selection.followPad);

  const footer = (
    <FooterBar>
      <PadsNotices record={record} draft={draft} />
      <View style={styles.footerRow}>
        {home && !bank.blockedReason && (
          <EffectBar editor={editor} home={home} />
        )}
        <PadActionBar editor={editor} isPrimary />
      </View>
    </FooterBar>
  );

  return (
    <Screen
      title="Pads"
      actions={
        <IconButton
          icon={PackagePlus}
          label="Save as a kit or snapshot"
          onPress={() => setIsCapturing(true)}
        />
      }
      scrolls={false}
      footer={footer}
      inlineJobKinds={editor.sheet ? [PADS_JOB] : undefined}
    >
      <PadWorkspace
        editor={editor}
        header={
          <>
            <ProjectChooser actions={<ProjectMenu />} />
            <ReadFailureNotice />
          </>
        }
      />
      {upload && home && (
        <RestoreSourceSheet
          source={upload.source}
          selection={{
            kind: 'parts',
            from: SOURCE_PROJECT_NUMBER,
            to: home.number,
            pads: [upload.pad],
          }}
          title={`Upload a sound to pad ${padName(upload.pad)}`}
          confirmLabel="Upload"
          onClose={() => setUpload(null)}
        />
      )}
      {isCapturing && (
        <NewKitSheet
          initialProjectId={record.id}
          initialGroup={
            editor.selection.pads[0]?.group ?? editor.selection.group
          }
          onClose={() => setIsCapturing(false)}
        />
      )}
    </Screen>
  );
}

const MemoizedPadsView = memo(ProjectPadsView);

function ProjectPads(props: Props): ReactElement {
  // Each tile subscribes to its own sound, so the names need not wait for a render of the screen.
  const soundInfos = useDeferredValue(useProjectSounds());
  return <MemoizedPadsView {...props} soundInfos={soundInfos} />;
}

export function PadsScreen(): ReactElement {
  const record = useProjectRecord();
  const draft = useFocusedDraft();
  useFocusEffect(useWorkflows().prefetchGate.pauseReads);
  // A project that has just been read mounts in time slices, while the link requests its names.
  const hasDraft = useDeferredValue(draft !== null);
  if (record && draft && hasDraft) {
    return <ProjectPads key={record.id} record={record} draft={draft} />;
  }
  return (
    <Screen title="Pads" width="column">
      <ProjectChooser />
      <ProjectPlaceholder purpose="Hear, mute, trim and arrange all 48 pads here." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footerRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
