import { useFocusEffect } from '@react-navigation/native';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import {
  useMemo,
  memo,
  useDeferredValue,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { FooterBar } from '../../components/FooterBar';
import { IconButton } from '../../components/IconButton';
import { useFocusedDraft } from '../../hooks/useFocusedDraft';
import { useLayout } from '../../hooks/useLayout';
import { useProjectRecord, useProjectSounds } from '../../hooks/useProject';
import { useAppSelector } from '../../hooks/useStore';
import { useUnitPadEvents } from '../../hooks/useUnitPadEvents';
import { useWorkflows } from '../../hooks/useWorkflows';
import { padName } from '../../music/pads';
import { PADS_JOB } from '../../state/pads/changeUnitPads';
import type { SoundInfos } from '../../state/sounds';
import { idOfHome } from '../../storage/ProjectStore';
import { SPACE } from '../../theme';
import { SOURCE_PROJECT_NUMBER } from '../../workflows/kits/kitSources';
import { Screen } from '../navigation/Screen';
import { ProjectChooser } from '../projects/ProjectChooser';
import { ProjectMenu } from '../projects/ProjectMenu';
import { ReadFailureNotice } from '../projects/ReadFailureNotice';
import { RestoreSourceSheet } from '../restore/RestoreSourceSheet';
import { EffectBar } from './effects/EffectBar';
import { PadActionBar } from './PadActionBar';
import { PadsNotices } from './PadsNotices';
import { PadsPlaceholder } from './PadsPlaceholder';
import { PadWorkspace } from './PadWorkspace';
import { NewKitSheet } from './sheets/NewKitSheet';
import { usePadEditor, type PadEditor } from './usePadEditor';
import {
  useProjectBank,
  type BankProject,
  type PadUpload,
} from './useProjectBank';
import { useRequestedPad } from './useRequestedPad';

interface ViewProps {
  project: BankProject | null;
  soundInfos: SoundInfos;
}

function PadsFooter({
  project,
  editor,
}: {
  project: BankProject | null;
  editor: PadEditor;
}): ReactElement {
  const { home } = editor.bank.owner;
  return (
    <FooterBar>
      {project && <PadsNotices record={project.record} draft={project.draft} />}
      <View style={styles.footerRow}>
        {home && !editor.bank.blockedReason && (
          <EffectBar editor={editor} home={home} />
        )}
        <PadActionBar editor={editor} isPrimary />
      </View>
    </FooterBar>
  );
}

/** The board stays mounted without a project and between projects, so that mounting it never delays a read. */
function PadsView({ project, soundInfos }: ViewProps): ReactElement {
  const [upload, setUpload] = useState<PadUpload | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const bank = useProjectBank(project, soundInfos, setUpload);
  const editor = usePadEditor(bank, useLayout().size === 'desktop');
  useUnitPadEvents(project && bank.owner.home, editor.selection.followPad);
  if (upload && idOfHome(upload.home) !== bank.id) {
    setUpload(null);
  }
  useRequestedPad(editor, project !== null);

  return (
    <Screen
      title="Pads"
      actions={
        project && (
          <IconButton
            icon={PackagePlus}
            label="Save as a kit or snapshot"
            onPress={() => setIsCapturing(true)}
          />
        )
      }
      scrolls={false}
      footer={
        bank.status !== 'notChosen' && (
          <PadsFooter key={bank.id} project={project} editor={editor} />
        )
      }
      inlineJobKinds={editor.sheet ? [PADS_JOB] : undefined}
      hasFixedControls
    >
      <PadWorkspace
        editor={editor}
        header={
          <>
            <ProjectChooser actions={<ProjectMenu key={bank.id} />} />
            <ReadFailureNotice />
          </>
        }
        overlay={!project && <PadsPlaceholder />}
      />
      {upload && (
        <RestoreSourceSheet
          source={upload.source}
          selection={{
            kind: 'parts',
            from: SOURCE_PROJECT_NUMBER,
            to: upload.home.number,
            pads: [upload.pad],
          }}
          title={`Upload a sound to pad ${padName(upload.pad)}`}
          confirmLabel="Upload"
          onClose={() => setUpload(null)}
        />
      )}
      {isCapturing && (
        <NewKitSheet
          initialProjectId={bank.id}
          initialGroup={
            editor.selection.pads[0]?.group ?? editor.selection.group
          }
          onClose={() => setIsCapturing(false)}
        />
      )}
    </Screen>
  );
}

const MemoizedPadsView = memo(PadsView);

/** Frozen while the project is being read. Each tile subscribes to its own sound, so a new name need not render the screen. */
function useSettledSounds(
  projectId: string | undefined,
  isReading: boolean,
): SoundInfos {
  const soundInfos = useProjectSounds();
  const [settled, setSettled] = useState({ projectId, soundInfos });
  const isOutdated = !isReading && settled.soundInfos !== soundInfos;
  if (isOutdated || settled.projectId !== projectId) {
    setSettled({ projectId, soundInfos });
  }
  return settled.soundInfos;
}

export function PadsScreen(): ReactElement {
  const record = useProjectRecord();
  const draft = useFocusedDraft();
  useFocusEffect(useWorkflows().prefetchGate.pauseReads);
  // A project that has just been read renders in time slices, while the link requests its names.
  const hasDraft = useDeferredValue(draft !== null);
  const isReading = useDeferredValue(
    useAppSelector(
      ({ projects }) => projects.readingId === projects.chosen?.id,
    ),
  );
  const project = useMemo(
    () => (record && draft && hasDraft ? { record, draft, isReading } : null),
    [record, draft, hasDraft, isReading],
  );
  const soundInfos = useSettledSounds(record?.id, isReading);
  return <MemoizedPadsView project={project} soundInfos={soundInfos} />;
}

const styles = StyleSheet.create({
  footerRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
