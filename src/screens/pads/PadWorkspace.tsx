import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { padName } from '../../music/pads';
import { makeStyles, SPACE } from '../../theme';
import { SoundPicker } from '../sounds/SoundPicker';
import { PadBoard } from './board/PadBoard';
import { BulkSettings } from './forms/BulkSettings';
import { PLAYBACK_STOP_HINT } from './forms/describeChanges';
import { PadDetail } from './forms/PadDetail';
import { CopySheet } from './sheets/CopySheet';
import { MoveSheet } from './sheets/MoveSheet';
import { PadMenu } from './sheets/PadMenu';
import type { PadEditor } from './usePadEditor';

interface Props {
  editor: PadEditor;
}

function PadInspector({ editor }: Props): ReactElement {
  const [pad, ...otherPads] = editor.assignedPads;
  if (otherPads.length > 0) {
    return <BulkSettings editor={editor} />;
  }
  return pad ? (
    <PadDetail key={padName(pad)} editor={editor} id={pad} />
  ) : (
    <EmptyState
      icon={SlidersHorizontal}
      title="Pick a pad"
      message="Its waveform and settings appear here. Select several to change them together."
    />
  );
}

function OpenSheet({ editor }: Props): ReactElement | null {
  const { bank, sheet, closeSheet } = editor;
  const props = { editor, onClose: closeSheet };
  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'menu':
      return <PadMenu {...props} pads={sheet.pads} />;
    case 'detail':
      return <PadDetail {...props} id={sheet.pad} />;
    case 'bulk':
      return <BulkSettings {...props} />;
    case 'copy':
      return <CopySheet {...props} from={sheet.pad} />;
    case 'move':
      return (
        <MoveSheet
          {...props}
          from={sheet.pad}
          initialDestination={sheet.destination}
        />
      );
    case 'sound':
      return (
        <SoundPicker
          title={`Sound for pad ${padName(sheet.pad)}`}
          firmware={bank.target?.firmware}
          footer={
            bank.owner.home && (
              <Text
                variant="small"
                tone="soft"
              >{`Your choice is saved to the unit. ${PLAYBACK_STOP_HINT}`}</Text>
            )
          }
          onPick={sound => bank.assignSound(sheet.pad, sound)}
          onClose={closeSheet}
        />
      );
  }
}

interface WorkspaceProps extends Props {
  header?: ReactNode;
  overlay?: ReactNode;
}

/** The pads with their inspector and sheets, for a project or a kit. */
export function PadWorkspace({
  editor,
  header,
  overlay,
}: WorkspaceProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.columns}>
      <PadBoard editor={editor} header={header} overlay={overlay} />
      {editor.hasInspector && (
        <View style={styles.inspector}>
          <PadInspector editor={editor} />
        </View>
      )}
      <OpenSheet editor={editor} />
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  inspector: {
    width: 380,
    justifyContent: 'center',
    marginLeft: SPACE.m,
    marginBottom: SPACE.s,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.card,
    backgroundColor: colours.bar,
  },
}));
