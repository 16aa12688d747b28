import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import type { IndexRange } from '../../../music/arrange/indexRange';
import { formatPositionRange } from '../../../music/arrange/songEdits';
import { SPACE } from '../../../theme';
import { ActionTile } from './ActionTile';
import type { PositionActions } from './usePositionActions';
import type { SongSelection } from './useSongSelection';

interface Props {
  /** A toolbar shows four actions and a menu of the others. An inspector shows all of them. */
  variant: 'toolbar' | 'inspector';
  range: IndexRange;
  lengthText: string;
  selection: SongSelection;
  actions: PositionActions;
}

export function SelectionPanel({
  variant,
  range,
  lengthText,
  selection,
  actions,
}: Props): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {
    play,
    loop,
    duplicate,
    remove,
    repeat,
    replace,
    makeUnique,
    bars,
    open,
    moveUp,
    moveDown,
  } = actions;
  const isToolbar = variant === 'toolbar';
  const title = formatPositionRange(range);
  const extend = {
    label: 'Range',
    icon: UnfoldVertical,
    selected: selection.isExtending,
    onPress: selection.actions.toggleExtending,
  };
  const more = {
    label: 'More',
    icon: Ellipsis,
    onPress: () => setIsMenuOpen(true),
  };
  const secondaryActions = [
    repeat,
    replace,
    open,
    bars,
    makeUnique,
    moveUp,
    moveDown,
  ];
  const tiles = isToolbar
    ? [play, loop, duplicate, remove, more]
    : [play, loop, extend, duplicate, ...secondaryActions, remove];
  const limitText = duplicate.detail ?? remove.detail;
  return (
    <Card padding="none">
      <View style={styles.header}>
        <View aria-live="polite" style={styles.titles}>
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          <Text
            variant="mono"
            tone={selection.isExtending ? 'accent' : 'soft'}
            numberOfLines={1}
          >
            {selection.isExtending ? 'Tap the other end' : lengthText}
          </Text>
        </View>
        {isToolbar && <Chip {...extend} />}
        <IconButton
          icon={X}
          label="Select none"
          onPress={() => selection.actions.selectRange(null)}
        />
      </View>
      <View style={styles.tiles}>
        {tiles.map(action => (
          <ActionTile
            key={action.label}
            action={action}
            style={isToolbar ? styles.toolbarTile : styles.inspectorTile}
          />
        ))}
      </View>
      {limitText !== undefined && (
        <Text variant="small" tone="soft" style={styles.limit}>
          {duplicate.detail ? `No room to duplicate. ${limitText}` : limitText}
        </Text>
      )}
      <ActionMenu
        title={title}
        visible={isMenuOpen}
        actions={secondaryActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.s,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.xs,
  },
  titles: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.xs },
  toolbarTile: { flexGrow: 1 },
  inspectorTile: { width: '33.3%', minHeight: 60 },
  limit: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.s },
});
