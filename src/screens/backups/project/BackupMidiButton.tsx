import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu';
import { Button } from '../../../components/Button';
import type { IconShape } from '../../../components/Icon';
import { useAppDispatch } from '../../../hooks/useStore';
import { exportMidi } from '../../../state/bounce/thunks';
import { buildScore, getBackupSource } from '../../bounce/BounceSource';
import { listPassageOptions, toPassage } from '../../bounce/passageOptions';
import type { ProjectSource } from './ProjectSource';

interface Props {
  source: ProjectSource;
  icon?: IconShape;
  disabled: boolean;
  style: StyleProp<ViewStyle>;
}

/** Exports the song or one scene of a backup's project. */
export function BackupMidiButton({
  source: { backup, number, project },
  ...buttonProps
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const bounceSource = getBackupSource(backup, number, project);
  const actions = listPassageOptions(project).map(({ label, value }) => ({
    label,
    onPress: () =>
      dispatch(exportMidi(buildScore(bounceSource, project, toPassage(value)))),
  }));
  return (
    <>
      <Button
        label="Export MIDI"
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <ActionMenu
        title="Export MIDI"
        visible={isOpen}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
