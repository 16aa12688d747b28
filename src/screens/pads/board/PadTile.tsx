import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import { getPadIndex, isSupertone, padKey, padName } from '../../../music/pads';
import type { Pad } from '../../../music/project';
import type { SoundInfo } from '../../../music/sound';
import { makeStyles, SPACE, withAlpha } from '../../../theme';
import type { PadId } from '../../../types/ids';
import { formatPadLength, formatSoundName } from '../describePad';
import { EFFECT_LABELS } from '../effects/effectLabels';
import { useActiveEffects } from '../effects/useActiveEffects';
import type { PadBank } from '../PadBank';
import { PadThumbnail } from './PadThumbnail';
import type { PadDrag } from './usePadDrag';

export interface PadTileProps {
  id: PadId;
  pad: Pad;
  info: SoundInfo | undefined;
  owner: PadBank['owner'];
  isPlaceholder: boolean;
  isSelected: boolean;
  /** Has staged or unsaved changes. */
  isEdited: boolean;
  canHaveEffects: boolean;
  /** Reduces the spacing, so that four rows fit on a small phone. */
  isCompact: boolean;
  drag: PadDrag;
  onPress: (id: PadId) => void;
}

/** Keeps the line's height, so that all tiles have the same size. */
const NO_BREAK_SPACE = '\u00a0';

function PadTileView({
  id,
  pad,
  info,
  owner,
  isPlaceholder,
  isSelected,
  isEdited,
  canHaveEffects,
  isCompact,
  drag,
  onPress,
}: PadTileProps): ReactElement {
  const styles = useStyles();
  const { session, dropZone } = drag;
  const dropIndex = getPadIndex(id);
  const isDropTarget = useSyncExternalStore(
    session.subscribe,
    () => session.getState()?.dropIndex === dropIndex,
  );
  const effects = useActiveEffects(owner.home, canHaveEffects ? [id] : []);
  const isEmpty = pad.slot === 0;
  const name = formatSoundName(pad, info);
  const length = formatPadLength(pad, info);
  const textStyle = isCompact && styles.compactText;
  const label = spokenName(
    `Pad ${padName(id)}`,
    isPlaceholder ? 'loading' : name,
    length,
    ...effects.map(effect => EFFECT_LABELS[effect].state),
    isEdited ? 'not saved' : undefined,
  );

  return (
    <Card
      ref={dropZone.createTargetRef(dropIndex)}
      label={label}
      padding="none"
      variant={isEmpty && !isPlaceholder ? 'dashed' : 'card'}
      selected={isSelected}
      disabled={isPlaceholder}
      onPress={() => !session.shouldIgnorePress() && onPress(id)}
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        isEmpty && !isSelected && styles.empty,
        isEdited && styles.edited,
        isDropTarget && styles.dropTarget,
      ]}
    >
      <View style={styles.row}>
        <Text
          variant="strong"
          tone={isEmpty ? 'soft' : id.group}
          style={textStyle}
        >
          {padKey(id.pad)}
        </Text>
        {isSelected && <Icon icon={Check} tone="accent" size={14} />}
        <Text
          variant="mono"
          tone="soft"
          numberOfLines={1}
          style={[styles.length, textStyle]}
        >
          {length}
        </Text>
      </View>
      <PadThumbnail
        owner={owner}
        pad={pad}
        info={info}
        minHeight={isCompact ? 6 : 12}
        tone={effects.includes('mute') ? 'soft' : id.group}
      >
        {info && <View style={styles.baseline} />}
        {isEmpty && !isPlaceholder && (
          <Icon icon={Plus} tone="soft" size={18} />
        )}
        {isSupertone(pad) && (
          <Icon icon={AudioWaveform} tone={id.group} size={18} />
        )}
      </PadThumbnail>
      <View style={styles.row}>
        <Text
          variant="small"
          tone={info || isSupertone(pad) ? 'text' : 'soft'}
          numberOfLines={1}
          style={[styles.name, textStyle]}
        >
          {isEmpty ? NO_BREAK_SPACE : name}
        </Text>
        {effects.map(effect => (
          <Icon
            key={effect}
            icon={EFFECT_LABELS[effect].icon}
            tone="accent"
            size={14}
          />
        ))}
      </View>
    </Card>
  );
}

export const PadTile = memo(PadTileView);

const useStyles = makeStyles(({ colours, radius }) => ({
  tile: {
    flex: 1,
    margin: SPACE.xs,
    alignItems: 'stretch',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingVertical: 5,
    gap: 2,
    // The children can unmount during a drag, so none may be the touch's target.
    pointerEvents: 'box-only',
  },
  compactTile: {
    marginVertical: 3,
    paddingHorizontal: 6,
    paddingVertical: 2,
    gap: 0,
    borderRadius: radius.inner,
  },
  compactText: { lineHeight: 16 },
  empty: { borderColor: colours.line },
  edited: { borderStyle: 'dashed', borderColor: colours.text },
  dropTarget: {
    borderColor: colours.accent,
    backgroundColor: withAlpha(colours.accent, 0.2),
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  length: { flex: 1, textAlign: 'right' },
  name: { flex: 1 },
  baseline: { alignSelf: 'stretch', height: 2, backgroundColor: colours.line },
}));
