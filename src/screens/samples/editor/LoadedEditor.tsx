import { useState, type ReactElement } from 'react';
import type { Action } from '../../../components/Button';
import { UnfinishedRestoreNotice } from '../../../components/UnfinishedRestoreNotice';
import { formatSoundLabel, UNNAMED_SOUND } from '../../../music/backup';
import type { SaveResult } from '../../../state/sampleEditor/SaveRequest';
import { count } from '../../../text/quantities';
import type { LoadedSource } from '../../../workflows/sampleEditor/loadSource';
import { Screen } from '../../navigation/Screen';
import { EditorFooter } from './EditorFooter';
import { EditorLayout } from './EditorLayout';
import type { SaveSubject } from './save/saveForm';
import { SaveSheet } from './save/SaveSheet';
import {
  createChopSubject,
  createResultSubject,
  createSplitSubject,
  createStemsSubject,
} from './save/saveSubjects';
import { ToolPanel } from './ToolPanel';
import { UnsavedWorkGuard } from './UnsavedWorkGuard';
import { useWorkspace } from './useWorkspace';

export function LoadedEditor({
  sound,
  replaceTarget,
}: LoadedSource): ReactElement {
  const workspace = useWorkspace(sound);
  const { editor, crop, chop, savedChop, stems, tool } = workspace;
  const { result } = editor;
  const [subject, setSubject] = useState<SaveSubject | null>(null);
  const name = sound.name || UNNAMED_SOUND;
  const isStemMix = editor.edit.stemNames.length > 0;

  function openChopSheet(): void {
    setSubject(result && createChopSubject(result, editor, chop.slices));
  }

  function getMainAction(): Action {
    if (crop.selection) {
      return { label: 'Apply crop', onPress: crop.applyCrop };
    }
    if (tool === 'stems' && !editor.isMultiSample && !isStemMix) {
      const stemCount = stems.selectedStems.length;
      return stems.extraction
        ? {
            label: `Save ${count(stemCount, 'stem')}`,
            disabled: stemCount === 0,
            onPress: () => setSubject(createStemsSubject(editor, stems)),
          }
        : {
            label: 'Extract stems',
            busy: stems.isBusy,
            onPress: stems.extract,
          };
    }
    if (tool === 'chop' && !editor.isMultiSample) {
      return (
        savedChop?.nextAction ?? {
          label: 'Chop to pads',
          disabled: !result || chop.slices.length === 0,
          onPress: openChopSheet,
        }
      );
    }
    return {
      label: 'Save',
      disabled: !result,
      onPress: () =>
        setSubject(
          result && createResultSubject(result, editor, replaceTarget),
        ),
    };
  }

  function handleSaved(saved: SaveSubject, saveResult: SaveResult): void {
    workspace.recordSave(saveResult);
    if (saved.includesEdits) {
      editor.markSaved();
    }
    if (tool === 'stems' || isStemMix) {
      stems.markSaved();
    }
    setSubject(current => (current === saved ? null : current));
  }

  return (
    <Screen
      title="Sample Editor"
      subtitle={
        replaceTarget ? formatSoundLabel(replaceTarget.slot, sound.name) : name
      }
      scrolls={false}
      hasFixedControls
      footer={
        <EditorFooter
          editor={editor}
          format={crop.format}
          mainAction={getMainAction()}
        />
      }
    >
      <EditorLayout workspace={workspace}>
        {!subject && <UnfinishedRestoreNotice />}
        <ToolPanel
          workspace={workspace}
          onChopAgain={openChopSheet}
          onSplit={() => setSubject(result && createSplitSubject(result))}
        />
      </EditorLayout>
      {subject && (
        <SaveSheet
          subject={subject}
          onSaved={saveResult => handleSaved(subject, saveResult)}
          onClose={() => setSubject(null)}
        />
      )}
      <UnsavedWorkGuard
        isUnsaved={
          editor.isUnsaved || crop.selection !== null || stems.isUnsaved
        }
        soundName={name}
      />
    </Screen>
  );
}
