import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Archive from 'lucide-react-native/icons/archive';
import Drum from 'lucide-react-native/icons/drum';
import Import from 'lucide-react-native/icons/import';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type Action } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { FooterBar } from '../../components/FooterBar';
import { useConnection } from '../../hooks/useConnection';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch } from '../../hooks/useStore';
import { useWorkflows } from '../../hooks/useWorkflows';
import { pickAndImportFiles } from '../../state/backups/importing';
import { makeStyles, SPACE } from '../../theme';
import type { BackupsRoutes, LibraryTarget } from '../navigation/routes';
import { Screen } from '../navigation/Screen';
import { useFirstRunActions } from '../navigation/useFirstRunActions';
import { NewKitSheet } from '../pads/sheets/NewKitSheet';
import { BackUpSheet } from './create/BackUpSheet';
import { ImportProblems } from './library/ImportProblems';
import { LibraryList } from './library/LibraryList';
import { useLibraryItems } from './library/useLibraryItems';
import { useSelectedTarget } from './library/useSelectedTarget';
import { LibraryDetail } from './LibraryDetail';
import { useLibraryNavigation } from './useLibraryNavigation';

interface LayoutProps {
  /** The first is the main action. */
  actions: readonly Action[];
}

function EmptyLayout({ actions }: LayoutProps): ReactElement {
  const canDrop = useWorkflows().services.documents.drops !== null;
  const { unit } = useConnection();
  const { connect, newProject } = useFirstRunActions();
  const dropHint = canDrop ? ' You can also drop files on this window.' : '';
  return (
    <Screen title="Backups" width="column">
      <ImportProblems />
      <EmptyState
        icon={Archive}
        title="No backups yet"
        message={`Keep your sampler’s music safe, hear it, and restore as little as one pattern. Import takes .pak, .ppak, .padkit and MIDI files.${dropHint}`}
        actions={unit ? actions : [...actions, connect, newProject]}
      />
    </Screen>
  );
}

function ListLayout({
  actions,
  target,
}: LayoutProps & { target: LibraryTarget | null }): ReactElement {
  const styles = useStyles();
  const { short, narrow } = useLayout();
  const defaultVariant = short ? 'quiet' : 'secondary';
  const buttons = actions
    .map((action, index) => (
      <Button
        key={action.label}
        variant={index === 0 && !target ? 'primary' : defaultVariant}
        {...action}
        icon={narrow ? undefined : action.icon}
      />
    ))
    .reverse();
  return (
    <Screen
      title="Backups"
      scrolls={false}
      hasStatusArea={!target}
      hasFixedControls={target?.kind === 'kit'}
      actions={target && buttons}
      footer={
        !target && (
          <FooterBar>
            <ButtonRow>{buttons}</ButtonRow>
          </FooterBar>
        )
      }
      contentStyle={target && styles.splitView}
    >
      <View style={target ? styles.listPane : styles.fill}>
        <LibraryList selectedId={target?.id} />
      </View>
      {target && <LibraryDetail target={target} />}
    </Screen>
  );
}

export function BackupsScreen({
  route,
}: NativeStackScreenProps<BackupsRoutes, 'Backups'>): ReactElement {
  const dispatch = useAppDispatch();
  const [isBackUpOpen, setIsBackUpOpen] = useState(false);
  const [isNewKitOpen, setIsNewKitOpen] = useState(false);
  const { openDetail } = useLibraryNavigation();
  const items = useLibraryItems();
  const target = useSelectedTarget(items, route.params);
  const actions: Action[] = [
    {
      label: 'Import',
      icon: Import,
      onPress: () => dispatch(pickAndImportFiles()),
    },
    {
      label: 'Back up',
      icon: ShieldCheck,
      onPress: () => setIsBackUpOpen(true),
    },
    { label: 'New kit', icon: Drum, onPress: () => setIsNewKitOpen(true) },
  ];
  return (
    <>
      {items.length === 0 ? (
        <EmptyLayout actions={actions} />
      ) : (
        <ListLayout actions={actions} target={target} />
      )}
      {isNewKitOpen && (
        <NewKitSheet
          onCreated={({ id }) => openDetail({ kind: 'kit', id })}
          onClose={() => setIsNewKitOpen(false)}
        />
      )}
      <BackUpSheet
        visible={isBackUpOpen}
        onClose={() => setIsBackUpOpen(false)}
      />
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  fill: { flex: 1 },
  splitView: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: 0,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  listPane: {
    width: '42%',
    maxWidth: 360,
    paddingTop: SPACE.m,
    paddingHorizontal: SPACE.m,
    borderRightWidth: 1,
    borderColor: colours.line,
  },
}));
