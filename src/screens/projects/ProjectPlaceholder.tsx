import Cable from 'lucide-react-native/icons/cable';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Usb from 'lucide-react-native/icons/usb';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useConnection } from '../../hooks/useConnection';
import { useProjectRecord } from '../../hooks/useProject';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { chooseProject } from '../../state/projects/reading';
import { formatConnectionFailure } from '../../text/connectionErrors';
import { formatProjectTitle } from '../../text/projectTitle';
import { useTheme } from '../../theme';
import { useFirstRunActions } from '../navigation/useFirstRunActions';
import { useOpenScreen } from '../navigation/useOpenScreen';

interface Props {
  /** One sentence that says what the screen is for. */
  purpose?: string;
}

function NoDeviceState({
  purpose = 'Write patterns, edit scenes and arrange a song here.',
}: Props): ReactElement {
  const openScreen = useOpenScreen();
  const { status, connect } = useConnection();
  const { importBackup, newProject } = useFirstRunActions();
  const connectAction = {
    label: 'Connect',
    icon: Usb,
    onPress: connect,
    busy: status.state === 'connecting',
  };
  const deviceAction = {
    label:
      status.state === 'choosing' ? 'Choose a unit' : 'Help with connecting',
    onPress: () => openScreen('Device'),
  };
  const needsDeviceScreen =
    status.state === 'error' || status.state === 'choosing';
  return (
    <EmptyState
      icon={Cable}
      title="Connect a device"
      message={
        status.state === 'error'
          ? formatConnectionFailure(status.failure)
          : `${purpose} Open your sampler’s projects, or start without it.`
      }
      actions={[
        connectAction,
        ...(needsDeviceScreen ? [deviceAction] : []),
        newProject,
        importBackup,
      ]}
    />
  );
}

/** The no-device, loading or failed state of a screen whose `useDraft` is null. */
export function ProjectPlaceholder({ purpose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { colours } = useTheme();
  const { unit } = useConnection();
  const { chosen, failures, views } = useAppSelector(state => state.projects);
  const record = useProjectRecord();
  const canChooseProject = !chosen && Object.keys(views).length > 0;
  if (!unit && !record && !canChooseProject) {
    return <NoDeviceState purpose={purpose} />;
  }
  if (!chosen) {
    return (
      <EmptyState
        icon={LayoutGrid}
        title="No project is open"
        message="Choose one above."
      />
    );
  }
  const title = formatProjectTitle(chosen.home, record?.name);
  const failure = failures[chosen.id];
  if (failure) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={`${title} could not be read`}
        message={failure.message}
        actions={[
          { label: 'Retry', onPress: () => dispatch(chooseProject(chosen)) },
        ]}
      />
    );
  }
  return (
    <EmptyState
      picture={
        <ActivityIndicator
          aria-label="Reading"
          size="large"
          color={colours.accent}
        />
      }
      title={`Reading ${title}`}
      message="This takes a few seconds, and changes nothing on the unit."
    />
  );
}
